import { clamp } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

import { percentile } from './levels';

/** Less colour than this is a camera's noise. */
const MIN_TINT = 7;

/** How far each pixel's colour is from the paper's, or null where a strip has no coloured ink. */
export function tintOf(redness: GreyImage, blueness: GreyImage): Uint8Array | null {
  const [paperRed, paperBlue] = [percentile(redness.pixels, 0.5), percentile(blueness.pixels, 0.5)];
  const tint = redness.pixels.map((red, at) =>
    Math.sqrt((red - paperRed) ** 2 + ((blueness.pixels[at] ?? 0) - paperBlue) ** 2),
  );
  return percentile(tint, 0.98) < MIN_TINT ? null : tint;
}

/**
 * Takes a seal, a stamp or a pen out of a strip's ink, and leaves the black print under it. A JPEG blurs colour
 * more than brightness, so a `strength` of 1 leaves traces of thin strokes, and a greater one eats into the print.
 */
export function wipeStamp({ pixels }: GreyImage, tint: Uint8Array, strength: number): void {
  const half = percentile(tint, 0.98) / 2;
  const inStamp = (levels: Uint8Array): number =>
    percentile(
      levels.filter((_, at) => (tint[at] ?? 0) > half),
      0.5,
    );
  const inkPerTint = (strength * inStamp(pixels)) / inStamp(tint);
  for (let at = 0; at < pixels.length; at++) {
    const stamp = inkPerTint * (tint[at] ?? 0);
    // The stamp also dims the print that shows through it.
    const showing = Math.max(0.5, 1 - stamp / 255);
    pixels[at] = clamp(((pixels[at] ?? 0) - stamp) / showing, 0, 255);
  }
}
