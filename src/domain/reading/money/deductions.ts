import type { Part } from '../../model/document';
import { distinct } from '../fields/verdict';
import type { Amount, Sheet } from '../sheet';
import { differsByOneDigit } from '../text/digits';
import { columnUnder } from './columns';
import { amountBeside, amountsFor, firstAmountFor, SETTLING_LABELS } from './pairing';
import { MAX_ROUNDING, roundingsOf, sumOf } from './sums';

/** What lies between the patient's total and the money that changed hands. */
export interface Deductions {
  /** Paid before this bill was issued. */
  alreadyPaid?: number;
  /** Discounts and rounding, which nobody paid. */
  notPaid: Part[];
  /** False where another sum was paid, and the paper was not seen to say why. */
  isExplained: boolean;
}

interface Discount {
  value: number;
  /** The paper's word for it, where that is known. */
  item: string;
}

/**
 * Some papers take a discount off before the patient's total and some after it, so a deduction counts only
 * where the total less the deductions is printed as the money due or paid.
 */
export function readDeductions(sheet: Sheet, total: Amount, isTotalSure: boolean): Deductions {
  const column = columnUnder(sheet, total);
  const [earlier] = amountsFor(sheet, 'alreadyPaid');
  const before = earlier?.value ?? 0;
  const paid = moneyPaid(sheet, column);
  const printed = column.filter((amount) => amount !== earlier).map((amount) => amount.value);
  const choices = discountChoices(sheet, column, paid && isTotalSure ? total.value - before - paid : 0);
  const settled = reconcile({ total: total.value, isTotalSure, before, choices, printed });
  if (!settled && choices.flat().length > 0) return { notPaid: [], isExplained: false };
  const { taken = [], alreadyPaid } = settled ?? {};

  const owed = total.value - sumOf(taken);
  const unpaid = firstAmountFor(sheet, 'unpaid');
  const expected = [owed, owed - before, owed - unpaid, owed - before - unpaid, before];
  return {
    alreadyPaid: alreadyPaid || undefined,
    notPaid: taken.map(({ value, item }) => ({
      category: 'uncovered',
      amount: value,
      reason: 'notPaid',
      item,
    })),
    isExplained: !paid || expected.some((value) => value >= paid && value - paid <= MAX_ROUNDING),
  };
}

interface Settlement {
  total: number;
  isTotalSure: boolean;
  before: number;
  /** The sets of discounts that may have been taken off, likeliest first. */
  choices: Discount[][];
  /** The other amounts under the total. */
  printed: number[];
}

/** The first deductions that leave a sum which the paper prints. */
function reconcile({ total, isTotalSure, before, choices, printed }: Settlement) {
  const times = (value: number) => printed.filter((each) => each === value).length;
  for (const taken of choices) {
    for (const alreadyPaid of [before, 0]) {
      const rest = total - alreadyPaid - sumOf(taken);
      const isPrinted = (value: number) => times(value) > 0 || (value === 0 && alreadyPaid > 0);
      // A misread last digit looks just like rounding, so both ends of it must be certain.
      const rounded = roundingsOf(rest).find(
        (value) => isTotalSure && value < rest && (isPrinted(rest) ? times(value) > 1 : isPrinted(value)),
      );
      if (rounded !== undefined)
        return { alreadyPaid, taken: [...taken, { value: rest - rounded, item: '' }] };
      if (isPrinted(rest)) return { alreadyPaid, taken };
    }
  }
  return undefined;
}

/** The last sum that is printed twice as due or paid. */
function moneyPaid(sheet: Sheet, column: readonly Amount[]): number | undefined {
  const settling = amountsFor(sheet, ...SETTLING_LABELS);
  const values = column.filter((amount) => settling.includes(amount)).map((amount) => amount.value);
  return values.filter((value, at) => values.indexOf(value) < at).pop();
}

/** `gap` is how much less than the total was paid, where both are certain. */
function discountChoices(sheet: Sheet, column: readonly Amount[], gap: number): Discount[][] {
  const named = distinct(
    sheet.labelsFor('discount', 'rounding').flatMap((label) => {
      const amount = amountBeside(sheet, label);
      return amount ? [{ ...amount, item: label.spelling }] : [];
    }),
  );
  const mended = named
    .filter(({ value }) => differsByOneDigit(String(value), String(gap)))
    .map(({ item }) => ({ item, value: gap }));
  const unnamed = unnamedDiscounts(sheet, column, gap).map(({ value }) => ({ item: '', value }));
  const single = [...named, ...mended, ...unnamed].map((discount) => [discount]);
  return [...(named.length > 1 ? [named] : []), ...single, []];
}

/** Vendors have many words for a discount, so it is also known by standing above the money due, or by its size. */
function unnamedDiscounts(sheet: Sheet, column: readonly Amount[], gap: number): Amount[] {
  if (sheet.labelsFor('alreadyPaid').length === 0) return [];
  const [due] = amountsFor(sheet, 'due');
  const explained = amountsFor(sheet, 'alreadyPaid', 'unpaid', 'overCeiling', ...SETTLING_LABELS);
  return column.filter(
    (amount) => !explained.includes(amount) && (amount.value === gap || (due && amount.y < due.y)),
  );
}
