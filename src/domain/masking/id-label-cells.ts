import type { Point } from '../geometry';
import type { BoxFrame } from './box-frame';
import { findIdLabels, type Label } from './id-labels';
import { countDigits } from './id-symbols';
import { outlineOf, textIn, type Piece, type Run } from './text-runs';

/** Where a label promises a number that was not read, with the scraps that were read there. */
export interface LabelledCell {
  outline: Point[];
  scraps: Piece[];
}

/** In heights of the label: how far its value can start from it, and how long a number is. */
const REACH_BESIDE = 12;
const REACH_BELOW = 3;
const NUMBER_LENGTH = 9;
const HALF_LABEL = 3;
const HALF_CELL = 0.75;
const MAX_STEP = 0.9;
/** The direction of a short label is known only this well, as a slope. */
const SLOPE_ERROR = 0.03;
/** Fewer digits than this under a label are another row's, such as the diagnosis code. */
const MIN_DIGITS_BELOW = 7;

/** Where a piece lies from the end of a label, in heights of the label. */
function placeFrom(label: Piece, piece: Piece): { from: number; to: number; down: number } {
  const { frame } = label;
  const locate = (along: number) => frame.fromPage(piece.frame.toPage(along));
  const [from, to] = piece.frame.stretchOf(piece);
  return {
    from: (locate(from).x - endOf(label)) / frame.height,
    to: (locate(to).x - endOf(label)) / frame.height,
    down: locate(from).y / frame.height,
  };
}

/** The earliest place at which whatever follows the label can start. */
function endOf({ frame, end }: Piece): number {
  return end === frame.text.length ? frame.length : frame.stretchOf({ start: end, end })[0];
}

function isBeside(label: Label, piece: Piece, reach: number): boolean {
  if (piece.frame === label.frame && piece.end <= label.end) return false;
  const { from, to, down } = placeFrom(label, piece);
  return to > 0 && from <= reach && Math.abs(down - label.drop) <= MAX_STEP + SLOPE_ERROR * from;
}

function isBelow(label: Piece, piece: Piece): boolean {
  const { from, to, down } = placeFrom(label, piece);
  return down > MAX_STEP && down <= REACH_BELOW && from < 0 && to > -HALF_LABEL;
}

function wordsWithDigits(frame: BoxFrame): Piece[] {
  if (countDigits(frame.text) === 0) return [];
  return [...frame.text.matchAll(/\S+/g)]
    .filter(([word]) => countDigits(word) > 0)
    .map(({ 0: word, index }) => ({ frame, start: index, end: index + word.length }));
}

function cellsOf(label: Label, words: readonly Piece[]): LabelledCell[] {
  const { frame } = label;
  const starts = words
    .filter((word) => isBeside(label, word, REACH_BESIDE))
    .map((word) => placeFrom(label, word).from);
  const length = starts.length > 0 ? Math.min(...starts) + NUMBER_LENGTH : REACH_BESIDE;
  const scraps = words.filter((word) => isBeside(label, word, length));
  const outline = [0, length].flatMap((along) =>
    [-1, 1].map((side) =>
      frame.toPage(
        endOf(label) + along * frame.height,
        (label.drop + side * (HALF_CELL + (SLOPE_ERROR * along) / 2)) * frame.height,
      ),
    ),
  );
  const beside = { outline: [...outline, ...outlineOf(scraps)], scraps };

  // With no digit beside it, the label may head a column.
  const below = scraps.length > 0 ? [] : words.filter((word) => isBelow(label, word));
  return countDigits(textIn(below)) >= MIN_DIGITS_BELOW
    ? [beside, { outline: outlineOf(below), scraps: below }]
    : [beside];
}

/** The cells of the ID labels that have none of the numbers beside or below them. */
export function findUnreadCells(runs: readonly Run[], numbers: readonly Piece[]): LabelledCell[] {
  const unanswered = findIdLabels(runs).filter(
    (label) => !numbers.some((piece) => isBeside(label, piece, Infinity) || isBelow(label, piece)),
  );
  if (unanswered.length === 0) return [];
  const words = runs.flat().flatMap(wordsWithDigits);
  return unanswered.flatMap((label) => cellsOf(label, words));
}
