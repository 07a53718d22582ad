import { clamp } from '@/domain/geometry';

import type { Ink } from './ink';
import type { Span } from './set-line';

const DIRECTIONS = 8;
const ROWS = 10;
const COLUMNS = 8;
const PER_COLUMN = ROWS * DIRECTIONS;
/** In pixels of the strip. A stroke's edge lies a little outside its ink. */
const FRINGE = 3;

export const SHAPE_SIZE = COLUMNS * PER_COLUMN;

/** Gives the shape of any span of a line: how much edge faces each of eight ways, in each cell of a grid. */
export function shapesIn(ink: Ink): (span: Span) => Float32Array {
  const edges = edgesByColumn(ink);
  return ({ start, end }) => {
    const shape = new Float32Array(SHAPE_SIZE);
    for (let x = Math.max(0, start - FRINGE); x < Math.min(ink.width, end + FRINGE); x++) {
      const [cell, share] = cellOf(x, { start, end }, COLUMNS);
      for (let index = 0; index < PER_COLUMN; index++) {
        spread(shape, cell * PER_COLUMN + index, PER_COLUMN, share, edges[x * PER_COLUMN + index] ?? 0);
      }
    }
    // The root lets a short stroke count beside a long one.
    const mean = shape.reduce((sum, value) => sum + value, 1) / SHAPE_SIZE;
    return shape.map((value) => Math.sqrt(value / mean) - 0.8);
  };
}

function edgesByColumn({ pixels, width, height, top, bottom }: Ink): Float32Array {
  const edges = new Float32Array(width * PER_COLUMN);
  for (let y = Math.max(1, top - FRINGE); y < Math.min(height - 1, bottom + FRINGE); y++) {
    const [row, share] = cellOf(y, { start: top, end: bottom }, ROWS);
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const across = (pixels[at + 1] ?? 0) - (pixels[at - 1] ?? 0);
      const down = (pixels[at + width] ?? 0) - (pixels[at - width] ?? 0);
      // A slope is the sum of a straight part and a diagonal one.
      const lead = Math.abs(across) - Math.abs(down);
      const straight = lead > 0 ? Number(across > 0) : 2 + Number(down > 0);
      const diagonal = 4 + Number(across > 0) + 2 * Number(down > 0);
      const cell = x * PER_COLUMN + row * DIRECTIONS;
      spread(edges, cell + straight, DIRECTIONS, share, Math.abs(lead));
      spread(
        edges,
        cell + diagonal,
        DIRECTIONS,
        share,
        Math.SQRT2 * Math.min(Math.abs(across), Math.abs(down)),
      );
    }
  }
  return edges;
}

/** The cell whose middle lies just before a pixel, and how far the pixel is towards the next. */
function cellOf(pixel: number, { start, end }: Span, cells: number): [cell: number, share: number] {
  const place = clamp(
    (cells * (pixel + 0.5 - start + FRINGE)) / (end - start + 2 * FRINGE) - 0.5,
    0,
    cells - 1,
  );
  const cell = Math.min(Math.floor(place), cells - 2);
  return [cell, place - cell];
}

function spread(sums: Float32Array, at: number, next: number, share: number, value: number): void {
  sums[at] = (sums[at] ?? 0) + value * (1 - share);
  sums[at + next] = (sums[at + next] ?? 0) + value * share;
}
