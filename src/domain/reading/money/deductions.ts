import type { Part } from '../../model/document';
import { distinct } from '../fields/verdict';
import type { Amount, Sheet } from '../sheet';
import { sumOf } from './grid';
import { amountBeside, amountsFor, columnUnder, isRoundedFrom } from './pairing';

/** What lies between the patient's total and the money that changed hands. */
export interface Deductions {
  /** Paid before this bill was issued. */
  alreadyPaid?: number;
  /** Discounts and rounding, which nobody paid. */
  notPaid: Part[];
}

/**
 * Some papers take a discount off before the patient's total and some after it, so a deduction counts only
 * where the total less the deductions is printed as the money due or paid.
 */
export function readDeductions(sheet: Sheet, total: Amount): Deductions {
  const [earlier] = amountsFor(sheet, 'alreadyPaid');
  const discounts = distinct(
    sheet.labelsFor('discount').flatMap((label) => {
      const amount = amountBeside(sheet, label, 10);
      return amount ? [{ ...amount, item: label.spelling }] : [];
    }),
  );
  const settled = amountsFor(sheet, 'due', 'received', 'sum', 'paymentMethod').filter((amount) =>
    columnUnder(sheet, total).includes(amount),
  );
  const printed = settled.map((amount) => amount.value);

  for (const taken of [discounts, ...discounts.map((discount) => [discount]), []]) {
    for (const alreadyPaid of earlier ? [earlier.value, 0] : [0]) {
      const rest = total.value - alreadyPaid - sumOf(taken);
      const paid = paidOf(rest, printed);
      if (paid === undefined) continue;
      const parts = [...taken.map(({ value, item }) => notPaid(value, item)), notPaid(rest - paid, '')];
      return { alreadyPaid: alreadyPaid || undefined, notPaid: parts.filter((part) => part.amount > 0) };
    }
  }
  return { notPaid: [] };
}

/** A rounded amount must be printed twice, since a misread last digit looks just the same. */
function paidOf(rest: number, printed: readonly number[]): number | undefined {
  const rounded = printed.find(
    (value, index) => value < rest && isRoundedFrom(rest, value) && printed.includes(value, index + 1),
  );
  return rounded ?? (rest === 0 || printed.includes(rest) ? rest : undefined);
}

function notPaid(amount: number, item: string): Part {
  return { category: 'uncovered', amount, reason: 'notPaid', item };
}
