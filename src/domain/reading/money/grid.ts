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
  /** Whether that row still slopes, so that an amount may seem to be on its neighbour's row. */
  isAskew: boolean;
}

type Line = [Amount, ...Amount[]];

/** In heights of the text. The last row is taller than the others. */
export const SAME_ROW = 0.45;
const SAME_LAST_ROW = 0.7;
const ASKEW = 0.35;
const AFTER_TWO_ZEROS = /(?:^|\s)0\s0\s$/;

/** `edge` is about where the grid ends on the right. */
export function readGrid(
  sheet: Sheet,
  amounts: readonly Amount[],
  cost: Amount | undefined,
  edge: number,
): Grid {
  const proven =
    cost &&
    linesOf(amounts)
      .map((line) => startAddingUpTo(line, cost.value, MAX_ROUNDING))
      .filter(Boolean)
      .pop();
  const reach = proven?.[proven.length - 1]?.right ?? 0;
  const lines = linesOf(amounts.filter((amount) => amount.right < edge || amount.left < reach));
  const totals = proven ?? lines.filter(([first]) => isBesideSum(sheet, first)).pop() ?? [];
  const [first] = totals;

  const insuredEdge = insuredEdgeOf(sheet, totals);
  const [head] = sortBy(
    sheet.labelsFor('copayment', 'uninsured', 'hospitalWord', 'gridRow'),
    (label) => label.y,
  );
  const top = head ? head.y - head.height : -Infinity;
  const items = lines.filter(([{ y }]) => y > top && y < (first?.y ?? Infinity));
  return {
    items: items.map((line) => toRow(line[0], line, insuredEdge)),
    totals: first && toRow(first, totals, insuredEdge),
    addsUp: proven !== undefined,
    isAskew: totals.some((cell) => first && linesApart(first, cell) > ASKEW),
  };
}

function isBesideSum(sheet: Sheet, amount: Amount): boolean {
  return sheet
    .labelsFor('sum')
    .some((label) => isRightOf(label, amount) && linesApart(label, amount) < SAME_LAST_ROW);
}

/** Blank cells leave no trace, so only its place tells whether an amount is in the two insured columns. */
function insuredEdgeOf(sheet: Sheet, totals: readonly Amount[]): number {
  const [heading] = sortBy(sheet.labelsFor('insurerShare'), (label) => label.left);
  const edges = [heading, totals[1]].flatMap((spot) => (spot ? spot.right + spot.height : []));
  return edges.length > 0 ? Math.min(...edges) : 0;
}

function toRow(first: Amount, cells: readonly Amount[], insuredEdge: number): GridRow {
  const insured = cells
    .slice(0, 2)
    .filter((cell) => cell.left < insuredEdge && !AFTER_TWO_ZEROS.test(cell.row.text.slice(0, cell.start)));
  const [copayment = 0, insurerShare = 0] = insured.length === 2 ? insured.map((cell) => cell.value) : [];
  return { first, copayment, insurerShare, uninsured: sumOf(cells.slice(insured.length)) };
}

/** A short receipt has no grid, but may list some uninsured items with their prices. */
export function priceList(sheet: Sheet): Grid {
  const prices = sheet.amounts.filter((amount) => amount.isGrouped);
  return {
    items: prices.map((first) => ({ first, copayment: 0, insurerShare: 0, uninsured: first.value })),
    addsUp: false,
    isAskew: false,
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
