import Papa from 'papaparse';

import type { CaseStatus, CaseSummary } from '../cases/summary';
import { localDay } from '../dates';
import { reasonsOf } from './reasons';
import { FIGURE_COLUMNS, type ColumnWords } from './columns';

export interface CsvWords extends ColumnWords {
  status: Record<CaseStatus, string>;
  csvColumn: Record<'reasons' | 'status' | 'deadline' | 'submittedOn' | 'note', string>;
}

type Column = [heading: string, cellOf: (each: CaseSummary) => string | number | null];

/** Without it, Korean Excel reads the file as CP949. */
const BYTE_ORDER_MARK = '\ufeff';
/** Wider than the library's own, which misses text of several lines, leading spaces and full-width signs. */
const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/** One row a case. Amounts are bare numbers and dates are ISO, so a spreadsheet can add and sort them. */
export function casesToCsv(cases: readonly CaseSummary[], words: CsvWords): string {
  const { column, csvColumn } = words;
  const columns: Column[] = [
    [column.date, (each) => each.serviceDate],
    [column.patient, (each) => each.person.label],
    [column.institutions, (each) => each.institutions.join(', ')],
    ...FIGURE_COLUMNS.map((line): Column => [words.figure[line], (each) => each.figures[line]]),
    [csvColumn.reasons, (each) => reasonsOf(each.figures.exclusions, words.exclusion).join('; ')],
    [csvColumn.status, (each) => words.status[each.status]],
    [csvColumn.deadline, (each) => each.deadline],
    [csvColumn.submittedOn, (each) => each.submitted && localDay(each.submitted.at)],
    [csvColumn.note, (each) => each.note],
  ];
  const table = {
    fields: columns.map(([heading]) => heading),
    data: cases.map((each) => columns.map(([, cellOf]) => cellOf(each))),
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_START });
}
