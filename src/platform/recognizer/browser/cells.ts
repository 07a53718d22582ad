import type { Ink } from './ink';
import { inkedColumns, type Span } from './set-line';

/** All in text heights. With less room around it, a ruling crosses text that was printed over it. */
const MIN_CELL_GAP = 0.6;
const MIN_CELL_WIDTH = 3;
/** Ink that runs off the strip belongs to the next text if it is no wider than this, and as far from the rest. */
const SLIVER = 0.35;

/** The table cells that a line runs through, from the left. */
export function cellsOf(ink: Ink): Span[] {
  const textHeight = ink.bottom - ink.top;
  const inked = inkedColumns(ink, { start: 0, end: ink.width });
  if (inked.length === 0) return [];
  const gapsOver = (width: number): Span[] =>
    inked
      .map((end, index) => ({ start: (inked[index - 1] ?? end) + 1, end }))
      .filter(({ start, end }) => end - start > width * textHeight);

  const [first, last] = [gapsOver(SLIVER)[0], gapsOver(SLIVER).at(-1)];
  const sliver = SLIVER * textHeight;
  const left = first && inked[0] === 0 && first.start < sliver ? first.start : 0;
  const right =
    last && inked.at(-1) === ink.width - 1 && ink.width - last.end < sliver ? last.end : ink.width;

  const borders = gapsOver(MIN_CELL_GAP).flatMap(
    ({ start, end }) => ink.rulings.find((x) => start > left && end < right && x >= start && x < end) ?? [],
  );
  // Where a form has a cell for each digit, the number must stay whole.
  const isComb = borders.length > ink.width / (MIN_CELL_WIDTH * textHeight);
  const starts = [left, ...(isComb ? [] : borders)];
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? right }));
}
