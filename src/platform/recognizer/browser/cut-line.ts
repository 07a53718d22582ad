import { clamp } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

import { pointOf, type LineBox } from './find-lines';
import type { ColourImage } from './models';

/** Red light loses a red seal, and blue light a blue stamp. Green shows every ink. */
export const LIGHTS = { red: 0, green: 1, blue: 2 };
export type Light = keyof typeof LIGHTS;

const STRIP_HEIGHT = 64;
/** The detector's boxes can clip a stroke, and a ruling is known by running on past the text. */
const MARGIN = 0.12;

/** A line and its margin, level and at a fixed height, as it looks in one light. */
export function cutLine(photo: ColourImage, box: LineBox, light: Light): GreyImage {
  const margins = 2 * MARGIN * box.height;
  const step = (box.height + margins) / STRIP_HEIGHT;
  const width = Math.ceil((box.width + margins) / step);
  const pixels = new Uint8Array(width * STRIP_HEIGHT);
  const [dx, dy] = [step * Math.cos(box.angle), step * Math.sin(box.angle)];
  for (let row = 0; row < STRIP_HEIGHT; row++) {
    const start = pointOf(box, ((1 - width) / 2) * step, (row + (1 - STRIP_HEIGHT) / 2) * step);
    for (let column = 0; column < width; column++) {
      const level = sample(photo, LIGHTS[light], start.x + column * dx - 0.5, start.y + column * dy - 0.5);
      pixels[row * width + column] = clamp(level, 0, 255);
    }
  }
  return { pixels, width, height: STRIP_HEIGHT };
}

/** Bicubic, because small print is enlarged several times and its strokes must stay apart. */
function sample({ data, width, height }: ColourImage, channel: number, x: number, y: number): number {
  const left = clamp(Math.floor(x), 1, width - 3);
  const top = clamp(Math.floor(y), 1, height - 3);
  const across = clamp(x - left, 0, 1);
  const at = (top * width + left) * 4 + channel;
  return cubic(
    sampleRow(data, at - width * 4, across),
    sampleRow(data, at, across),
    sampleRow(data, at + width * 4, across),
    sampleRow(data, at + width * 8, across),
    clamp(y - top, 0, 1),
  );
}

function sampleRow(data: Uint8ClampedArray, at: number, t: number): number {
  return cubic(data[at - 4] ?? 0, data[at] ?? 0, data[at + 4] ?? 0, data[at + 8] ?? 0, t);
}

/** The Catmull-Rom spline, at `t` of the way from `b` to `c`. */
function cubic(a: number, b: number, c: number, d: number, t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}
