import { DATES, namesOf, PARTIES, TITLES, type LabelName } from '../labels';
import { printedIn, type Printed, type Row } from '../layout/rows';
import type { Word } from './find-words';

/** Free text: what is left of a row between its labels, its long numbers and its gaps. */
export type Cell = Printed<string>;

/** Labels that stand next to names. Any other label's word may well be part of a name. */
const BORDERS = new Set<LabelName>([...namesOf({ ...TITLES, ...DATES, ...PARTIES }), 'pharmacyWord']);

const LONG_NUMBER = /[(]?[\d*][\d*,.)/~-]{3,}원?|:/g;
const CELL = /\S(?:[^\t]*\S)?/g;

export function cellsOf(row: Row, labels: readonly Word<LabelName>[]): Cell[] {
  let text = row.text.replace(LONG_NUMBER, (number) => '\t'.repeat(number.length));
  for (const { value, start, end } of labels) {
    if (BORDERS.has(value)) text = text.slice(0, start) + '\t'.repeat(end - start) + text.slice(end);
  }
  const cells: Cell[] = [];
  for (let match = CELL.exec(text); match; match = CELL.exec(text)) {
    if (/[가-힣]/.test(match[0])) cells.push(printedIn(row, match.index, CELL.lastIndex, match[0]));
  }
  return cells;
}
