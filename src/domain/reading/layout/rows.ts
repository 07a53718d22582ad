import { maxBy, sortBy } from '../../collections';
import type { Found, Spot } from './spot';

/** One printed line, put together again however the recognizer cut it. */
export interface Row {
  /** Neighbouring boxes are joined by a space, and by a tab where they are far apart. */
  text: string;
  /** The place of each character of the text. */
  glyphs: Spot[];
}

/** In heights of the text. */
const SAME_LINE = 0.5;
const CELL_GAP = 1.2;
const NARROW_GLYPH = 0.55;
const FIRST_WIDE_CODE = 0x1100;

export function rowsOf(boxes: readonly Found<string>[], lineHeight: number): Row[] {
  const chains: Found<string>[][] = [];
  const endsByBand = new Map<number, Map<Found<string>, Found<string>[]>>();
  const endsNear = (y: number) => {
    const band = Math.round(y / lineHeight);
    const ends = endsByBand.get(band) ?? new Map<Found<string>, Found<string>[]>();
    endsByBand.set(band, ends);
    return ends;
  };
  for (const box of sortBy(
    boxes,
    (each) => each.left,
    (each) => each.y,
  )) {
    const level = [-1, 0, 1]
      .flatMap((step) => [...endsNear(box.y + step * lineHeight).keys()])
      .filter((end) => Math.abs(end.y - box.y) < SAME_LINE * Math.min(end.height, box.height));
    const previous = maxBy(level, (end) => end.right - 4 * Math.abs(end.y - box.y));
    const chain = (previous && endsNear(previous.y).get(previous)) ?? [];
    if (previous) endsNear(previous.y).delete(previous);
    else chains.push(chain);
    chain.push(box);
    endsNear(box.y).set(box, chain);
  }
  return sortBy(chains, (chain) => chain[0]?.y ?? 0).map(joinBoxes);
}

function joinBoxes(chain: readonly Found<string>[]): Row {
  const row: Row = { text: '', glyphs: [] };
  let previous: Spot | undefined;
  for (const box of chain) {
    if (previous) {
      row.text += box.left - previous.right > CELL_GAP * box.height ? '\t' : ' ';
      row.glyphs.push({ left: previous.right, right: box.left, y: box.y, height: box.height });
    }
    row.text += box.value;
    row.glyphs.push(...glyphsOf(box));
    previous = box;
  }
  return row;
}

function glyphsOf({ value, left, right, y, height }: Found<string>): Spot[] {
  const widths = value.split('').map((char) => (char.charCodeAt(0) < FIRST_WIDE_CODE ? NARROW_GLYPH : 1));
  const unit = (right - left) / widths.reduce((sum, width) => sum + width, 0);
  let x = left;
  return widths.map((width) => ({ left: x, right: (x += width * unit), y, height }));
}

/** The place of the row's characters from `start` up to `end`. */
export function spotIn(row: Row, start: number, end: number): Spot {
  const first = row.glyphs[start];
  const last = row.glyphs[end - 1];
  if (!first || !last) throw new RangeError('The characters are not in the row.');
  return {
    left: first.left,
    right: last.right,
    y: (first.y + last.y) / 2,
    height: (first.height + last.height) / 2,
  };
}

/** Every match of a global pattern that `parse` accepts. */
export function findInRows<Value>(
  rows: readonly Row[],
  pattern: RegExp,
  parse: (match: RegExpExecArray) => Value | null,
): Found<Value>[] {
  const found: Found<Value>[] = [];
  for (const row of rows) {
    for (let match = pattern.exec(row.text); match; match = pattern.exec(row.text)) {
      const value = parse(match);
      if (value !== null) found.push({ value, ...spotIn(row, match.index, match.index + match[0].length) });
    }
  }
  return found;
}

/** Text that has no place on a page, as a row. */
export function rowOfText(text: string): Row {
  return joinBoxes([{ value: text, left: 0, right: text.length, y: 0, height: 1 }]);
}
