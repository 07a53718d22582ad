/** A Hangul syllable is one character built of an initial consonant, a vowel and perhaps a final consonant. */
const FIRST_SYLLABLE = 0xac00;
const LAST_SYLLABLE = 0xd7a3;
const FINALS = 28;
const VOWELS = 21;

/** What it costs to take one syllable for another that differs in 0, 1, 2 or all 3 of its letters. */
const COST_BY_DIFFERENCES = [0, 0.4, 0.8, 1];

export function isSyllable(code: number): boolean {
  return code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE;
}

export function syllablesOf(text: string): string {
  return text.replace(/[^가-힣]+/g, '');
}

/** Recognizers mostly get one letter of a syllable wrong (총 as 충), so that costs least. */
function misreadCost(printed: number, read: number): number {
  const a = printed - FIRST_SYLLABLE;
  const b = read - FIRST_SYLLABLE;
  const openA = Math.floor(a / FINALS);
  const openB = Math.floor(b / FINALS);
  const differences =
    Number(a % FINALS !== b % FINALS) +
    Number(openA % VOWELS !== openB % VOWELS) +
    Number(Math.floor(openA / VOWELS) !== Math.floor(openB / VOWELS));
  return COST_BY_DIFFERENCES[differences] ?? 1;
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
