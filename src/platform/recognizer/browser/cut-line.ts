import { boundsOf, clamp, type Point, type Rect } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

import { cornersOf, pointOf, type LineBox } from './line-box';
import type { ColourImage } from './models';
import type { Span } from './set-line';

/** Ways to turn a colour into one level: the weights of red, green and blue, and what is added. */
const FILTERS = {
  /** Shows every ink. With the last two, it is how a JPEG keeps a colour. */
  white: [0.299, 0.587, 0.114, 0],
  /** Fades a seal over black text, and leaves just enough of text that is red itself. */
  red: [0.9, 0.1, 0, 0],
  redness: [0.5, -0.419, -0.081, 128],
  blueness: [-0.169, -0.331, 0.5, 128],
} as const;

export type Filter = keyof typeof FILTERS;

const STRIP_HEIGHT = 64;
/** In rows. The detector's boxes can clip a stroke, and a ruling is known by running on past the text. */
const MARGIN = 6;
const RIM = 3;

/** Pixels of the photo to one of the strip. */
export const stepOf = (box: LineBox): number => box.height / (STRIP_HEIGHT - 2 * MARGIN);

/** A line and its margin, level and at a fixed height, as it looks through a filter. */
export function cutLine(photo: ColourImage, box: LineBox, filter: Filter): GreyImage {
  const step = stepOf(box);
  const width = Math.ceil(box.width / step) + 2 * MARGIN;
  const area = boundsOf(cornersOf({ ...box, width: width * step, height: STRIP_HEIGHT * step }));
  const patch = copyArea(photo, area, filter);

  const pixels = new Uint8Array(width * STRIP_HEIGHT);
  const [dx, dy] = [step * Math.cos(box.angle), step * Math.sin(box.angle)];
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    const start = pointOf(box, ((1 - width) / 2) * step, (row + (1 - STRIP_HEIGHT) / 2) * step);
    const [x, y] = [start.x - patch.x - 0.5, start.y - patch.y - 0.5];
    for (let column = 0; column < width; column++) {
      pixels[row * width + column] = clamp(sample(patch, x + column * dx, y + column * dy), 0, 255);
    }
  }
  return { pixels, width, height: STRIP_HEIGHT };
}

/** The part of a line that a span of its strip shows. */
export function boxOfSpan(box: LineBox, { start, end }: Span): LineBox {
  const along = (column: number): number =>
    clamp((column - MARGIN) * stepOf(box), 0, box.width) - box.width / 2;
  return {
    ...box,
    centre: pointOf(box, (along(start) + along(end)) / 2, 0),
    width: along(end) - along(start),
  };
}

/** An area of the photo with the rim that sampling needs. Beyond the photo its edge is repeated. */
function copyArea(photo: ColourImage, area: Rect, filter: Filter): GreyImage & Point {
  const [x, y] = [Math.floor(area.x) - RIM, Math.floor(area.y) - RIM];
  const [width, height] = [Math.ceil(area.width) + 2 * RIM, Math.ceil(area.height) + 2 * RIM];
  const { data } = photo;
  const [red, green, blue, base] = FILTERS[filter];
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowStart = clamp(y + row, 0, photo.height - 1) * photo.width;
    for (let column = 0; column < width; column++) {
      const at = (rowStart + clamp(x + column, 0, photo.width - 1)) * 4;
      pixels[row * width + column] =
        base + red * (data[at] ?? 0) + green * (data[at + 1] ?? 0) + blue * (data[at + 2] ?? 0);
    }
  }
  return { pixels, x, y, width, height };
}

/** Bicubic, because small print is enlarged several times and its strokes must stay apart. */
function sample({ pixels, width }: GreyImage, x: number, y: number): number {
  const at = Math.floor(y) * width + Math.floor(x);
  const across = x - Math.floor(x);
  return cubic(
    sampleRow(pixels, at - width, across),
    sampleRow(pixels, at, across),
    sampleRow(pixels, at + width, across),
    sampleRow(pixels, at + 2 * width, across),
    y - Math.floor(y),
  );
}

function sampleRow(pixels: Uint8Array, at: number, t: number): number {
  return cubic(pixels[at - 1] ?? 0, pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0, t);
}

/** The Catmull-Rom spline, at `t` of the way from `b` to `c`. */
function cubic(a: number, b: number, c: number, d: number, t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}
