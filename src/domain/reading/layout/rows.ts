import { maxBy, sortBy } from '../../collections';
import { cleanText } from '../text/clean';
import type { Found, Spot } from './spot';
import type { Strip } from './tilt';

export interface LevelBox extends Spot {
  strip: Strip;
}

/** One printed line, put together again however the recognizer cut it. */
export interface Row {
  /** Neighbouring boxes are joined by a space, or by a tab where they are as far apart as two cells. */
  text: string;
  pieces: Piece[];
}

/** Something read from a row's characters, from `start` up to `end`. */
export interface Printed<Value> extends Found<Value> {
  row: Row;
  start: number;
  end: number;
  /** The recognizer itself was unsure of it. Not every recognizer says. */
  isDoubtful: boolean;
}

interface Piece extends Spot {
  text: string;
  /** Where its text starts in the row's. */
  start: number;
  isDoubtful: boolean;
}

const SURE_CONFIDENCE = 0.8;
/** In heights of the text. */
const SAME_LINE = 0.45;
const CELL_GAP = 1.2;
const LETTER_SPACING = 3;
/** A step up or down counts this many times as much as a gap, in choosing which line a box carries on. */
const STEP_COST = 8;
/** Digits, Latin letters and spaces, against a Hangul syllable. */
const NARROW_WIDTH = 0.55;
const FIRST_WIDE_CODE = 0x1100;

/** Sweeps the page from the left, adding each box to the line whose end is level with it and nearest. */
export function chainBoxes(boxes: readonly LevelBox[], textHeight: number): LevelBox[][] {
  type End = { box: LevelBox; line: LevelBox[] };
  const lines: LevelBox[][] = [];
  const ends = new Map<number, End[]>();
  const bandOf = (box: Spot) => Math.round(box.y / textHeight);
  const endsIn = (band: number) => ends.get(band) ?? [];

  for (const box of sortBy(
    boxes,
    (each) => each.left,
    (each) => each.y,
  )) {
    const band = bandOf(box);
    const end = maxBy(
      endsIn(band)
        .concat(endsIn(band - 1), endsIn(band + 1))
        .filter((each) => carriesOn(each.box, box)),
      (each) => each.box.right - STEP_COST * Math.abs(each.box.y - box.y),
    );
    const line = end?.line ?? [];
    if (end)
      ends.set(
        bandOf(end.box),
        endsIn(bandOf(end.box)).filter((each) => each !== end),
      );
    else lines.push(line);
    line.push(box);
    ends.set(band, endsIn(band).concat({ box, line }));
  }
  return sortBy(lines, (line) => line[0]?.y ?? 0);
}

function carriesOn(end: Spot, box: Spot): boolean {
  return Math.abs(end.y - box.y) < (SAME_LINE * (end.height + box.height)) / 2;
}

export function toRow(line: readonly LevelBox[]): Row {
  const row: Row = { text: '', pieces: [] };
  let previous: Piece | undefined;
  for (const { strip, left, right, y, height } of line) {
    const { text, confidence = 1 } = strip.source;
    const piece = {
      text: cleanText(text),
      start: 0,
      isDoubtful: confidence < SURE_CONFIDENCE,
      left,
      right,
      y,
      height,
    };
    if (previous) row.text += isSameCell(previous, piece) ? ' ' : '\t';
    piece.start = row.text.length;
    row.text += piece.text;
    row.pieces.push((previous = piece));
  }
  return row;
}

function isSameCell(a: Piece, b: Piece): boolean {
  const gap = (b.left - a.right) / Math.max(a.height, b.height);
  return gap < CELL_GAP || (gap < LETTER_SPACING && /^[가-힣]{2}$/.test(a.text + b.text));
}

/** Text that has no place on a page, as a row. */
export function rowOfText(raw: string): Row {
  const text = cleanText(raw);
  return {
    text,
    pieces: [{ text, start: 0, isDoubtful: false, left: 0, right: text.length, y: 0, height: 1 }],
  };
}

export function printedIn<Value>(row: Row, start: number, end: number, value: Value): Printed<Value> {
  const first = pieceAt(row, start);
  const last = pieceAt(row, end - 1);
  return {
    value,
    row,
    start,
    end,
    isDoubtful:
      first.isDoubtful ||
      (first !== last &&
        row.pieces.some((piece) => piece.isDoubtful && piece.start > start && piece.start < end)),
    left: edgeIn(first, start),
    right: edgeIn(last, end),
    y: (first.y + last.y) / 2,
    height: (first.height + last.height) / 2,
  };
}

function pieceAt({ pieces }: Row, index: number): Piece {
  let [low, high] = [0, pieces.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((pieces[middle]?.start ?? 0) <= index) low = middle;
    else high = middle - 1;
  }
  const piece = pieces[low];
  if (!piece) throw new RangeError('A row has at least one piece.');
  return piece;
}

/** Recognizers give no place for a character, so it is estimated from the widths of those before it. */
function edgeIn({ text, start, left, right }: Piece, index: number): number {
  let before = 0;
  let whole = 0;
  for (let at = 0; at < text.length; at++) {
    whole += text.charCodeAt(at) < FIRST_WIDE_CODE ? NARROW_WIDTH : 1;
    if (at < index - start) before = whole;
  }
  return left + ((right - left) * before) / whole;
}

/** Every match of a global pattern that `parse` accepts. */
export function findInRows<Value>(
  rows: readonly Row[],
  pattern: RegExp,
  parse: (match: RegExpExecArray) => Value | null,
): Printed<Value>[] {
  const found: Printed<Value>[] = [];
  for (const row of rows) {
    for (let match = pattern.exec(row.text); match; match = pattern.exec(row.text)) {
      const value = parse(match);
      if (value !== null) found.push(printedIn(row, match.index, pattern.lastIndex, value));
    }
  }
  return sortBy(found, (each) => each.y);
}
