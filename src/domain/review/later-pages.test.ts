import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { hospitalReceipt, read } from '../../../test/support/typed-page';
import { continuationOf, laterPageFields, paperBefore } from './later-pages';

const builder = new LedgerBuilder();
const bill = builder.add({ patientPaid: 39_500, marks: read(hospitalReceipt()).marks });
const statement = builder.add({ type: 'itemized', patientPaid: 0 });

const UNTITLED = '주사료 | 3,200\n처치료 | 8,100';
const ITEMIZED = '진료비 세부산정내역\n진료기간 | 2025-03-10\n코드 | 명칭 | 횟수 | 일수';
const unnumbered = (table) => table.replace('202503-000271', '');

test.each([
  ['a page with no title or total', bill, UNTITLED, 'laterPage', 'unsure'],
  ['a page that says it is the second', bill, `${UNTITLED}\n2/3 페이지`, 'laterPage', 'laterPage'],
  ['more of a statement', statement, ITEMIZED, 'laterPage', 'laterPage'],
  ['a statement’s first page', statement, `${ITEMIZED}\n1/2 페이지`, 'ownPaper', 'ownPaper'],
  ['another day’s statement', statement, ITEMIZED.replace('03-10', '05-02'), 'unsure', 'ownPaper'],
  ['a statement after its receipt', bill, ITEMIZED, 'ownPaper', 'ownPaper'],
  ['the same total under the same number', bill, hospitalReceipt(), 'laterPage', 'ownPaper'],
  ['the same total with no number', bill, unnumbered(hospitalReceipt()), 'unsure', 'ownPaper'],
  [
    'a total under another number',
    bill,
    hospitalReceipt().replace('000271', '000272'),
    'ownPaper',
    'ownPaper',
  ],
  [
    'a total of another day',
    bill,
    unnumbered(hospitalReceipt({ period: '2025-03-04' })),
    'ownPaper',
    'ownPaper',
  ],
  ['a total after a paper that has none', statement, hospitalReceipt(), 'ownPaper', 'ownPaper'],
  ['a page with no text', bill, '', 'unsure', 'ownPaper'],
])('%s', (_, first, table, inOnePdf, photographed) => {
  const judge = (isSameFile) =>
    continuationOf({ follows: { id: first.id, isSameFile }, isLaterPage: null }, first, read(table));
  expect([judge(true), judge(false)]).toEqual([inOnePdf, photographed]);
});

test('a third page belongs to the first, and adds no money even where it shows a total', () => {
  const second = builder.add({ ...laterPageFields(bill, read(hospitalReceipt())), continues: bill.id });
  expect(second).toMatchObject({ patientPaid: 0, treatmentDate: bill.treatmentDate, caseId: bill.caseId });
  expect(paperBefore(builder.ledger, { follows: { id: second.id, isSameFile: true } })).toEqual(bill);
});
