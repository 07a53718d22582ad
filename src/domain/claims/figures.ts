import { sumBy } from '../collections';
import type { UncoveredReason } from '../model/document';

/** Why money is left out: an uncovered part, a document that is uncovered as a whole, or a limit. */
export type ExclusionReason = UncoveredReason | 'uncovered' | 'roomLimit' | 'herbalLimit';

export interface Exclusion {
  documentId: string;
  reason: ExclusionReason;
  /** The item's name, where an uncovered part has one. */
  item: string;
  amount: number;
}

/** Whole won that add up: paid − excluded − deductible − ownShare − overLimit = claim. */
export interface Totals {
  paid: number;
  excluded: number;
  /** What was really taken off, which is less than the rule's amount for a small case. */
  deductible: number;
  ownShare: number;
  overLimit: number;
  claim: number;
}

export interface CaseFigures extends Totals {
  exclusions: readonly Exclusion[];
  /** How much of the year's herbal limit the case uses up. */
  herbalUsed: number;
}

export function totalsOf(figures: readonly Totals[]): Totals {
  const total = (line: keyof Totals): number => sumBy(figures, (each) => each[line]);
  return {
    paid: total('paid'),
    excluded: total('excluded'),
    deductible: total('deductible'),
    ownShare: total('ownShare'),
    overLimit: total('overLimit'),
    claim: total('claim'),
  };
}
