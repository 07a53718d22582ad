import { align } from './align';
import { disputed, isDigit, isHangul, isLatin, SURE, type Glyph } from './glyphs';

const VERY_SURE = 0.93;
const LEFT_OUT = disputed({ text: '', confidence: 1 });

/** Year, month, day, won, "from", "until" and counters: they follow digits, and the digit model takes them for more. */
const UNIT = /[년월일원부까세호층번시분인회정]/;

const is =
  (pattern: RegExp) =>
  (glyph?: Glyph): boolean =>
    pattern.test(glyph?.text ?? '');
const isChinese = is(/[\u4e00-\u9fff]/);
const isCircled = is(/[①-⑳]/);
const isSeparator = is(/[.,]/);
const isNumeric = is(/[\d.,*/-]/);

/** What the digit model read just before and after a place. */
type Beside = readonly (Glyph | undefined)[];

/** One reading from the two models': its Hangul from the first, and its numbers mostly from the second. */
export function mergeDigits(hangul: readonly Glyph[], digits: readonly Glyph[]): Glyph[] {
  const halfWidth = digits.map((glyph) =>
    isCircled(glyph) ? glyph : { ...glyph, text: glyph.text.normalize('NFKC') },
  );
  const pairs = align(hangul, halfWidth, costOf);
  return pairs.flatMap(([first, second], index) => {
    const beside = [pairs[index - 1]?.[1], pairs[index + 1]?.[1]];
    if (first && second) return choose(first, second, beside);
    if (first) return keepUnmatched(first, beside);
    return second ? addUnmatched(second, beside) : [];
  });
}

function costOf(first?: Glyph, second?: Glyph): number {
  if (!first) return isDigit(second) ? 1 : 0.5;
  if (first.text === second?.text) return 0;
  if (!first.text.trim()) return second ? 2 : 0;
  if (!second) return isDigit(first) ? 1 : 0.4;
  if (isHangul(first)) return isChinese(second) ? 0.3 : 0.85;
  return isDigit(first) === (isDigit(second) || isCircled(second)) ? 0.6 : 0.8;
}

function choose(first: Glyph, second: Glyph, beside: Beside): Glyph[] {
  if (first.text === second.text)
    return [{ ...first, confidence: 1 - (1 - first.confidence) * (1 - second.confidence) }];
  if (isCircled(second) && !isHangul(first)) return [second];
  if (isHangul(first) ? isMistakenForHangul(first, second, beside) : outweighs(second, first))
    return [disputed(second)];
  if (isDigit(first)) return [disputed(first)];
  const mayHideDigit =
    isDigit(second) &&
    beside.some(isNumeric) &&
    !UNIT.test(first.text) &&
    !(isHangul(first) && first.confidence > SURE);
  return mayHideDigit ? [first, LEFT_OUT] : [first];
}

function outweighs(second: Glyph, first: Glyph): boolean {
  if (isSeparator(first) && isSeparator(second)) return false;
  return (isNumeric(second) || isLatin(second)) && second.confidence > first.confidence * SURE;
}

function isMistakenForHangul(syllable: Glyph, other: Glyph, beside: Beside): boolean {
  if (isLatin(other)) return other.confidence > VERY_SURE && syllable.confidence < 1;
  if (!isDigit(other) || other.confidence < SURE || UNIT.test(syllable.text)) return false;
  const isInNumber = beside.every(isNumeric) || beside[1]?.text === ',';
  return (
    (isInNumber && other.confidence > VERY_SURE) || (beside.some(isNumeric) && syllable.confidence < SURE)
  );
}

function keepUnmatched(glyph: Glyph, beside: Beside): Glyph[] {
  if (isHangul(glyph)) return [glyph];
  if (glyph.text === ' ' || isSeparator(glyph)) return beside.some(isSeparator) ? [] : [glyph];
  // Tesseract spells a circled number as a digit in brackets.
  if (beside.some(isCircled)) return [];
  if (!beside.some(isNumeric)) return [isDigit(glyph) ? disputed(glyph) : glyph];
  if (!isDigit(glyph)) return [glyph];
  return [glyph.confidence > SURE ? disputed(glyph) : LEFT_OUT];
}

function addUnmatched(glyph: Glyph, beside: Beside): Glyph[] {
  if (isLatin(glyph)) return glyph.confidence > VERY_SURE ? [glyph] : [];
  if (!isNumeric(glyph) || !beside.some(isNumeric)) return [];
  if (glyph.confidence > SURE) return [disputed(glyph)];
  return isDigit(glyph) ? [LEFT_OUT] : [];
}
