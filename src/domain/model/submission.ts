import type { Instant } from '../dates';

/** Cases that went to the employer together. */
export interface Submission {
  id: string;
  submittedAt: Instant;
  /** A returned submission keeps these as its record, even where a case has since been merged or deleted. */
  claims: readonly { caseId: string; claim: number }[];
  amountReceived: number | null;
  returnedAt: Instant | null;
}
