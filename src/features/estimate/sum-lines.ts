import type { Totals } from '@/domain/claims/figures';

export type SumLine = Exclude<keyof Totals, 'claim'>;

const ALWAYS_SHOWN: SumLine[] = ['paid', 'excluded', 'deductible'];
const SHOWN_WHEN_TAKEN: SumLine[] = ['ownShare', 'overLimit'];

/** The lines that add up to a claim, with a minus on what is taken off. */
export function sumLinesOf(totals: Totals): { line: SumLine; amount: number }[] {
  return [...ALWAYS_SHOWN, ...SHOWN_WHEN_TAKEN.filter((line) => totals[line] > 0)].map((line) => ({
    line,
    amount: line === 'paid' ? totals.paid : -totals[line],
  }));
}
