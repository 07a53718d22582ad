import { sortBy } from '../collections';
import type { IsoDate } from '../dates';
import { SHAPES } from './id-number-shapes';
import { asDigits, asStars, countDigits, simplify } from './id-symbols';

/** The characters from `start` up to, and without, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Letters and table rules alone are no number. */
const MIN_TRUE_DIGITS = 2;

function mergeOverlapping(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of sortBy(spans, ({ start }) => start)) {
    const last = merged[merged.length - 1];
    if (last && span.start < last.end) last.end = Math.max(last.end, span.end);
    else merged.push({ ...span });
  }
  return merged;
}

/** Where a line of text holds resident registration numbers, whole or in part. */
export function findIdNumberSpans(text: string, today: IsoDate): Span[] {
  if (countDigits(text) < MIN_TRUE_DIGITS) return [];
  const simple = simplify(text);
  const spans: Span[] = [];
  for (const { pattern, fits } of SHAPES) {
    for (let match = pattern.exec(simple); match; match = pattern.exec(simple)) {
      const [whole, birth = '', tail = ''] = match;
      const halves = { birth: asDigits(birth), tail: asDigits(tail) };
      if (countDigits(whole) >= MIN_TRUE_DIGITS && fits(halves, today)) {
        spans.push({ start: match.index, end: match.index + whole.length });
      }
      // A match that began on a look-alike may overlap the true number.
      pattern.lastIndex = match.index + 1;
    }
  }
  return mergeOverlapping(spans);
}

/** What a number's text lacks: digits before it, digits after it, or stars. */
export function countUnread(number: string): { before: number; after: number; stars: number } {
  const [birth = '', tail] = simplify(number).replace(/\s/g, '').split(/-+/);
  if (tail === undefined) return { before: 0, after: 0, stars: 0 };
  // Medicine bags print no more of the tail than its first digit.
  const lacking = tail.length === 1 ? 0 : Math.max(0, 7 - tail.length);
  const stars = /[*.]{2}/.test(tail) ? lacking : 0;
  return { before: Math.max(0, 6 - birth.length), after: lacking - stars, stars };
}

/** Turns each digit within the spans into a star, so the text keeps its length. */
export function starDigits(text: string, spans: readonly Span[]): string {
  return spans.reduce(
    (starred, { start, end }) =>
      starred.slice(0, start) + asStars(starred.slice(start, end)) + starred.slice(end),
    text,
  );
}

/** For names and notes that the user types. */
export function redactIdNumbers(text: string, today: IsoDate): string {
  return starDigits(text, findIdNumberSpans(text, today));
}
