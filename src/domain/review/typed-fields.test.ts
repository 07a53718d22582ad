import fc from 'fast-check';

import { documentFieldsText } from '@/i18n/document-fields';
import { fieldProblems } from '@/i18n/field-problems';

import { LedgerBuilder, receipt } from '../../../dev/seed/ledger-builder';
import { valueFor } from './boxes';
import { consequencesOf } from './consequences';
import { editsOf } from './edits';
import { asTyped, documentRules } from './typed-fields';
import { asTypedPart, partRules, UNCOVERED_REASONS } from './typed-part';

const TODAY = '2025-04-01';
const problems = { ...fieldProblems.en, ...documentFieldsText.en.problems, moreThanLeft: 'Too much' };
const check = (changes) => documentRules(problems, TODAY)({ ...asTyped(receipt()), ...changes });

test.each([
  [{ personId: null }, 'personId', problems.personRequired],
  [{ treatmentDate: null }, 'treatmentDate', problems.dateRequired],
  [{ paymentDate: '2025-04-02' }, 'paymentDate', problems.futureDate],
  [{ patientPaid: '-5' }, 'patientPaid', problems.notAnAmount],
  [{ patientPaid: '100,000,001' }, 'patientPaid', problems.amountTooLarge],
  [{ parts: [{ category: 'herbal', amount: 30_001 }] }, 'patientPaid', problems.partsExceedAmount],
  [{ category: 'upgradedRoom', roomDays: '0' }, 'roomDays', expect.stringContaining('1 to 366')],
])('%j is refused at its field', (changes, field, message) => {
  expect([...check(changes)].map((error) => [error.path.join(), error.message])).toEqual([[field, message]]);
});

test('a payment before the treatment is allowed, and hidden room days are ignored', () => {
  expect(check({ paymentDate: '2025-03-01', roomDays: 'x' })).toMatchObject({
    patientPaid: 30_000,
    roomDays: null,
  });
});

test('a part comes through its editor unchanged, unless it is more than is left', () => {
  const amount = fc.integer({ min: 1, max: 2000 });
  const part = fc.oneof(
    fc.record({ category: fc.constant('herbal'), amount }),
    fc.record({ category: fc.constant('upgradedRoom'), amount, roomDays: fc.integer({ min: 1, max: 366 }) }),
    fc.record({
      category: fc.constant('uncovered'),
      amount,
      reason: fc.constantFrom(...UNCOVERED_REASONS),
      item: fc.constantFrom('', '제증명료'),
    }),
  );
  const rules = partRules(problems, 1000);
  fc.assert(
    fc.property(part, (each) => {
      const checked = rules(asTypedPart(each));
      expect(checked.summary ?? checked).toEqual(each.amount > 1000 ? 'amount: Too much' : each);
    }),
    { seed: 1 },
  );
});

test('a draft keeps only what was changed, and no ID number typed into any field', () => {
  const proposed = asTyped(receipt());
  const id = '900101-1234567';
  const parts = [{ category: 'uncovered', amount: 5, reason: 'excludedItem', item: id }];
  const edits = editsOf(
    { ...proposed, institutionName: id, patientPaid: id, roomDays: id, parts },
    proposed,
    TODAY,
  );
  expect(Object.keys(edits).sort()).toEqual(['institutionName', 'parts', 'patientPaid', 'roomDays']);
  expect(JSON.stringify(edits)).not.toMatch(/900101|234567/);
});

test.each([
  ['patientPaid', '⑧ 환자부담 총액 45.300원', '45,300'],
  ['patientPaid', '2025-03-10', null],
  ['treatmentDate', '2025년 3월 9일', '2025-03-09'],
  ['institutionName', '상 호 : 한 빛 약 국', '한빛약국'],
  ['institutionName', '45,300원', null],
])('a tap for %s on “%s” gives %s', (field, text, value) => {
  expect(valueFor(field, text)).toBe(value);
});

test('a final bill says how much of it an interim bill holds', () => {
  const builder = new LedgerBuilder();
  builder.add({ patientPaid: 400_000, marks: { bill: 'interim' } });
  const final = receipt({
    patientPaid: 900_000,
    marks: { bill: 'final', alreadyPaid: 400_000, lastDay: '2025-03-20' },
  });
  expect(consequencesOf(builder.ledger, final).onEarlierReceipt).toBe(400_000);
});
