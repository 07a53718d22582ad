import { sortBy } from '../../collections';
import { isRightOf, linesApart } from '../layout/spot';
import type { Amount, Sheet } from '../sheet';
import { MAX_ROUNDING, startAddingUpTo, sumOf } from './sums';

/** One row of a hospital receipt's table of costs, by who bears them. */
export interface GridRow {
  /** Its leftmost amount, which gives the row's place. */
  first: Amount;
  copayment: number;
  insurerShare: number;
  /** The two or three kinds of cost that the patient bears alone. */
  uninsured: number;
}

export interface Grid {
  /** The items that have an amount. */
  items: GridRow[];
  /** The last row, which sums each column. */
  totals?: GridRow;
  /** Whether that row adds up to the total cost, which shows that both were read right. */
  addsUp: boolean;
}

type Line = [Amount, ...Amount[]];

/** In heights of the text. The last row is taller than the others. */
export const SAME_ROW = 0.45;
const SAME_LAST_ROW = 0.7;
const AFTER_TWO_ZEROS = /(?:^|\s)0\s0\s$/;

export function readGrid(sheet: Sheet, amounts: readonly Amount[], cost: Amount | undefined): Grid {
  const lines = linesOf(amounts);
  const labels = sheet.labelsFor('sum');
  const proven = lines.filter((line) => cost && startAddingUpTo(line, cost.value, MAX_ROUNDING)).pop();
  const last =
    proven ??
    lines
      .filter(([first]) =>
        labels.some((label) => isRightOf(label, first) && linesApart(label, first) < SAME_LAST_ROW),
      )
      .pop();
  const totals = (proven && cost && startAddingUpTo(proven, cost.value, MAX_ROUNDING)) ?? last;

  // Blank cells leave no trace, so only its place tells whether an amount is in the two insured columns.
  const [heading] = sortBy(sheet.labelsFor('insurerShare'), (label) => label.left);
  const insuredEdge = Math.min(
    heading ? heading.right + 2 * heading.height : Infinity,
    last?.[1]?.right ?? (heading ? Infinity : 0),
  );
  const toRow = (first: Amount, cells: readonly Amount[]): GridRow => {
    const insured = cells
      .slice(0, 2)
      .filter((cell) => cell.left < insuredEdge && !AFTER_TWO_ZEROS.test(cell.row.text.slice(0, cell.start)));
    const [copayment = 0, insurerShare = 0] = insured.length === 2 ? insured.map((cell) => cell.value) : [];
    return { first, copayment, insurerShare, uninsured: sumOf(cells.slice(insured.length)) };
  };
  const top = sheet.labelsFor('copayment')[0]?.y ?? -Infinity;
  return {
    items: lines
      .filter(([first]) => first.y > top && first.y < (last?.[0].y ?? Infinity))
      .map((line) => toRow(line[0], line)),
    totals: last && totals && toRow(last[0], totals),
    addsUp: proven !== undefined,
  };
}

function linesOf(amounts: readonly Amount[]): Line[] {
  const lines: Line[] = [];
  amounts.forEach((amount, index) => {
    const above = amounts[index - 1];
    if (above && linesApart(above, amount) < SAME_ROW) lines[lines.length - 1]?.push(amount);
    else lines.push([amount]);
  });
  for (const line of lines) {
    line.sort((a, b) => a.left - b.left);
    // Some vendors add a third column with the sum of the first two.
    if (line[2]?.value === sumOf(line.slice(0, 2))) line.splice(2, 1);
  }
  return lines;
}
