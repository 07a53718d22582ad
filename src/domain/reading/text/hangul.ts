/** A Hangul syllable is one character built of an initial consonant, a vowel and perhaps a final consonant. */
const FIRST_SYLLABLE = 0xac00;
const LAST_SYLLABLE = 0xd7a3;
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
const FINALS = ' ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';

/** Letters that differ by one short stroke. */
const LOOK_ALIKES = new Set(
  [
    'ㅇㅁ ㅁㅂ ㅇㅎ ㅎㅊ ㅈㅊ ㅅㅈ ㄴㄷ ㄷㅌ ㄹㅌ ㄱㅋ ㅁㅍ ㅂㅍ',
    'ㅓㅕ ㅓㅣ ㅕㅣ ㅏㅑ ㅏㅣ ㅗㅛ ㅗㅡ ㅜㅠ ㅜㅡ ㅐㅔ ㅔㅖ ㅚㅢ ㅚㅘ ㅟㅢ ㅟㅝ',
  ].flatMap((pairs) => pairs.split(' ')),
);

/** What one wrong letter costs. A lost, added or wholly different syllable costs 1. */
export const LOOK_ALIKE_COST = 0.25;
export const LETTER_COST = 0.4;

export function isSyllable(code: number): boolean {
  return code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE;
}

export function syllablesOf(text: string): string {
  return text.replace(/[^가-힣]+/g, '');
}

function letterCost(letters: string, a: number, b: number): number {
  const printed = letters.charAt(Math.floor(a) % letters.length);
  const read = letters.charAt(Math.floor(b) % letters.length);
  if (printed === read) return 0;
  return LOOK_ALIKES.has(printed + read) || LOOK_ALIKES.has(read + printed) ? LOOK_ALIKE_COST : LETTER_COST;
}

/** Recognizers mostly get just one letter of a syllable wrong, as in 충 for 총. */
export function misreadCost(printed: number, read: number): number {
  if (!isSyllable(read)) return 1;
  const a = printed - FIRST_SYLLABLE;
  const b = read - FIRST_SYLLABLE;
  const perVowel = FINALS.length;
  const perInitial = perVowel * VOWELS.length;
  const cost =
    letterCost(INITIALS, a / perInitial, b / perInitial) +
    letterCost(VOWELS, a / perVowel, b / perVowel) +
    letterCost(FINALS, a, b);
  return Math.min(cost, 1);
}

export interface Alignment {
  /** 0 for the very word. A lost, added or quite different syllable costs 1. */
  cost: number;
  end: number;
}

/** The cheapest way to read `word` in `syllables` from `start` on, or null where none is within the budget. */
export function alignWord(word: string, syllables: string, start: number, budget: number): Alignment | null {
  let best: Alignment | null = null;
  const extend = (inWord: number, end: number, cost: number): void => {
    if (cost > budget || (best && cost >= best.cost)) return;
    if (inWord === word.length) {
      best = { cost, end };
      return;
    }
    if (end < syllables.length) {
      if (word[inWord] === syllables[end]) return extend(inWord + 1, end + 1, cost);
      extend(inWord + 1, end + 1, cost + misreadCost(word.charCodeAt(inWord), syllables.charCodeAt(end)));
      if (inWord > 0) extend(inWord, end + 1, cost + 1);
    }
    extend(inWord + 1, end, cost + 1);
  };
  extend(0, start, 0);
  return best;
}
