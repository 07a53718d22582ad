import type { Exclusion, ExclusionReason } from '../claims/figures';
import { groupBy, sumBy } from '../collections';
import { groupDigits } from '../typing/won';

/** Why money is left out, with its amount. A reason that several papers share is given once. */
export function reasonsOf(
  exclusions: readonly Exclusion[],
  words: Record<ExclusionReason, string>,
): string[] {
  const byWording = groupBy(exclusions, ({ reason, item }) =>
    item ? `${words[reason]} (${item})` : words[reason],
  );
  return [...byWording].map(([why, same]) => `${why}: ${groupDigits(sumBy(same, (each) => each.amount))}`);
}
