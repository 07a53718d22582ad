import { clamp, toPixels, type Rect, type Size } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };
/** Length over width. */
const LONGEST_SHEET = 2;
const MAX_SHEETS = 3;
/** The largest texture that current phones can draw. */
const MAX_SIDE = 16_384;

/** A crop in whole pixels that lies inside the image and is never empty. */
export function cropInPixels(image: Size, crop: Rect = WHOLE): Rect {
  const exact = toPixels(crop, image);
  const x = clamp(Math.round(exact.x), 0, image.width - 1);
  const y = clamp(Math.round(exact.y), 0, image.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(exact.width), 1, image.width - x),
    height: clamp(Math.round(exact.height), 1, image.height - y),
  };
}

/** The scale that leaves a sheet so many pixels. A long strip or screenshot counts as several sheets. */
export function scaleToFit({ width, height }: Size, pixels: number): number {
  const sheets = clamp(Math.max(width / height, height / width) / LONGEST_SHEET, 1, MAX_SHEETS);
  return Math.sqrt((sheets * pixels) / (width * height));
}

export function shrinkToFit({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, scaleToFit({ width, height }, maxPixels), MAX_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}

export function greyOf(rgba: ArrayLike<number>, { width, height }: Size): GreyImage {
  const pixels = new Uint8Array(width * height);
  // Green is most of what the eye takes for brightness, and Hermes is slow at weighing all three.
  for (let at = 0; at < pixels.length; at++) pixels[at] = rgba[at * 4 + 1] ?? 0;
  return { pixels, width, height };
}
