import { clamp } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

import { INKED, type Ink } from './ink';
import { LINE_HEIGHT } from './models';

/** How ink is set for a model to read. */
export interface Setting {
  /** Of the text, in pixels. */
  height: number;
  /** Above 1 the text gets wider. */
  stretch: number;
  /** Above 0 strokes that blur has joined come apart. Below 0 broken ones join. */
  sharpness: number;
  /** The share of full ink above which all is black. */
  black: number;
}

/** A run of a strip's columns. `end` is the first beyond it. */
export interface Span {
  start: number;
  end: number;
}

const PADDING = 6;
/** Columns kept beside inked ones, for the faint edges of strokes. */
const FRINGE = 3;
/** In text heights. */
const MAX_GAP = 0.5;
const SHARPENING_REACH = 1 / 12;

export function inkedColumns({ pixels, width, top, bottom }: Ink, { start, end }: Span): number[] {
  const columns: number[] = [];
  for (let x = start; x < end; x++) {
    let y = top;
    while (y < bottom && (pixels[y * width + x] ?? 0) < INKED) y++;
    if (y < bottom) columns.push(x);
  }
  return columns;
}

/** The text of a span, black on white, with the gaps of letter-spaced words closed up. */
export function setLine(ink: Ink, span: Span, setting: Setting): GreyImage {
  const columns = closeGaps(inkedColumns(ink, span), Math.round(((ink.bottom - ink.top) * MAX_GAP) / 2));
  return develop(scale(ink, columns, setting), setting);
}

/** Keeps the columns that lie within reach of ink, and so drops the middle of each wide gap. */
function closeGaps(inked: readonly number[], reach: number): number[] {
  const kept: number[] = [];
  for (const [index, column] of inked.entries()) {
    const last = column + (index === inked.length - 1 ? FRINGE : reach);
    const first = Math.max((kept.at(-1) ?? column - FRINGE - 1) + 1, column - reach);
    for (let x = first; x <= last; x++) kept.push(x);
  }
  return kept.filter((x) => x <= (inked.at(-1) ?? 0) + FRINGE);
}

function scale(ink: Ink, columns: readonly number[], { height, stretch }: Setting): GreyImage {
  const rowStep = (ink.bottom - ink.top) / height;
  const columnStep = rowStep / stretch;
  const xs = Float32Array.from({ length: columns.length / columnStep }, (_, column) => {
    const index = column * columnStep;
    return clamp((columns[Math.floor(index)] ?? 0) + (index % 1), 0, ink.width - 2);
  });
  const between = (at: number, t: number): number =>
    (ink.pixels[at] ?? 0) * (1 - t) + (ink.pixels[at + 1] ?? 0) * t;

  const width = xs.length + 2 * PADDING;
  const pixels = new Uint8Array(width * LINE_HEIGHT);
  for (let row = 0; row < LINE_HEIGHT; row++) {
    const y = (ink.top + ink.bottom - 1) / 2 + (row - (LINE_HEIGHT - 1) / 2) * rowStep;
    if (y < Math.max(0, ink.top - FRINGE) || y >= Math.min(ink.height, ink.bottom + FRINGE) - 1) continue;
    const [above, down] = [Math.floor(y) * ink.width, y % 1];
    for (let column = 0; column < xs.length; column++) {
      const x = xs[column] ?? 0;
      const [at, across] = [above + Math.floor(x), x - Math.floor(x)];
      pixels[row * width + PADDING + column] =
        between(at, across) * (1 - down) + between(at + ink.width, across) * down;
    }
  }
  return { pixels, width, height: LINE_HEIGHT };
}

/** An unsharp mask, and then ink turned into brightness. */
function develop({ pixels: ink, width, height }: GreyImage, setting: Setting): GreyImage {
  const { sharpness, black } = setting;
  const reach = Math.round(setting.height * SHARPENING_REACH);
  const inkAt = (at: number): number => (at >= 0 && at < ink.length ? (ink[at] ?? 0) / 255 : 0);
  const pixels = new Uint8Array(ink.length);
  for (let at = 0; at < ink.length; at++) {
    const around =
      (inkAt(at - reach) + inkAt(at + reach) + inkAt(at - reach * width) + inkAt(at + reach * width)) / 4;
    const sharpened = inkAt(at) + sharpness * (inkAt(at) - around);
    pixels[at] = 255 * clamp(1 - sharpened / black, 0, 1);
  }
  return { pixels, width, height };
}
