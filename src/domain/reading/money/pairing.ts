import { maxBy } from '../../collections';
import type { LabelName } from '../labels';
import { gapBetween, isRightOf, linesApart, linesBelow, type Spot } from '../layout/spot';
import type { Amount, Label, Sheet } from '../sheet';

const MONEY_LABELS: LabelName[] = [
  ...([
    'totalCost',
    'medicineCost',
    'patientTotal',
    'copayment',
    'insurerShare',
    'uninsured',
    'overCeiling',
  ] as const),
  ...(['alreadyPaid', 'due', 'received', 'paymentMethod', 'sum', 'unpaid', 'discount', 'rounding'] as const),
];

/** Smaller numbers are counts, or the form's circled numbers. */
export const LEAST_AMOUNT = 100;

/** In heights of the text. A label often has a formula under it, and its amount is level with either. */
const REACH = { above: 1, below: 1.7, gap: 30 };
const USUAL_DROP = 0.2;
const COLUMN_GAP = 1;

function offsetFrom(label: Spot, amount: Spot): number {
  const lines = linesBelow(label, amount);
  if (lines < -REACH.above || lines > REACH.below || !isRightOf(label, amount)) return Infinity;
  const gap = gapBetween(label, amount);
  return gap > REACH.gap ? Infinity : Math.abs(lines - USUAL_DROP) + gap / REACH.gap;
}

/** The amount that belongs to a label: the nearest on its right that no other label is nearer to. */
export function amountBeside(sheet: Sheet, label: Label, least = LEAST_AMOUNT): Amount | undefined {
  const rivals = sheet.labelsFor(...MONEY_LABELS);
  const own = sheet.amounts.filter((amount) => {
    const offset = offsetFrom(label, amount);
    return offset < Infinity && rivals.every((rival) => offsetFrom(rival, amount) >= offset);
  });
  const best = maxBy(
    own.filter((amount) => amount.value >= least),
    (amount) => -offsetFrom(label, amount),
  );
  const isZero = own.some(
    (zero) =>
      best &&
      zero.value === 0 &&
      gapBetween(best, zero) < COLUMN_GAP &&
      linesApart(best, zero) > 0.5 &&
      offsetFrom(label, zero) < offsetFrom(label, best),
  );
  return isZero ? undefined : best;
}

export function amountsFor(sheet: Sheet, ...names: LabelName[]): Amount[] {
  return sheet.labelsFor(...names).flatMap((label) => amountBeside(sheet, label) ?? []);
}

/** The amounts under one, from the top. */
export function columnUnder(sheet: Sheet, top: Amount): Amount[] {
  return followColumn(
    top,
    sheet.amounts.filter((amount) => amount.y > top.y),
  );
}

export function columnThrough(sheet: Sheet, middle: Amount): Amount[] {
  const upwards = sheet.amounts.filter((amount) => amount.y < middle.y).reverse();
  return [...followColumn(middle, upwards).reverse(), middle, ...columnUnder(sheet, middle)];
}

/** Goes from each amount to the next, since a photographed column leans. Zeros and counts are left out. */
function followColumn(start: Amount, amounts: readonly Amount[]): Amount[] {
  let last = start;
  return amounts.filter((amount) => {
    if (amount.value < 10 || linesApart(last, amount) < 0.4 || gapBetween(last, amount) > COLUMN_GAP)
      return false;
    last = amount;
    return true;
  });
}

/** Whether `rounded` is `exact` itself, or that cut down to tens or hundreds of won. */
export function isRoundedFrom(exact: number, rounded: number): boolean {
  return [1, 10, 100].some((unit) => exact - (exact % unit) === rounded);
}
