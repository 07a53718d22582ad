import { maxBy } from '../../collections';
import { alignWord, LOOK_ALIKE_COST, syllablesOf } from '../text/hangul';
import { KINDS, SPECIALTIES } from './words';

const CLINIC = '의원';
const HOSPITAL = '병원';
const PHARMACY = '약국';

const ENDING = `(?:${[...KINDS, ...SPECIALTIES].join('|')})`;
/** A branch may follow, as in (강남점) or 본원, and a narrow cell may cut 의원 (clinic) short. */
const WHOLE_NAME = new RegExp(`${ENDING}(?:\\([가-힣]{2,}\\)|[가-힣]{1,5}점|본원|분원|(?<=과)의)?$`);
/** A department, or a class of institution such as "general hospital". */
const COMMON_NOUN = new RegExp(`^(?:.?종합|일반|병)?${ENDING}+$`);
const ANY_ENDING = new RegExp(ENDING);

const ENDINGS = [...KINDS, ...SPECIALTIES.flatMap((word) => [word, word + CLINIC, word + HOSPITAL])];
/** How much misreading an ending of 0, 1, 2… syllables may have and still be put right. */
const MENDING_BUDGET = [0, 0, 0.45, 0.55, 0.85];
const LONG_ENDING_BUDGET = 1.25;
/** In characters: a seal or the owner's name may have been read after the name. */
const LONGEST_TRAILER = 6;
const TRAILER_COST = 0.3;
const PARTICLE = /^[은는을를에]/;
const HALF_KINDS = [
  [/(?<=..)(?:약(?: ?\S){0,3}|악 ?\S|\S ?국)$/, PHARMACY],
  [/(?<=..)병(?: ?[가-힣]){0,3}$/, HOSPITAL],
  [/(?<=..)의 ?[가-힣]$/, CLINIC],
] as const;

const closedUp = (text: string): string => text.replace(/\s/g, '');

export function endsLikeName(text: string): boolean {
  return WHOLE_NAME.test(closedUp(text));
}

export function holdsEnding(text: string): boolean {
  return ANY_ENDING.test(closedUp(text));
}

export function isCommonNoun(text: string): boolean {
  return COMMON_NOUN.test(closedUp(text));
}

export function isPharmacyName(name: string): boolean {
  return syllablesOf(name).includes(PHARMACY);
}

export interface Mended {
  name: string;
  /** How much of it was misread, in syllables. */
  cost: number;
}

/** Puts right the specialty and the kind of institution that end a name, and drops what was read after them. */
export function mendEnding(text: string): Mended {
  const letters = closedUp(text);
  const longestTrailer = endsLikeName(text) ? 0 : LONGEST_TRAILER;
  const best = maxBy(
    ENDINGS.flatMap((ending) => fitsOf(ending, letters, longestTrailer)),
    ({ ending, cost, trailer }) => ending.length - cost / LOOK_ALIKE_COST - TRAILER_COST * trailer.length,
  );
  if (!best) return longestTrailer ? guessKind(text) : { name: text, cost: 0 };
  if (PARTICLE.test(best.trailer)) return { name: text, cost: 0 };

  const { ending, start, cost, trailer } = best;
  const upTo = (count: number) => new RegExp(`^(?:\\S\\s*){${count}}`).exec(text)?.[0] ?? '';
  const name = cost === 0 ? upTo(start + ending.length).trim() : upTo(start) + ending;
  // What a seal hides after a specialty is nearly always 의원.
  return trailer && SPECIALTIES.includes(ending) ? { name: name + CLINIC, cost: cost + 1 } : { name, cost };
}

function fitsOf(ending: string, letters: string, longestTrailer: number) {
  const last = letters.length - ending.length;
  const starts = Array.from({ length: Math.min(last, longestTrailer) + 1 }, (_, back) => last - back);
  return starts.flatMap((start) => {
    const found = alignWord(ending, letters, start, MENDING_BUDGET[ending.length] ?? LONG_ENDING_BUDGET);
    const isWhole = found?.end === start + ending.length;
    return isWhole ? [{ ending, start, cost: found.cost, trailer: letters.slice(found.end) }] : [];
  });
}

/** Where one syllable of the kind is beyond mending, the other still tells which it is. */
function guessKind(text: string): Mended {
  const name = HALF_KINDS.reduce((guess, [half, kind]) => guess.replace(half, kind), text);
  return { name, cost: Number(name !== text) };
}
