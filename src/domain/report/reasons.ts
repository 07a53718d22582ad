import type { Exclusion, ExclusionReason } from '../claims/figures';
import { groupBy, sumBy } from '../collections';
import { groupDigits } from '../typing/won';

export function reasonOf({ reason, item }: Exclusion, words: Record<ExclusionReason, string>): string {
  return item ? `${words[reason]} (${item})` : words[reason];
}

/** Why money is left out, with its amount. A reason that several papers share is given once. */
export function reasonsOf(
  exclusions: readonly Exclusion[],
  words: Record<ExclusionReason, string>,
): string[] {
  const byWording = groupBy(exclusions, (exclusion) => reasonOf(exclusion, words));
  return [...byWording].map(([why, same]) => `${why}: ${groupDigits(sumBy(same, (each) => each.amount))}`);
}
