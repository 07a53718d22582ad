import { maxBy, sortBy, sumBy } from '../../collections';
import { gapBetween, isRightOf, linesApart, type Spot } from '../layout/spot';
import type { Amount, Sheet } from '../sheet';
import { LEAST_AMOUNT } from './pairing';

/**
 * A hospital receipt's table of costs. Its columns are the patient's co-payment, the insurer's share, and
 * then two or three kinds of cost that the patient bears alone.
 */
export interface Grid {
  /** The amounts of each row that has any, from the left. */
  lines: Amount[][];
  /** The last row, which sums each column. Empty where it wasn't read. */
  totals: Amount[];
  /** Whether that row adds up to the total cost, which shows that both were read right. */
  addsUp: boolean;
  /** The insurer's cell of that row. */
  insurerShare?: Amount;
}

/** Papers round their totals down by up to this much. */
export const MAX_ROUNDING = 99;

export function sumOf(amounts: readonly Amount[]): number {
  return sumBy(amounts, (amount) => amount.value);
}

export function readGrid(sheet: Sheet, amounts: readonly Amount[], cost: Amount | undefined): Grid {
  const lines = linesOf(amounts.filter((amount) => amount.value >= LEAST_AMOUNT)).map(withoutSubtotal);
  const proven = cost && lines.flatMap((line) => startAddingUpTo(line, cost.value)).pop();
  const labels = sheet.labelsFor('sum');
  const labelled = lines.filter(
    ([first]) => first && labels.some((label) => isRightOf(label, first) && linesApart(label, first) < 0.7),
  );
  const totals = proven ?? labelled.pop() ?? [];
  return { lines, totals, addsUp: proven !== undefined, insurerShare: insurerCell(sheet, totals) };
}

function linesOf(amounts: readonly Amount[]): Amount[][] {
  const lines: Amount[][] = [];
  amounts.forEach((amount, index) => {
    const above = amounts[index - 1];
    if (above && linesApart(above, amount) < 0.45) lines[lines.length - 1]?.push(amount);
    else lines.push([amount]);
  });
  return lines.map((line) => sortBy(line, (amount) => amount.left));
}

/** Some vendors add a third column with the sum of the first two. */
function withoutSubtotal(line: Amount[]): Amount[] {
  return line.filter((amount, index) => index !== 2 || amount.value !== sumOf(line.slice(0, 2)));
}

function startAddingUpTo(line: readonly Amount[], total: number): Amount[][] {
  let sum = 0;
  const last = line.findIndex((amount) => Math.abs((sum += amount.value) - total) <= MAX_ROUNDING);
  return last < 0 ? [] : [line.slice(0, last + 1)];
}

function insurerCell(sheet: Sheet, totals: readonly Amount[]): Amount | undefined {
  return totals[1];
}
