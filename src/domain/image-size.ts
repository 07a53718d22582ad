import { clamp, type Size } from './geometry';

/** Length over width. */
const LONGEST_SHEET = 2;
const MAX_SHEETS = 3;
/** The largest texture that current phones can draw. */
const MAX_SIDE = 16_384;

/** The scale that leaves a sheet so many pixels. A long strip or screenshot counts as several sheets. */
export function scaleToFit({ width, height }: Size, pixels: number): number {
  const sheets = clamp(Math.max(width / height, height / width) / LONGEST_SHEET, 1, MAX_SHEETS);
  return Math.sqrt((sheets * pixels) / (width * height));
}

export function shrinkToFit({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, scaleToFit({ width, height }, maxPixels), MAX_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}
