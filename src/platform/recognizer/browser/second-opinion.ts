import { maxBy, sumBy, unique } from '@/domain/collections';
import { USUAL_SYLLABLES } from '@/domain/reading/names/words';
import { misreadCost } from '@/domain/reading/text/hangul';

import { fitOf, type Sight, type Sighting } from './find-syllables';
import { isHangul, type Glyph } from './glyphs';

/** Log odds for a syllable, by each kind of evidence. They were fitted on real print. */
const WEIGHTS = { fit: 0.7, asRead: -2.6, confidence: 4.8, distance: -4.8, usual: 3 };
/** Odds of about 13 to 1 then count as sure. */
const STRICTNESS = 3;

/** Weighs each syllable that Tesseract read against what the syllable model sees in its place. */
export function withSecondOpinion(name: readonly Glyph[], sight: Sight): Glyph[] {
  const glyphs = name.flatMap((glyph) =>
    glyph.text ? Array.from(glyph.text, (text) => ({ ...glyph, text })) : glyph,
  );
  const sightings = sight(glyphs.filter(isHangul).map(({ text }) => text));
  return glyphs.map((glyph) => {
    const sighting = isHangul(glyph) && sightings.shift();
    return sighting ? reconsider(glyph, sighting) : glyph;
  });
}

function reconsider(read: Glyph, sighting: Sighting): Glyph {
  const candidates = unique([read.text, ...USUAL_SYLLABLES]).map((text) => {
    const isAsRead = text === read.text;
    const score =
      WEIGHTS.fit * fitOf(sighting, text) +
      Number(isAsRead) * (WEIGHTS.asRead + WEIGHTS.confidence * read.confidence) +
      WEIGHTS.distance * misreadCost(text.charCodeAt(0), read.text.charCodeAt(0)) +
      WEIGHTS.usual * Number(!isAsRead || USUAL_SYLLABLES.includes(text));
    return { text, odds: Math.exp(score) };
  });
  const best = maxBy(candidates, ({ odds }) => odds);
  return best
    ? { text: best.text, confidence: (best.odds / sumBy(candidates, ({ odds }) => odds)) ** STRICTNESS }
    : read;
}
