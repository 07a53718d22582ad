import { MONEY, namesOf, type LabelName } from '../labels';
import { nearest } from '../layout/neighbours';
import { gapBetween, isRightOf, linesBelow, type Spot } from '../layout/spot';
import type { Amount, Label, Sheet } from '../sheet';
import { isSameColumn } from './columns';

/** In heights of the text. Where a label has a formula under it, its amount is level with either. */
const REACH = { above: 1, below: 1.25, belowFormula: 1.7, gap: 30 };
const WITHOUT_FORMULA: LabelName[] = ['alreadyPaid', 'discount', 'paymentMethod', 'sum'];
const USUAL_DROP = 0.2;

/** The labels of the money due, and of the money that changed hands. */
export const SETTLING_LABELS: LabelName[] = ['due', 'received', 'paymentMethod', 'sum'];

function offsetFrom(label: Label, amount: Spot): number {
  const lines = linesBelow(label, amount);
  if (lines > REACH.below && WITHOUT_FORMULA.includes(label.value)) return Infinity;
  if (lines < -REACH.above || lines > REACH.belowFormula || !isRightOf(label, amount)) return Infinity;
  const gap = gapBetween(label, amount);
  return gap > REACH.gap ? Infinity : Math.abs(lines - USUAL_DROP) + gap / REACH.gap;
}

/** The amount that belongs to a label: the nearest on its right that no other label is nearer to. */
export function amountBeside(sheet: Sheet, label: Label): Amount | undefined {
  const rivals = sheet.labelsFor(...namesOf(MONEY));
  const offsetOf = (spot: Spot) => {
    const offset = offsetFrom(label, spot);
    return offset < Infinity && rivals.some((rival) => offsetFrom(rival, spot) < offset) ? Infinity : offset;
  };
  const amount = nearest(sheet.amounts, offsetOf);
  const zero = amount && nearest(sheet.zeros, offsetOf);
  return zero && isSameColumn(amount, zero) && offsetOf(zero) < offsetOf(amount) ? undefined : amount;
}

export function amountsFor(sheet: Sheet, ...names: LabelName[]): Amount[] {
  return sheet.labelsFor(...names).flatMap((label) => amountBeside(sheet, label) ?? []);
}

/** In won: 0 where the row is empty or not printed. */
export function firstAmountFor(sheet: Sheet, name: LabelName): number {
  return amountsFor(sheet, name)[0]?.value ?? 0;
}
