import { groupBy, sortBy } from '../../collections';
import { printedIn, type Printed, type Row } from '../layout/rows';
import { alignWord, isSyllable } from './hangul';

/** One of a vocabulary's words, where a row prints it. */
export interface Word<Key> extends Printed<Key> {
  /** As the vocabulary has it, not as it was read. */
  spelling: string;
  isExact: boolean;
}

interface Entry<Key> {
  key: Key;
  spelling: string;
  budget: number;
}

/** Each syllable, with every place where a word has it. */
export type Vocabulary<Key> = Map<string, { entry: Entry<Key>; offset: number }[]>;

/** A stretch of a row with only its syllables kept, and where each of them stands in the row's text. */
interface Phrase {
  syllables: string;
  indexes: number[];
}

interface Match<Key> {
  entry: Entry<Key>;
  cost: number;
  from: number;
  to: number;
}

/** How much misreading a word of 0, 1, 2… syllables may have and still be itself. */
const BUDGET_BY_LENGTH = [0, 0, 0.45, 0.45, 1.05, 1.45, 1.85];
const LONG_WORD_BUDGET = 2.05;
/** A near miss is less likely to be the word where it starts or ends inside another. */
const INSIDE_WORD_COST = 0.3;
/** No word runs on over a number, or from one cell of several syllables into another. */
const PHRASE = /[가-힣](?:(?!\d[\d,.]{2}|(?<=[가-힣]{2})\t[가-힣]{2}).)*/g;

/** Each key has its spellings, separated by spaces. */
export function vocabularyOf<Key extends string>(words: Record<Key, string>): Vocabulary<Key> {
  const places = (Object.keys(words) as Key[]).flatMap((key) =>
    words[key].split(/\s+/).flatMap((spelling) => {
      const entry = { key, spelling, budget: BUDGET_BY_LENGTH[spelling.length] ?? LONG_WORD_BUDGET };
      return spelling.split('').map((_, offset) => ({ entry, offset }));
    }),
  );
  return groupBy(places, ({ entry, offset }) => entry.spelling.charAt(offset));
}

/**
 * Finds the words in a row, whatever their spacing and despite a misread syllable. Where two words fit the
 * same syllables the better fit takes them, so a look-alike in the vocabulary protects its neighbour.
 */
export function findWords<Key>(row: Row, vocabulary: Vocabulary<Key>): Word<Key>[] {
  return phrasesOf(row.text).flatMap((phrase) =>
    bestFits(matchesIn(phrase, vocabulary)).map(({ entry, cost, from, to }) => {
      const start = phrase.indexes[from] ?? 0;
      const end = (phrase.indexes[to - 1] ?? 0) + 1;
      return { ...printedIn(row, start, end, entry.key), spelling: entry.spelling, isExact: cost === 0 };
    }),
  );
}

function phrasesOf(text: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (let match = PHRASE.exec(text); match; match = PHRASE.exec(text)) {
    const phrase: Phrase = { syllables: '', indexes: [] };
    for (let index = match.index; index < PHRASE.lastIndex; index++) {
      if (!isSyllable(text.charCodeAt(index))) continue;
      phrase.syllables += text[index];
      phrase.indexes.push(index);
    }
    phrases.push(phrase);
  }
  return phrases;
}

function matchesIn<Key>({ syllables, indexes }: Phrase, vocabulary: Vocabulary<Key>): Match<Key>[] {
  const joinCost = (at: number) => (indexes[at] === (indexes[at - 1] ?? NaN) + 1 ? INSIDE_WORD_COST : 0);
  const matches: Match<Key>[] = [];
  for (let at = 0; at < syllables.length; at++) {
    vocabulary.get(syllables.charAt(at))?.forEach(({ entry, offset }) => {
      if (!isWorthAligning(entry.spelling, offset, syllables, at)) return;
      const from = Math.max(0, at - offset);
      const found = alignWord(entry.spelling, syllables, from, entry.budget);
      if (!found) return;
      const cost = found.cost && found.cost + joinCost(from) + joinCost(found.end);
      if (cost <= entry.budget) matches.push({ entry, cost, from, to: found.end });
    });
  }
  return matches;
}

/** Aligning is the costly step: take it once for each run of right syllables, and only with a second one near. */
function isWorthAligning(word: string, offset: number, syllables: string, at: number): boolean {
  if (offset > 0 && word[offset - 1] === syllables[at - 1]) return false;
  for (let step = 1; offset + step < word.length; step++) {
    if (word[offset + step] === syllables[at + step]) return true;
  }
  return word.length <= 2;
}

function bestFits<Key>(matches: readonly Match<Key>[]): Match<Key>[] {
  const taken: boolean[] = [];
  const kept = sortBy(matches, ({ entry, cost }) => 2 * cost - entry.spelling.length).filter(
    ({ from, to }) => {
      if (taken.slice(from, to).includes(true)) return false;
      for (let at = from; at < to; at++) taken[at] = true;
      return true;
    },
  );
  return sortBy(kept, (match) => match.from);
}
