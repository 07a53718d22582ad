import type { GreyImage } from './recognition';

/** The hash is the mean brightness of each square of a grid this many squares wide and high, in hex. */
const GRID = 24;
/** How far, of 255, encoding or resizing an image moves the brightness of a square. */
const TOLERANCE = 6;

/** The mean over one of the grid's bands. A pixel on its edge counts by its share. */
function bandMean(band: number, pixels: number, sumOf: (from: number, to: number) => number): number {
  const from = (band * pixels) / GRID;
  const to = ((band + 1) * pixels) / GRID;
  const first = Math.floor(from);
  const end = Math.ceil(to);
  const outside = (from - first) * sumOf(first, first + 1) + (end - to) * sumOf(end - 1, end);
  return (sumOf(first, end) - outside) / (to - from);
}

function squareMean({ pixels, width, height }: GreyImage, column: number, row: number): number {
  return bandMean(row, height, (top, bottom) =>
    bandMean(column, width, (left, right) => {
      let sum = 0;
      for (let line = top * width; line < bottom * width; line += width) {
        for (let at = line + left; at < line + right; at++) sum += pixels[at] ?? 0;
      }
      return sum;
    }),
  );
}

/** Far too coarse to hold a character, so it can be taken from an unmasked image and stored. */
export function imageHash(grey: GreyImage): string {
  return Array.from({ length: GRID * GRID }, (_, square) =>
    Math.round(squareMean(grey, square % GRID, Math.floor(square / GRID)))
      .toString(16)
      .padStart(2, '0'),
  ).join('');
}

/**
 * Whether two hashes are of one picture, perhaps encoded anew or resized. Two photos never match, but two
 * clean scans of one form that differ only in a few digits can. So a match makes a duplicate only where the
 * dates, amounts and receipt numbers that were read don't disagree.
 */
export function isSameImage(a: string, b: string): boolean {
  if (a.length !== b.length) return false;
  const square = (hash: string, at: number) => parseInt(hash.slice(at, at + 2), 16);
  for (let at = 0; at < a.length; at += 2) {
    if (!(Math.abs(square(a, at) - square(b, at)) <= TOLERANCE)) return false;
  }
  return true;
}
