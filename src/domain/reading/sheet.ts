import { groupBy, sortBy } from '../collections';
import type { IsoDate } from '../dates';
import type { Rect } from '../geometry';
import type { RecognizedPage } from '../recognition';
import { LABELS, type LabelName } from './labels';
import { toRow, type Printed, type Row } from './layout/rows';
import type { Spot } from './layout/spot';
import { straighten } from './layout/straighten';
import { findAmounts, type Amount } from './text/amounts';
import { cellsOf, type Cell } from './text/cells';
import { findDates } from './text/dates';
import { findWords, vocabularyOf, type Word } from './text/find-words';
import { adjoins, isInSentence, standsAlone } from './text/prose';

export type Label = Word<LabelName>;
export type { Amount };

interface Content {
  labels: readonly Label[];
  amounts: readonly Amount[];
  zeros: readonly Spot[];
  dates: readonly Printed<IsoDate>[];
  cells: readonly Cell[];
}

/** A straightened page with everything on it that the fields are read from. Its lists run from the top. */
export interface Sheet extends Content {
  rows: readonly Row[];
  /** The usual height of a box, in pixels. */
  textHeight: number;
  /** How well the page was recognized, judged by its labels, whose right spelling is known. */
  quality: 'clean' | 'flawed' | 'poor';
  /** Whether the recognizer says how sure it is of each box. */
  hasConfidence: boolean;
  labelsFor: (...names: LabelName[]) => Label[];
  locate: (spot: Spot) => Rect;
}

const VOCABULARY = vocabularyOf(LABELS);

/** Two-syllable labels that are so common that a near miss is more likely one of them than another word. */
const ON_EVERY_FORM = new Set<LabelName>(['issuer', 'sum', 'paymentMethod', 'otherDate', 'room']);

/** Smaller numbers are counts, or the form's circled numbers. */
const LEAST_AMOUNT = 100;

/** No form prints one label more often. The limit keeps the work linear on a page that is no form. */
const MAX_REPEATS = 12;

/** Shares of the labels that have a misread syllable. */
const FLAWED_SHARE = 0.2;
const POOR_SHARE = 0.5;

export function sheetOf(page: RecognizedPage, today: IsoDate): Sheet {
  const { lines, textHeight, locate } = straighten(page);
  const rows = lines.map(toRow);
  const contents = rows.map(contentOf);
  const all = <Item extends Spot>(pick: (content: Content) => readonly Item[]) =>
    sortBy(contents.flatMap(pick), (item) => item.y);
  const labels = all((content) => content.labels);
  const byName = groupBy(labels, (label) => label.value);
  return {
    rows,
    labels,
    amounts: all((content) => content.amounts),
    zeros: all((content) => content.zeros),
    dates: all((content) => content.dates).filter((date) => date.value <= today),
    cells: all((content) => content.cells),
    textHeight,
    quality: qualityOf(labels),
    hasConfidence: page.boxes.some((box) => box.confidence !== undefined),
    labelsFor: (...names) => names.flatMap((name) => byName.get(name)?.slice(0, MAX_REPEATS) ?? []),
    locate,
  };
}

function contentOf(row: Row): Content {
  const words = findWords(row, VOCABULARY).filter(isWholeWord);
  const dates = findDates([row]);
  const numbers = findAmounts([row]);
  const sums = numbers.filter(
    ({ value, start }) =>
      value >= LEAST_AMOUNT && !dates.some((date) => start >= date.start && start < date.end),
  );
  const labels = words.filter((word) => !isInSentence(word) || sums.some((sum) => adjoins(word, sum)));
  return {
    labels,
    amounts: sums.filter((sum) => !isInSentence(sum) || labels.some((label) => adjoins(label, sum))),
    zeros: numbers.filter((number) => number.value === 0),
    dates,
    cells: cellsOf(row, labels),
  };
}

/** Two syllables turn up inside many longer words, and are one letter away from many others. */
function isWholeWord(word: Label): boolean {
  return word.spelling.length > 2 || (standsAlone(word) && (word.isExact || ON_EVERY_FORM.has(word.value)));
}

function qualityOf(labels: readonly Label[]): Sheet['quality'] {
  const long = labels.filter((label) => label.spelling.length > 3);
  const misread = long.filter((label) => !label.isExact).length;
  if (misread >= POOR_SHARE * long.length) return 'poor';
  return misread > FLAWED_SHARE * long.length ? 'flawed' : 'clean';
}
