import type { Printed } from '../layout/rows';
import { isSyllable } from './hangul';

/** A particle, which ties a noun into a sentence. */
const PARTICLE = /^(?:이란|으로|에는|에서|[은는이가을를의에과와란])(?![가-힣])/;
/** Polite endings, "in case", "according to", "or", "can". */
const SENTENCE_WORD = /[합습됩입]니다|[하마]세요|경우|따[라른]|또는|수 ?[있없]/;
/** In characters. */
const SENTENCE_REACH = 24;
/** A sentence ends at a cell's edge, a colon or an amount. */
const SENTENCE_EDGE = /[\t:]|\d[,.]?\d{3}/;

export function standsAlone({ row, start, end }: Printed<unknown>): boolean {
  return !isSyllable(row.text.charCodeAt(start - 1)) && !isSyllable(row.text.charCodeAt(end));
}

export function isInSentence({ row, start, end }: Printed<unknown>): boolean {
  const before =
    row.text
      .slice(Math.max(0, start - SENTENCE_REACH), start)
      .split(SENTENCE_EDGE)
      .pop() ?? '';
  const after = row.text.slice(end, end + SENTENCE_REACH).split(SENTENCE_EDGE)[0] ?? '';
  return PARTICLE.test(after) || SENTENCE_WORD.test(`${before} ${after}`);
}
