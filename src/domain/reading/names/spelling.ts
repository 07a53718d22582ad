import { maxBy } from '../../collections';
import { alignWord, LOOK_ALIKE_COST, syllablesOf } from '../text/hangul';
import { COMMON_WORDS, KINDS, SPECIALTIES } from './words';

const ENDINGS = [...KINDS, ...SPECIALTIES];
const ENDING = `(?:${ENDINGS.join('|')})`;
/** A branch may follow, as in (강남점) or 본원, and a narrow cell may cut 의원 (clinic) short. */
const WHOLE_NAME = new RegExp(`${ENDING}(?:\\([가-힣]{2,}\\)|[가-힣]{1,5}점|본원|분원|(?<=과)의)?$`);
/** A department, or a class of institution such as "general hospital". */
const COMMON_NOUN = new RegExp(`^(?:.?종합|일반|병)?${ENDING}+$`);
const ANY_ENDING = new RegExp(ENDING);
/** After "clinic", "hospital" or "pharmacy", a few more letters are a seal's or the owner's. */
const TRAILER = /(?<=..(?:의원|병원|약국))(?: ?[^은는을를에의 ]| \S{2,3})$/;
/** What a seal hides after a specialty is nearly always 의원 (clinic). */
const SMUDGED_CLINIC = new RegExp(`^(.+(?:${SPECIALTIES.join('|')})).{1,6}$`);
const KNOWN_WORDS = [...ENDINGS, ...COMMON_WORDS];

/** How much misreading an ending of 0, 1, 2… syllables may have and still be put right. */
const MENDING_BUDGET = [0, 0, 0.45, 0.55, 0.85];
const LONG_ENDING_BUDGET = 1.25;

export function endsLikeName(text: string): boolean {
  return WHOLE_NAME.test(text.replace(/\s/g, ''));
}

export function holdsEnding(text: string): boolean {
  return ANY_ENDING.test(text.replace(/\s/g, ''));
}

export function isCommonNoun(text: string): boolean {
  return COMMON_NOUN.test(text.replace(/\s/g, ''));
}

export function isPharmacyName(name: string): boolean {
  return syllablesOf(name).includes('약국');
}

/** The name in a cell's text, and whether a misread ending had to be put right. */
export function nameIn(text: string): { name: string; isMended: boolean } {
  const tidy = tidyName(text);
  const asRead = endsLikeName(tidy) ? tidy : tidy.replace(TRAILER, '');
  const mended = asRead.endsWith('과의') ? asRead : mendEnding(asRead);
  const name = endsLikeName(mended) ? mended : mended.replace(SMUDGED_CLINIC, '$1의원');
  return { name, isMended: name !== asRead };
}

/** Drops the rules, specks and seal marks that were read with a name, and closes up letter spacing. */
function tidyName(text: string): string {
  const words = text
    .replace(/[([]\s*(?:직\s*)?인\s*[)\]]/g, '')
    .replace(/(\([가-힣 ]+\))|[^가-힣A-Za-z0-9&]/g, (_, bracketed: string | undefined) => bracketed ?? ' ')
    .replace(/^\s*[\dIl]\s|\s[\dA-Za-z\s]+$/g, '')
    .trim()
    .split(/\s+/);
  return words.join(words.some((word) => word.length === 1) ? '' : ' ');
}

/** Puts right the kind of institution at a name's end, and the specialty before it. */
function mendEnding(name: string): string {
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
  return maxBy(fits, ({ ending, cost }) => ending.length - cost / LOOK_ALIKE_COST)?.ending ?? '';
}

/**
 * The name with a space for each syllable that is borne out: by a common word, or by the text around it,
 * since clinics are named after their street or their owner.
 */
export function unconfirmedPart(name: string, textAround: string): string {
  const pairs = name.split('').map((_, at) => name.slice(at, at + 2));
  const rest = name.split('');
  for (const word of [
    ...KNOWN_WORDS,
    ...pairs.filter((pair) => syllablesOf(pair).length === 2 && textAround.includes(pair)),
  ]) {
    const start = name.indexOf(word);
    if (start >= 0) rest.fill(' ', start, start + word.length);
  }
  return rest.join('');
}

/** The name with a common word for unconfirmed syllables that are one stroke away from it. It is a guess. */
export function withCommonWords(name: string, unconfirmed: string): string {
  let guess = name;
  for (let at = 0; at < name.length; at++) {
    const word =
      unconfirmed[at] !== ' ' &&
      COMMON_WORDS.find((each) => alignWord(each, unconfirmed, at, LOOK_ALIKE_COST));
    if (!word) continue;
    guess = guess.slice(0, at) + word + guess.slice(at + word.length);
    at += word.length - 1;
  }
  return guess;
}
