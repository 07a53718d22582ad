import { institutionsOf } from '../../cases/summary';
import { groupBy, sumBy } from '../../collections';
import { groupDigits } from '../../typing/won';
import type { ClaimCase } from '../claim';
import { reasonsOf } from '../reasons';
import { figureCells } from './figure-cells';
import { LAST_COLUMN } from './people-table';
import { cell, TABLE, tableRow, together, type Block, type LongTable } from './table';
import type { CoverWords } from './words';

const WIDTHS = { number: 36, date: 88, patient: 60 };
/** A longer name gets as much room as the institutions. */
const SHORT_NAME = 12;

/** A row for each case. `firstPage` is the number of the page that follows the cover. */
export function casesTable(cases: readonly ClaimCase[], firstPage: number, words: CoverWords): LongTable {
  const figures = figureCells(cases, words);
  const forNames =
    TABLE.width - sumBy([WIDTHS.number, WIDTHS.date, ...figures.widths, LAST_COLUMN], (width) => width);
  const patient = cases.some(({ person }) => person.label.length > SHORT_NAME)
    ? forNames / 2
    : WIDTHS.patient;
  const widths = [WIDTHS.number, patient, WIDTHS.date, forNames - patient, ...figures.widths, LAST_COLUMN];

  let nextPage = firstPage;
  const caseRow = (each: ClaimCase): Block => {
    const pages = pageRange(nextPage, each.pages.length);
    nextPage += each.pages.length;
    const names = [String(each.number), words.patient(each.person.label), each.serviceDate].map((text) =>
      cell(text, 'centred'),
    );
    const row = tableRow(widths, [
      ...names,
      { lines: institutionsOf(each.documents) },
      ...figures.of([each]),
      cell(pages, 'amount'),
    ]);
    const lines = remarksOn(each, words);
    if (lines.length === 0) return row;
    return together([
      row,
      tableRow(
        widths,
        [
          { lines: [], span: 3 },
          { lines, look: 'remark', span: widths.length - 3 },
        ],
        'continued',
      ),
    ]);
  };
  const totalRow = (label: string, counted: readonly ClaimCase[], look: string): Block =>
    tableRow(
      widths,
      [cell(`${label} (${words.caseCount(counted.length)})`, undefined, 4), ...figures.of(counted), cell('')],
      look,
    );

  const years = [...groupBy(cases, (each) => each.planYear)];
  const rows = years.flatMap(([year, inYear]) => [
    ...inYear.map(caseRow),
    ...(years.length > 1 ? [totalRow(words.planYear(year), inYear, 'subtotal')] : []),
  ]);
  const headings = ['No.', words.column.patient, words.column.date];
  return {
    title: words.casesTable,
    widths,
    head: tableRow(widths, [
      ...headings.map((text) => cell(text, 'label centred')),
      cell(words.column.institutions, 'label left'),
      ...figures.head,
      cell(words.pagesColumn, 'label amount'),
    ]),
    // The total never stands alone on a page.
    rows: [...rows.slice(0, -1), together([...rows.slice(-1), totalRow(words.total, cases, 'total')])],
  };
}

function pageRange(first: number, count: number): string {
  if (count === 0) return '–';
  return count === 1 ? String(first) : `${first}–${first + count - 1}`;
}

function remarksOn(
  { documents, figures, supplementOf, withoutImage }: ClaimCase,
  words: CoverWords,
): string[] {
  const receipts = documents.flatMap(({ patientPaid }) => (patientPaid > 0 ? groupDigits(patientPaid) : []));
  const cuts = (['ownShare', 'overLimit'] as const).filter((line) => figures[line] > 0);
  return [
    // So that each amount can be ticked off against its page.
    ...(receipts.length > 1 ? [`${words.figure.paid}: ${receipts.join(' + ')}`] : []),
    ...reasonsOf(figures.exclusions, words.exclusion),
    ...cuts.map((line) => `${words.figure[line]}: ${groupDigits(figures[line])}`),
    ...(supplementOf ? [words.supplement] : []),
    ...withoutImage.map(
      ({ type, institutionName }) => `${words.notAttached}: ${words.documentType[type]} ${institutionName}`,
    ),
  ];
}
