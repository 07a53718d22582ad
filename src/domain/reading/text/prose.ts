import type { Printed } from '../layout/rows';
import { isSyllable } from './hangul';

/** A particle ties the noun before it, or an amount in 원 (won), into a sentence. */
const PARTICLE = '(?:이란|이며|으로|에는|에서|[은는이가을를의에과와란])(?![가-힣])';
const STARTS_WITH_PARTICLE = new RegExp(`^(?:원|일)?${PARTICLE}`);
/** Polite endings, "in case", "according to", "or", "can", two percentages, or two words that end in particles. */
const SENTENCE =
  /[합습됩입냅]니다|[하마]세요|경우|따[라른]|또는|이후|이며|수 ?[있없]|\d%.*\d%|(?:[가-힣][은는을를에며] .*){2}/;
/** In characters. */
const REACH = 30;
/** A sentence ends at a cell's edge, a colon or an amount. */
const EDGE = /[\t:]|\d[,.]\d{3}/;

export function standsAlone({ row, start, end }: Printed<unknown>): boolean {
  return !isSyllable(row.text.charCodeAt(start - 1)) && !isSyllable(row.text.charCodeAt(end));
}

/** The small print is full of the form's own terms, and of dates and amounts. */
export function isInSentence({ row, start, end }: Printed<unknown>): boolean {
  const before = row.text.slice(Math.max(0, start - REACH), start).split(EDGE);
  const [after = ''] = row.text.slice(end, end + REACH).split(EDGE);
  return (
    STARTS_WITH_PARTICLE.test(after) || SENTENCE.test(`${before.pop()}${row.text.slice(start, end)}${after}`)
  );
}

/** Whether a value follows a label with no word between them, which makes them a cell and no sentence. */
export function adjoins(label: Printed<unknown>, value: Printed<unknown>): boolean {
  if (label.end > value.start || value.start - label.end > REACH) return false;
  const { text } = label.row;
  return (
    !/[가-힣]/.test(text.slice(label.end, value.start)) && !STARTS_WITH_PARTICLE.test(text.slice(value.end))
  );
}
