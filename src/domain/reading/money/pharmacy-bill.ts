import { maxBy } from '../../collections';
import { gapBetween, linesBelow, type Spot } from '../layout/spot';
import type { Amount, Sheet } from '../sheet';
import { largestFirst, type Evidence } from './evidence';
import { columnUnder, isRoundedFrom } from './pairing';

/**
 * A pharmacy receipt lists the total cost, the co-payment, the insurer's share and the uninsured cost, and
 * then the money taken. On a medicine bag these are printed over the form and drift off their rows, so they
 * are told apart by their order and their sum.
 */
interface Breakdown {
  cells: Amount[];
  /** What the patient may owe. Where a row is 0, the order alone doesn't say which row that is. */
  shares: number[];
}

const MOST_CANDIDATES = 16;
/** The total cost is cut down to tens of won. */
const COST_ROUNDING = 9;
/** In heights of the text. */
const DRIFT = { above: 1.2, below: 1.8, gap: 20 };

export function pharmacyEvidence(sheet: Sheet): Evidence[] {
  const amounts = largestFirst(sheet).slice(0, MOST_CANDIDATES);
  const breakdown = amounts.map((cost) => breakdownUnder(sheet, cost)).find(Boolean);
  const labels = sheet.labelsFor('received', 'sum', 'patientTotal', 'due');
  const taken = amounts.filter((amount) => !breakdown?.cells.includes(amount));
  return taken.map((amount) => ({
    amount,
    isLabelled: labels.some((label) => nearest(label, taken) === amount),
    isInPlace: breakdown !== undefined,
    sums: breakdown ? checkSums(amount.value, breakdown) : checkPartly(amount, amounts),
    repeats: taken.filter((other) => other !== amount && other.value === amount.value).length,
  }));
}

function breakdownUnder(sheet: Sheet, cost: Amount): Breakdown | undefined {
  const column = columnUnder(sheet, cost).slice(0, 4);
  let sum = 0;
  const last = column.findIndex((amount) => Math.abs((sum += amount.value) - cost.value) <= COST_ROUNDING);
  if (last < 0) return undefined;
  const rows = column.slice(0, last + 1);
  const [first = 0, second = 0] = rows.map((amount) => amount.value);
  return { cells: [cost, ...rows], shares: rows.length === 2 ? [first, second, sum] : [sum - second] };
}

function checkSums(value: number, { shares }: Breakdown): Evidence['sums'] {
  if (shares.includes(value)) return 'exact';
  return shares.some((share) => isRoundedFrom(share, value)) ? 'rounded' : 'disagree';
}

/** With one row misread, one of two sums is left: the cost less the insurer's share, or the two other rows. */
function checkPartly(amount: Amount, amounts: readonly Amount[]): Evidence['sums'] {
  const above = amounts.filter((other) => other.y < amount.y && other.value !== amount.value);
  const [cost] = above;
  const holds = above.some(
    (a) =>
      (cost && cost.y < a.y && cost.value - a.value === amount.value) ||
      above.some((b) => a !== b && a.value + b.value === amount.value),
  );
  return holds ? 'exact' : 'unknown';
}

function nearest(label: Spot, amounts: readonly Amount[]): Amount | undefined {
  const near = amounts.filter((amount) => {
    const lines = linesBelow(label, amount);
    return (
      amount.right > label.left &&
      lines > -DRIFT.above &&
      lines < DRIFT.below &&
      gapBetween(label, amount) < DRIFT.gap
    );
  });
  return maxBy(near, (amount) => -Math.abs(amount.y - label.y));
}
