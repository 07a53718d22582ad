import { groupBy, maxBy, sumBy } from '@/domain/collections';

import { align } from './align';
import type { Glyph } from './glyphs';

/** A reading that has nothing in a place votes for nothing, with this weight. */
const NOTHING: Glyph = { text: '', confidence: 0.5 };
/** Even a wild guess shows that something is there. */
const LEAST_VOTE = 0.5;

const differ = (a?: Glyph, b?: Glyph): number => {
  if (a?.text === b?.text) return 0;
  const isSpace = a?.text === ' ' || b?.text === ' ';
  if (a && b) return isSpace ? 2 : 1;
  return isSpace ? 0.1 : 1;
};

/** One reading from several of the same line. Each glyph's confidence is its share of the vote. */
export function vote(readings: readonly (readonly Glyph[])[]): Glyph[] {
  const alignments = readings.map((base) => readings.map((other) => align(base, other, differ)));
  const toMostTypical = maxBy(alignments, (all) => -sumBy(all.flat(), ([a, b]) => differ(a, b))) ?? [];

  // Odd places are the typical reading's glyphs, and even ones what another has between them.
  const places: Glyph[][] = [];
  for (const pairs of toMostTypical) {
    const ballot = [NOTHING];
    for (const [base, glyph = NOTHING] of pairs) {
      if (base) ballot.push(glyph, NOTHING);
      else ballot.push({ ...glyph, text: `${ballot.pop()?.text}${glyph.text}` });
    }
    ballot.forEach((glyph, place) => (places[place] ??= []).push(glyph));
  }
  return places.map(elect);
}

function elect(votes: readonly Glyph[]): Glyph {
  const weigh = (glyphs: readonly Glyph[]): number => sumBy(glyphs, (glyph) => LEAST_VOTE + glyph.confidence);
  const [text = '', backers = []] =
    maxBy(
      groupBy(votes, (glyph) => glyph.text),
      ([, group]) => weigh(group),
    ) ?? [];
  // Readings that are all unsure can agree on the same slip.
  const best = Math.max(...backers.map((glyph) => (glyph === NOTHING ? 1 : glyph.confidence)));
  return { text, confidence: Math.min(weigh(backers) / weigh(votes), Math.sqrt(best)) };
}
