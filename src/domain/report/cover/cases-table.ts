import { institutionsOf } from '../../cases/summary';
import { groupBy, sumBy } from '../../collections';
import { groupDigits } from '../../typing/won';
import type { ClaimCase } from '../claim';
import { reasonsOf } from '../reasons';
import { figureCells } from './figure-cells';
import { LAST_COLUMN } from './people-table';
import { cell, linesIn, TABLE, tableRow, together, type Block, type Cell, type LongTable } from './table';
import type { CoverWords } from './words';

const WIDTHS = { number: 36, patient: 60, date: 88 };
const MOST_LINES_FOR_A_NAME = 3;

/** A row for each case. `firstPage` is the number of the page that follows the cover. */
export function casesTable(cases: readonly ClaimCase[], firstPage: number, words: CoverWords): LongTable {
  const figures = figureCells(cases, words);
  const before = [WIDTHS.number, WIDTHS.patient, WIDTHS.date];
  const after = [...figures.widths, LAST_COLUMN];
  const forInstitutions = TABLE.width - sumBy([...before, ...after], (width) => width);
  const widths = [...before, forInstitutions, ...after];

  let nextPage = firstPage;
  const caseRow = (each: ClaimCase): Block => {
    const patient = namesIn(WIDTHS.patient, words.column.patient, [words.patient(each.person.label)]);
    const institutions = namesIn(forInstitutions, words.column.institutions, institutionsOf(each.documents));
    const row = tableRow(widths, [
      cell(String(each.number), 'centred'),
      { lines: patient.lines, look: 'centred' },
      cell(each.serviceDate, 'centred'),
      { lines: institutions.lines },
      ...figures.of([each]),
      cell(pageRange(nextPage, each.pages.length), 'amount'),
    ]);
    nextPage += each.pages.length;

    const lines = [...patient.inFull, ...institutions.inFull, ...remarksOn(each, words)];
    const remarks: Cell[] = [
      { lines: [], span: before.length },
      { lines, look: 'remark', span: after.length + 1 },
    ];
    return lines.length > 0 ? together([row, tableRow(widths, remarks, 'continued')]) : row;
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
    ...(years.length > 1 ? [totalRow(words.subtotal(year), inYear, 'subtotal')] : []),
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

/** A name too long for its column is cut short there, and given in full under the row. */
function namesIn(
  column: number,
  heading: string,
  names: readonly string[],
): { lines: string[]; inFull: string[] } {
  const isLong = (name: string): boolean => linesIn(name, column) > MOST_LINES_FOR_A_NAME;
  return {
    lines: names.map((name) => (isLong(name) ? `${[...name].slice(0, 3).join('')}…` : name)),
    inFull: names.filter(isLong).map((name) => `${heading}: ${name}`),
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
