import { clamp, toPixels, type Rect, type Size } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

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

export function greyOf(rgba: ArrayLike<number>, { width, height }: Size): GreyImage {
  const pixels = new Uint8Array(width * height);
  // Green is most of what the eye takes for brightness, and Hermes is slow at weighing all three.
  for (let at = 0; at < pixels.length; at++) pixels[at] = rgba[at * 4 + 1] ?? 0;
  return { pixels, width, height };
}
