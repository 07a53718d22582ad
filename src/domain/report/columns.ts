import type { ExclusionReason, Totals } from '../claims/figures';

/** In the order of the sum. */
export const FIGURE_COLUMNS = [
  'paid',
  'excluded',
  'deductible',
  'ownShare',
  'overLimit',
  'claim',
] as const satisfies (keyof Totals)[];

/** What the cover and the CSV both say of a case. */
export interface ColumnWords {
  column: Record<'date' | 'patient' | 'institutions', string>;
  figure: Record<keyof Totals, string>;
  exclusion: Record<ExclusionReason, string>;
}
