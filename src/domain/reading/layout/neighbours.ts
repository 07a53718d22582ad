import { gapBetween, isRightOf, linesApart, linesBelow, type Spot } from './spot';

/** In heights of the text. Values printed over a ready-made form drift by more than a line. */
const BESIDE = { lines: 1.3, gap: 18 };
const BELOW = { lines: 3, gap: 3 };
/** A gap of this many heights counts as much as being one line off. */
const GAP_PER_LINE = 8;

/** How far a value is from a label on its left, or Infinity where it cannot be that label's. */
export function distanceBeside(label: Spot, value: Spot): number {
  const lines = linesApart(label, value);
  if (lines > BESIDE.lines || !isRightOf(label, value)) return Infinity;
  const gap = gapBetween(label, value);
  return gap > BESIDE.gap ? Infinity : lines + gap / GAP_PER_LINE;
}

/** The same for a label above the value, as in a table's head. */
export function distanceBelow(label: Spot, value: Spot): number {
  const lines = linesBelow(label, value);
  if (lines < 0.5 || lines > BELOW.lines) return Infinity;
  const gap = gapBetween(label, value);
  return gap > BELOW.gap ? Infinity : lines + gap / GAP_PER_LINE;
}

/** The item at the least distance, unless all are infinitely far. */
export function nearest<Item>(items: readonly Item[], distanceOf: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let least = Infinity;
  items.forEach((item) => {
    const distance = distanceOf(item);
    if (distance >= least) return;
    best = item;
    least = distance;
  });
  return best;
}

export function nearestBeside<Item extends Spot>(label: Spot, items: readonly Item[]): Item | undefined {
  return nearest(items, (item) => distanceBeside(label, item));
}

export function nearestBelow<Item extends Spot>(label: Spot, items: readonly Item[]): Item | undefined {
  return nearest(items, (item) => distanceBelow(label, item));
}
