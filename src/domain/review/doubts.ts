import type { Candidate, Doubt, FieldReading, FieldReadings } from '../reading/reading';

/** A field's doubt lasts until the user gives it another value. Empty is null, '' or 0, by the field. */
export function openDoubt<Value>({ value, doubt }: FieldReading<Value>, current: Value | null): Doubt | null {
  return (value || null) === (current || null) ? doubt : null;
}

/** A doubtful field offers every other value. An empty one offers the best, such as a card slip's figure. */
export function suggestionsFor<Value>(
  reading: FieldReading<Value>,
  current: Value | null,
): Candidate<Value>[] {
  const { value, where, doubt, candidates } = reading;
  const others = [...(value === null ? [] : [{ value, where }]), ...candidates].filter(
    (candidate) => candidate.value && candidate.value !== current,
  );
  if (doubt) return others;
  return current ? [] : others.slice(0, 1);
}

/** The readings of a saved document, whose doubts the user has settled. */
export function confirmed(readings: FieldReadings): FieldReadings {
  const entries = Object.entries<FieldReading<unknown>>({ ...readings });
  return {
    ...readings,
    ...Object.fromEntries(entries.map(([name, field]) => [name, { ...field, doubt: null }])),
  };
}
