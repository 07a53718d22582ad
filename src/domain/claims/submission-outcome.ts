import { sumBy } from '../collections';
import type { Submission } from '../model/submission';

export interface SubmissionOutcome {
  state: 'waiting' | 'paid' | 'short' | 'returned';
  claimed: number;
  /** Claimed less received. It is 0 until an amount is recorded, and negative where more came than was claimed. */
  shortfall: number;
}

export function outcomeOf({ claims, amountReceived, returnedAt }: Submission): SubmissionOutcome {
  const claimed = sumBy(claims, ({ claim }) => claim);
  if (returnedAt !== null) return { state: 'returned', claimed, shortfall: 0 };
  if (amountReceived === null) return { state: 'waiting', claimed, shortfall: 0 };
  return { state: amountReceived < claimed ? 'short' : 'paid', claimed, shortfall: claimed - amountReceived };
}

/** What has been claimed and not yet answered. */
export function awaitedOf(submissions: readonly Submission[]): number {
  return sumBy(submissions.map(outcomeOf), ({ state, claimed }) => (state === 'waiting' ? claimed : 0));
}
