import { sortBy, unique } from '../../collections';
import { nearest, nearestBelow } from '../layout/neighbours';
import { gapBetween, linesBelow, type Spot } from '../layout/spot';
import type { Amount, Sheet } from '../sheet';
import { columnThrough, columnUnder } from './columns';
import { largestFirst, workedOut, type Evidence } from './evidence';
import { fitOf, startAddingUpTo, sumOf } from './sums';

/**
 * A pharmacy's receipt, or a clinic's short one, lists the total cost, the co-payment, the insurer's share
 * and the uninsured cost, and then the money taken. On a medicine bag these are printed over the form and
 * drift off their rows, so they are told apart by their order and their sum.
 */
interface Breakdown {
  cost: Amount;
  /** Those of the shares that are not 0. */
  shares: Amount[];
}

const MOST_CANDIDATES = 16;
const SHARES = 3;
/** Some forms list two kinds of uninsured cost. */
const MOST_SHARES = 4;
/** Pharmacies charge whole tens of won. */
const UNIT = 10;
/** In heights of the text. On a strip the amount can be under its label. */
const DRIFT = { above: 1.2, below: 1.8, gap: 20 };

export function shortBillEvidence(sheet: Sheet): Evidence[] {
  const amounts = largestFirst(sheet).slice(0, MOST_CANDIDATES);
  const [breakdown] = amounts.flatMap(
    (cost) => breakdownUnder(sheet, cost) ?? breakdownBeside(sheet, cost) ?? [],
  );
  const taken = amounts.filter(
    (amount) =>
      amount.value % UNIT === 0 && amount !== breakdown?.cost && !breakdown?.shares.includes(amount),
  );
  const beside = (labels: readonly Spot[]) =>
    labels.flatMap((label) => nearest(taken, (amount) => driftFrom(label, amount)) ?? []);
  const labelled = beside(sheet.labelsFor('received', 'sum', 'patientTotal', 'due'));
  const [cost] = breakdown ? [breakdown.cost] : beside(sheet.labelsFor('medicineCost', 'totalCost'));
  const column = cost
    ? [cost, ...columnUnder(sheet, cost)]
    : amounts.slice(0, 1).flatMap((largest) => columnThrough(sheet, largest));
  const owed = breakdown ? patientShares(sheet, breakdown) : [];
  const candidates = unique([
    ...labelled,
    ...beside(sheet.labelsFor('paymentMethod')),
    ...taken.filter((amount) => column.includes(amount) || owed.includes(amount.value)),
  ]);

  const printed = candidates.map((amount): Evidence => ({
    amount,
    isLabelled: labelled.includes(amount),
    isInPlace: breakdown !== undefined,
    sums: breakdown ? (fitOf(amount.value, owed) ?? 'disagree') : checkPartly(amount, column),
    repeats: candidates.filter((other) => other !== amount && other.value === amount.value).length,
  }));
  const [value, ...alternatives] = owed;
  if (!cost || !value || alternatives.length > 0) return printed;
  // Where the money taken is misread, the shares still give it.
  return [...printed, workedOut({ ...(labelled[0] ?? cost), value }, 'exact')];
}

function breakdownUnder(sheet: Sheet, cost: Amount): Breakdown | undefined {
  const column = columnThrough(sheet, cost);
  const at = column.indexOf(cost);
  const shares = startAddingUpTo(column.slice(at + 1, at + 1 + MOST_SHARES), cost.value, UNIT - 1);
  const isTop = column.slice(0, at).every((above) => !above.isGrouped || above.value < cost.value);
  return shares && isTop ? { cost, shares } : undefined;
}

/** A guide sheet may lay the same amounts out in one row, under their labels. */
function breakdownBeside(sheet: Sheet, cost: Amount): Breakdown | undefined {
  const isUnderLabel = sheet
    .labelsFor('medicineCost', 'totalCost')
    .some((label) => nearestBelow(label, sheet.amounts) === cost);
  const row = sheet.amounts.filter((amount) => amount.row === cost.row && amount.start > cost.start);
  const shares = startAddingUpTo(
    sortBy(row, (amount) => amount.start),
    cost.value,
    UNIT - 1,
  );
  return shares && isUnderLabel ? { cost, shares } : undefined;
}

/** What the patient may owe. Where only two shares are not 0, the order alone doesn't say which they are. */
function patientShares(sheet: Sheet, { shares }: Breakdown): number[] {
  const [first = 0, second = 0] = shares.map((share) => share.value);
  if (shares.length <= 2) return [first, second, first + second];
  const [own, insurers] = [sheet.labelsFor('copayment')[0], sheet.labelsFor('insurerShare')[0]];
  const isInsurerFirst =
    own && insurers && (own.row === insurers.row ? own.start > insurers.start : own.y > insurers.y);
  return [sumOf(shares) - (isInsurerFirst ? first : second)];
}

/** With one row misread, one of two sums is left: the cost less the insurer's share, or the two other shares. */
function checkPartly(amount: Amount, column: readonly Amount[]): Evidence['sums'] {
  const above = column
    .slice(0, 1 + SHARES)
    .filter((each) => each.y < amount.y)
    .map((each) => each.value);
  const holds = above.some(
    (share, at) =>
      (at > 0 && above[0] === share + amount.value) || above.includes(amount.value - share, at + 1),
  );
  if (above.length < SHARES) return 'unknown';
  return holds ? 'exact' : 'unmatched';
}

function driftFrom(label: Spot, amount: Spot): number {
  const lines = linesBelow(label, amount);
  const gap = gapBetween(label, amount);
  const isNear = lines > -DRIFT.above && lines < DRIFT.below && gap < DRIFT.gap;
  return isNear && amount.right > label.left ? Math.abs(lines) + gap / DRIFT.gap : Infinity;
}
