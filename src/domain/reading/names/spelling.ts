import { alignWord, LETTER_COST, LOOK_ALIKE_COST, misreadCost, syllablesOf } from '../text/hangul';
import { COMMON_WORDS, KINDS, SPECIALTIES, USUAL_SYLLABLES } from './words';

const KNOWN_WORDS = [...KINDS, ...SPECIALTIES, ...COMMON_WORDS];
/** In syllables. */
const PERSON_NAME_LENGTH = 3;
/** A rare syllable, or a digit or a small letter by itself. */
const ODDITY = new RegExp(`(?![${USUAL_SYLLABLES}])[가-힣]|(?<!\\w)[\\da-z](?!\\w)`);

/** Common words with a syllable that the browser's recognizer does not know, by what it reads instead. */
const UNREADABLE = [
  [/(?<=메디|위드)[밤팔팡]|팝(?=.*약국)/, '팜'], // pharm
  [/기[쁜쁠뽐뿜]/, '기쁨'], // joy
  [/[셋섯삿]별/, '샛별'], // morning star
  [/[살샤]롬/, '샬롬'], // shalom
] as const;

export function withUnreadableSyllables(name: string): string {
  return UNREADABLE.reduce(
    (guess, [asRead, word]) => guess.replace(asRead, word),
    restoreEutteumPrefix(name),
  );
}

/**
 * A name that starts with 으 starts with 으뜸 (eutteum, "the best"). The next syllable is replaced if it shares a
 * letter with 뜸. Otherwise the recognizer omitted 뜸, and it is inserted.
 */
function restoreEutteumPrefix(name: string): string {
  return name.replace(/^으 ?(.)/, (_, nextSyllable: string) => {
    const isMisread = misreadCost('뜸'.charCodeAt(0), nextSyllable.charCodeAt(0)) < 1;
    return isMisread ? '으뜸' : `으뜸${nextSyllable}`;
  });
}

/**
 * The name with a space for each syllable that is borne out: by a common word, or by the text around it,
 * since clinics are named after their street or their owner.
 */
export function unconfirmedPart(name: string, textAround: string): string {
  const pairs = name.split('').map((_, at) => name.slice(at, at + 2));
  const repeated = pairs.filter((pair) => syllablesOf(pair).length === 2 && textAround.includes(pair));
  const rest = name.split('');
  for (const word of [...KNOWN_WORDS, ...repeated]) {
    const start = name.indexOf(word);
    if (start >= 0) rest.fill(' ', start, start + word.length);
  }
  return rest.join('');
}

export function looksMisread(unconfirmed: string): boolean {
  return ODDITY.test(unconfirmed);
}

/** The name with a common word for unconfirmed syllables that are nearly that word. It is a guess. */
export function withCommonWords(name: string, unconfirmed: string): string {
  let guess = name;
  for (let at = 0; at < name.length; at++) {
    const word = COMMON_WORDS.find((each) => isNearly(each, unconfirmed.slice(at, at + each.length)));
    if (!word) continue;
    guess = guess.slice(0, at) + word + guess.slice(at + word.length);
    at += word.length - 1;
  }
  return guess;
}

/** Clinics often start with their owner's name. Corrects one wrong letter there from a name in `nearbyTexts`. */
export function correctOwnerPrefix(name: string, nearbyTexts: readonly string[]): string {
  const ownerName = nearbyTexts
    .map(syllablesOf)
    .filter((text) => text.length === PERSON_NAME_LENGTH)
    .find((text) => alignWord(text, name, 0, LETTER_COST) !== null);
  return ownerName ? ownerName + name.slice(PERSON_NAME_LENGTH) : name;
}

/** Two syllables are as likely a name of their own, unless just a stroke tells them from the word. */
function isNearly(word: string, read: string): boolean {
  if (read.includes(' ')) return false;
  const budget = word.length > 2 ? LETTER_COST * (word.length - 1) : LOOK_ALIKE_COST;
  return alignWord(word, read, 0, budget)?.end === word.length;
}
