import type { Found } from '../layout/spot';
import type { Doubt, FieldReading } from '../reading';
import type { Sheet } from '../sheet';

/** What the evidence on a paper says about one field. */
export interface Verdict<Value, Chosen extends Found<Value> = Found<Value>> {
  chosen?: Chosen;
  doubt: Doubt | null;
  /** Best first. They may repeat, and hold the chosen value. */
  others: readonly Found<Value>[];
}

const MAX_CANDIDATES = 4;
const SURE = 0.95;
const CONFIDENCE: Record<Doubt, number> = {
  unconfirmed: 0.6,
  severalCandidates: 0.5,
  noLabel: 0.5,
  hardToRead: 0.4,
  sumsDisagree: 0.3,
  largestAmount: 0.2,
  notFound: 0,
};

/** A field that is judged from the whole page, not read in one place. */
export function judged<Value>(
  value: Value | null,
  doubt: Doubt | null,
  others: readonly Value[] = [],
): FieldReading<Value> {
  const candidates = others.map((other) => ({ value: other, where: null }));
  return { value, where: null, confidence: doubt ? CONFIDENCE[doubt] : SURE, doubt, candidates };
}

export function toField<Value>(sheet: Sheet, { chosen, doubt, others }: Verdict<Value>): FieldReading<Value> {
  const candidates = distinct(others).filter((other) => other.value !== chosen?.value);
  return {
    ...judged(chosen?.value ?? null, doubt),
    where: chosen ? sheet.locate(chosen) : null,
    candidates: candidates
      .slice(0, MAX_CANDIDATES)
      .map((other) => ({ value: other.value, where: sheet.locate(other) })),
  };
}

/** The first place of each value. */
export function distinct<Item extends Found<unknown>>(items: readonly Item[]): Item[] {
  const seen = new Set<unknown>();
  return items.filter(({ value }) => !seen.has(value) && seen.add(value));
}
