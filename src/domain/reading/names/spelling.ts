import { maxBy } from '../../collections';
import { alignWord, LOOK_ALIKE_COST, syllablesOf } from '../text/hangul';
import { COMMON_WORDS, KINDS, SPECIALTIES } from './words';

const ENDINGS = [...KINDS, ...SPECIALTIES];
const ENDING = `(?:${ENDINGS.join('|')})`;
/** A branch may follow, as in (강남점) or 본원, and a narrow cell may cut 의원 (clinic) short. */
const WHOLE_NAME = new RegExp(`${ENDING}(?:\\([가-힣]{2,}\\)|[가-힣]{1,5}점|본원|분원|(?<=과)의)?$`);
/** A department, or a class of institution such as "general hospital". */
const COMMON_NOUN = new RegExp(`^(?:.?종합|일반|병)?${ENDING}+$`);
const KNOWN_WORDS = [...ENDINGS, ...COMMON_WORDS];

/** How much misreading an ending of 0, 1, 2… syllables may have and still be put right. */
const MENDING_BUDGET = [0, 0, 0.45, 0.55, 0.85];
const LONG_ENDING_BUDGET = 1.25;

export function endsLikeName(text: string): boolean {
  return WHOLE_NAME.test(text.replace(/\s/g, ''));
}

export function isCommonNoun(text: string): boolean {
  return COMMON_NOUN.test(text.replace(/\s/g, ''));
}

export function isPharmacyName(name: string): boolean {
  return syllablesOf(name).includes('약국');
}

/** Drops the rules, specks and seal marks that were read with a name, and closes up letter spacing. */
export function tidyName(text: string): string {
  const words = text
    .replace(/[([]\s*(?:직\s*)?인\s*[)\]]/g, '')
    .replace(/(\([가-힣 ]+\))|[^가-힣A-Za-z0-9&]/g, (_, bracketed: string | undefined) => bracketed ?? ' ')
    .replace(/^\s*[\dIl]\s|\s[\dA-Za-z\s]+$/g, '')
    .trim()
    .split(/\s+/);
  return words.join(words.some((word) => word.length === 1) ? '' : ' ');
}

/** Puts right the kind of institution at a name's end, and the specialty before it. */
export function mendEnding(name: string): string {
  const ending = nearestEnding(name, ENDINGS);
  const stem = name.slice(0, name.length - ending.length);
  const specialty = nearestEnding(
    stem,
    SPECIALTIES.filter((word) => word.length > 2 || stem.endsWith('과')),
  );
  return stem.slice(0, stem.length - specialty.length) + specialty + ending;
}

function nearestEnding(name: string, endings: readonly string[]): string {
  const fits = endings.flatMap((ending) => {
    const start = name.length - ending.length;
    const found =
      start >= 0 && alignWord(ending, name, start, MENDING_BUDGET[ending.length] ?? LONG_ENDING_BUDGET);
    return found && found.end === name.length && !name.includes(' ', start)
      ? [{ ending, cost: found.cost }]
      : [];
  });
  return maxBy(fits, ({ ending, cost }) => ending.length - 3 * cost)?.ending ?? '';
}

/** The name with a space for each syllable that belongs to a known word. */
function unknownPart(name: string): string {
  const rest = name.split('');
  for (const word of KNOWN_WORDS) {
    const start = name.indexOf(word);
    if (start >= 0) rest.fill(' ', start, start + word.length);
  }
  return rest.join('');
}

/** A misreading hardly ever makes a name out of nothing but common words. */
export function isAllKnownWords(name: string): boolean {
  return unknownPart(name).trim() === '';
}

/** The name with a common word in place of syllables that are one stroke away from it. It is only a guess. */
export function withCommonWords(name: string): string {
  const unknown = unknownPart(name);
  for (const word of COMMON_WORDS) {
    for (let start = 0; start + word.length <= name.length; start++) {
      if (alignWord(word, unknown, start, LOOK_ALIKE_COST)) {
        return withCommonWords(name.slice(0, start) + word + name.slice(start + word.length));
      }
    }
  }
  return name;
}
