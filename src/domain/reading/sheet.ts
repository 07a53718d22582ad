import { groupBy } from '../collections';
import type { IsoDate } from '../dates';
import type { Rect } from '../geometry';
import type { RecognizedPage } from '../recognition';
import { LABELS, type LabelName } from './labels';
import { toRow, type Row } from './layout/rows';
import type { Found, Spot } from './layout/spot';
import { straighten } from './layout/straighten';
import { findAmounts, type Amount } from './text/amounts';
import { cellsOf, type Cell } from './text/cells';
import { findDates } from './text/dates';
import { findWords, vocabularyOf, type Word } from './text/find-words';
import { isInSentence, standsAlone } from './text/prose';

export type Label = Word<LabelName>;
export type { Amount };

/** A straightened page with everything on it that the fields are read from. Its lists run from the top. */
export interface Sheet {
  rows: readonly Row[];
  labels: readonly Label[];
  amounts: readonly Amount[];
  dates: readonly Found<IsoDate>[];
  cells: readonly Cell[];
  /** The usual height of a box, in pixels. */
  textHeight: number;
  labelsFor: (...names: LabelName[]) => Label[];
  labelsIn: (row: Row) => readonly Label[];
  locate: (spot: Spot) => Rect;
}

const VOCABULARY = vocabularyOf(Object.entries(LABELS) as [LabelName, readonly string[]][]);

/** Two-syllable labels that are so common that a near miss is more likely one of them than another word. */
const ON_EVERY_FORM = new Set<LabelName>(['issuer', 'sum', 'paymentMethod']);

/** No form prints one label more often. The limit keeps the work linear on a page that is no form. */
const MAX_REPEATS = 12;

export function sheetOf(page: RecognizedPage, today: IsoDate): Sheet {
  const { lines, textHeight, locate } = straighten(page);
  const rows = lines.map(toRow);
  const byRow = new Map(rows.map((row) => [row, findWords(row, VOCABULARY).filter(isLabel)]));
  const labels = [...byRow.values()].flat();
  const byName = groupBy(labels, (label) => label.value);
  return {
    rows,
    labels,
    amounts: findAmounts(rows),
    dates: findDates(rows).filter((date) => date.value <= today),
    cells: [...byRow].flatMap(([row, inRow]) => cellsOf(row, inRow)),
    textHeight,
    labelsFor: (...names) => names.flatMap((name) => byName.get(name)?.slice(0, MAX_REPEATS) ?? []),
    labelsIn: (row) => byRow.get(row) ?? [],
    locate,
  };
}

/** Two syllables turn up inside many longer words, and the small print uses the form's own terms. */
function isLabel(word: Label): boolean {
  if (isInSentence(word)) return false;
  return word.spelling.length > 2 || (standsAlone(word) && (word.isExact || ON_EVERY_FORM.has(word.value)));
}
