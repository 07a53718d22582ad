import { sumBy } from '../../collections';
import type { Amount } from '../sheet';

/** Papers cut their totals down to tens or hundreds of won. */
const ROUNDING_UNITS = [10, 100];
export const MAX_ROUNDING = 99;

export function sumOf(amounts: readonly { value: number }[]): number {
  return sumBy(amounts, (amount) => amount.value);
}

export function roundingsOf(exact: number): number[] {
  return ROUNDING_UNITS.map((unit) => exact - (exact % unit));
}

/** Whether a value is one of the results of a sum, as it is or rounded down. */
export function fitOf(value: number, results: readonly number[]): 'exact' | 'rounded' | undefined {
  if (results.includes(value)) return 'exact';
  return results.flatMap(roundingsOf).includes(value) ? 'rounded' : undefined;
}

/** As many of the first amounts as make up a total, where some do. */
export function startAddingUpTo(
  amounts: readonly Amount[],
  total: number,
  tolerance: number,
): Amount[] | undefined {
  let sum = 0;
  const last = amounts.findIndex((amount) => Math.abs((sum += amount.value) - total) <= tolerance);
  return last < 0 ? undefined : amounts.slice(0, last + 1);
}
