import { groupBy, sortBy, sumBy } from '../../collections';
import type { ClaimCase } from '../claim';
import { figureCells } from './figure-cells';
import { cell, TABLE, tableRow, type Block, type LongTable } from './table';
import type { CoverWords } from './words';

/** As wide as the last column of the cases, so that the figures of the two tables line up. */
export const LAST_COLUMN = 60;

/** Each patient's totals. */
export function peopleTable(cases: readonly ClaimCase[], words: CoverWords): LongTable {
  const figures = figureCells(cases, words);
  const fixed = [...figures.widths, LAST_COLUMN];
  const widths = [TABLE.width - sumBy(fixed, (width) => width), ...fixed];
  const row = (label: string, counted: readonly ClaimCase[], look?: string): Block =>
    tableRow(widths, [cell(label), ...figures.of(counted), cell(String(counted.length), 'amount')], look);

  const byPerson = sortBy(
    groupBy(cases, (each) => each.person),
    ([person]) => person.createdAt,
  );
  const rows = byPerson.map(([person, theirs]) => row(words.patient(person.label), theirs));
  return {
    title: words.peopleTable,
    widths,
    head: tableRow(widths, [
      cell(words.column.patient, 'label left'),
      ...figures.head,
      cell(words.countColumn, 'label amount'),
    ]),
    rows: rows.length > 1 ? [...rows, row(words.total, cases, 'total')] : rows,
  };
}
