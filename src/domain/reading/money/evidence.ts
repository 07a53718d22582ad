import { sortBy } from '../../collections';
import type { Verdict } from '../fields/verdict';
import type { Doubt } from '../reading';
import type { Amount, Sheet } from '../sheet';

/** Why an amount may be the patient's total. */
export interface Evidence {
  amount: Amount;
  /** It stands beside the label of the patient's total. */
  isLabelled: boolean;
  /** It stands where the form puts that total, among the other amounts. */
  isInPlace: boolean;
  /** What the form's arithmetic says: it gives this amount, or this once rounded down, or another, or nothing. */
  sums: 'exact' | 'rounded' | 'disagree' | 'unknown';
  /** How often it is printed again as the money due or paid. */
  repeats: number;
}

const WEIGHTS = { label: 3, place: 1.5, repeat: 1, exact: 3.5, rounded: 3, unknown: 0, disagree: -2 };
const MOST_REPEATS = 2;
/** The lead over the next amount that leaves no doubt. */
const CLEAR_LEAD = 1.5;

export function weighEvidence(sheet: Sheet, evidence: readonly Evidence[]): Verdict<number, Amount> {
  const ranked = sortBy(
    evidence.filter((each) => each.isLabelled || scoreOf(each) > 0),
    (each) => -scoreOf(each),
  );
  const others = [...ranked.map((each) => each.amount), ...largestFirst(sheet)];
  const [best] = ranked;
  if (!best) return { chosen: others[0], doubt: others[0] ? 'largestAmount' : 'notFound', others };
  const rival = ranked.find((each) => each.amount.value !== best.amount.value);
  return { chosen: best.amount, doubt: doubtOf(best, rival), others };
}

/** Amounts with a thousands separator come first: a bare number may be a code. */
export function largestFirst(sheet: Sheet): Amount[] {
  return sortBy(
    sheet.amounts,
    (amount) => Number(!amount.isGrouped),
    (amount) => -amount.value,
  );
}

function scoreOf({ isLabelled, isInPlace, sums, repeats }: Evidence): number {
  const position = (isLabelled ? WEIGHTS.label : 0) + (isInPlace ? WEIGHTS.place : 0);
  return position + WEIGHTS[sums] + WEIGHTS.repeat * Math.min(repeats, MOST_REPEATS);
}

/** An amount is sure when one thing shows that it is the right cell, and another that its digits are right. */
function doubtOf(best: Evidence, rival: Evidence | undefined): Doubt | null {
  const { isLabelled, isInPlace, sums, repeats } = best;
  if (sums === 'disagree') return 'sumsDisagree';
  if (rival && scoreOf(best) - scoreOf(rival) < CLEAR_LEAD) return 'severalCandidates';
  if (isLabelled) return sums !== 'unknown' || repeats > 0 ? null : 'unconfirmed';
  if (sums === 'exact') return isInPlace || repeats > 0 ? null : 'noLabel';
  return sums === 'rounded' && isInPlace && repeats > 0 ? null : 'noLabel';
}
