import type { Part } from '../../model/document';
import { distinct } from '../fields/verdict';
import type { Amount, Sheet } from '../sheet';
import { columnUnder } from './columns';
import { amountBeside, amountsFor } from './pairing';
import { roundingsOf, sumOf } from './sums';

/** What lies between the patient's total and the money that changed hands. */
export interface Deductions {
  /** Paid before this bill was issued. */
  alreadyPaid?: number;
  /** Discounts and rounding, which nobody paid. */
  notPaid: Part[];
}

interface Discount extends Amount {
  item: string;
}

/**
 * Some papers take a discount off before the patient's total and some after it, so a deduction counts only
 * where the total less the deductions is printed as the money due or paid.
 */
export function readDeductions(sheet: Sheet, total: Amount, isTotalSure: boolean): Deductions {
  const column = columnUnder(sheet, total);
  const [earlier] = amountsFor(sheet, 'alreadyPaid');
  const discounts = discountsOf(sheet, column);
  const printed = column.filter((amount) => amount !== earlier).map((amount) => amount.value);

  for (const taken of [discounts, ...discounts.map((discount) => [discount]), []]) {
    for (const alreadyPaid of [earlier?.value, undefined]) {
      const rest = total.value - (alreadyPaid ?? 0) - sumOf(taken);
      // A misread last digit looks just like rounding, so both ends of it must be certain.
      const paid = roundingsOf(rest).find(
        (value) => isTotalSure && value < rest && printed.indexOf(value) < printed.lastIndexOf(value),
      );
      if (paid === undefined && !printed.includes(rest) && !(alreadyPaid && rest === 0)) continue;
      const parts = taken.map(({ value, item }) => notPaid(value, item));
      return { alreadyPaid, notPaid: paid === undefined ? parts : [...parts, notPaid(rest - paid, '')] };
    }
  }
  return { notPaid: [] };
}

function discountsOf(sheet: Sheet, column: readonly Amount[]): Discount[] {
  const named = sheet.labelsFor('discount', 'rounding').flatMap((label) => {
    const amount = amountBeside(sheet, label);
    return amount ? [{ ...amount, item: label.spelling }] : [];
  });
  if (named.length > 0) return distinct(named);

  // Vendors have many words for it. Whatever else stands above the money due, and wasn't paid before, is one.
  const [due] = amountsFor(sheet, 'due');
  if (!due || sheet.labelsFor('alreadyPaid').length === 0) return [];
  const explained = amountsFor(sheet, 'alreadyPaid', 'unpaid', 'received', 'overCeiling');
  return column
    .filter((amount) => amount.y < due.y && !explained.includes(amount))
    .slice(0, 1)
    .map((amount) => ({ ...amount, item: '' }));
}

function notPaid(amount: number, item: string): Part {
  return { category: 'uncovered', amount, reason: 'notPaid', item };
}
