import { sortBy, sumBy } from '../../collections';
import { isRightOf, linesApart } from '../layout/spot';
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
  /** Where the two insured columns end, in pixels from the left. */
  insuredEdge: number;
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
  const insuredEdge =
    sortBy(sheet.labelsFor('insurerShare'), (label) => label.left)[0]?.right ?? totals[1]?.right ?? 0;
  const insurerShare = isInsured(totals, insuredEdge) ? totals[1] : undefined;
  return { lines, totals, addsUp: proven !== undefined, insurerShare, insuredEdge };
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

/** Blank cells leave no trace, so a row that starts right of the insured columns has no insurer's share. */
function isInsured(line: readonly Amount[], insuredEdge: number): boolean {
  const [first] = line;
  return first !== undefined && first.left < insuredEdge;
}

export function splitByPayer(
  { insuredEdge }: Grid,
  line: readonly Amount[],
): { copayment: number; uninsured: number } {
  if (line.length < 2 || !isInsured(line, insuredEdge)) return { copayment: 0, uninsured: sumOf(line) };
  return { copayment: sumOf(line.slice(0, 1)), uninsured: sumOf(line.slice(2)) };
}
