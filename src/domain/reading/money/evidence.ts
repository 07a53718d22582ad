import { sortBy } from '../../collections';
import type { Verdict } from '../fields/verdict';
import type { Doubt } from '../reading';
import type { Amount, Sheet } from '../sheet';
import { differingPlaces } from '../text/digits';
import { amountsFor } from './pairing';

/** Why an amount may be the patient's total. */
export interface Evidence {
  amount: Amount;
  /** It stands beside the label of the patient's total. */
  isLabelled: boolean;
  /** It stands where the form puts that total, among the other amounts. */
  isInPlace: boolean;
  /**
   * The form's arithmetic gives this amount (`exact`), or this once `rounded` down. Where it gives another,
   * it may `disagree` from cells that are proven right, or be `unmatched` from cells that may be misread.
   */
  sums: 'exact' | 'rounded' | 'unknown' | 'unmatched' | 'disagree';
  /** How often it is printed again as the money due or paid. */
  repeats: number;
}

const WEIGHTS = {
  label: 3,
  place: 1.5,
  repeat: 1,
  exact: 3.5,
  rounded: 3,
  unknown: 0,
  unmatched: -0.5,
  disagree: -2,
};
const MOST_REPEATS = 2;
/** The lead over the next amount that leaves no doubt. */
const CLEAR_LEAD = 1.5;

/** A total that the sums give, but that was not read in any cell. */
export function workedOut(amount: Amount, sums: Evidence['sums']): Evidence {
  return { amount, isLabelled: false, isInPlace: false, sums, repeats: 0 };
}

export function weighEvidence(sheet: Sheet, evidence: readonly Evidence[]): Verdict<number, Amount> {
  const ranked = sortBy(
    withMisreadingsRuledOut(evidence).filter((each) => each.isLabelled || scoreOf(each) > 0),
    (each) => -scoreOf(each),
  );
  const others = [...ranked.map((each) => each.amount), ...largestFirst(sheet)];
  const [best] = ranked;
  if (!best) return { ...guess(sheet), others };
  const rival = ranked.find((each) => each.amount.value !== best.amount.value);
  return { chosen: best.amount, doubt: doubtOf(best, rival, isDisputed(best.amount, evidence)), others };
}

/** Sums that come to one printed amount were read right, so they speak against another that is printed once. */
function withMisreadingsRuledOut(evidence: readonly Evidence[]): readonly Evidence[] {
  if (!evidence.some(({ sums }) => sums === 'exact' || sums === 'rounded')) return evidence;
  return evidence.map((each) =>
    each.sums === 'unmatched' && each.repeats === 0 ? { ...each, sums: 'disagree' } : each,
  );
}

/** The co-payment is the whole of most small bills. The largest amount is usually the total cost. */
function guess(sheet: Sheet): Pick<Verdict<number, Amount>, 'chosen' | 'doubt'> {
  const [copayment] = sheet.labelsFor('gridRow').length > 0 ? [] : amountsFor(sheet, 'copayment');
  if (copayment) return { chosen: copayment, doubt: 'unconfirmed' };
  const [largest] = largestFirst(sheet);
  return { chosen: largest, doubt: largest ? 'largestAmount' : 'notFound' };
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

/** The same print tends to be misread in the same way, so copies prove nothing where the print is unclear. */
function isDisputed({ value, isDoubtful }: Amount, evidence: readonly Evidence[]): boolean {
  const digits = String(value);
  const others = evidence.map(({ amount }) => String(amount.value)).filter((other) => other !== digits);
  return (
    isDoubtful ||
    others.some((other) => other.length === digits.length && differingPlaces(other, digits).length <= 2)
  );
}

/** An amount is sure when one thing shows that it is the right cell, and another that its digits are right. */
function doubtOf(best: Evidence, rival: Evidence | undefined, isUnclear: boolean): Doubt | null {
  const { isLabelled, isInPlace, sums, repeats } = best;
  if (sums === 'disagree') return 'sumsDisagree';
  if (rival && scoreOf(best) - scoreOf(rival) < CLEAR_LEAD) return 'severalCandidates';
  // The same misread digit in the total and in one addend makes two different amounts match a sum each.
  if (sums === 'exact' && rival?.sums === 'exact' && isUnclear) return 'sumsDisagree';
  if (sums === 'exact') return isLabelled || isInPlace || repeats > 0 ? null : 'noLabel';
  if (sums === 'rounded') return isLabelled || (isInPlace && repeats > 0) ? null : 'noLabel';
  if (!isLabelled) return 'noLabel';
  if (sums === 'unmatched' && repeats < MOST_REPEATS) return 'sumsDisagree';
  if (repeats === 0) return 'unconfirmed';
  return isUnclear ? 'hardToRead' : null;
}
