import type { Size } from '@/domain/geometry';
import { scaleToFit } from '@/domain/image-size';
import type { GreyImage } from '@/domain/recognition';

import type { ColourImage, Models } from './models';

/** The detector takes only sides that are a multiple of this. */
const STRIDE = 32;
const OVERVIEW_PIXELS = 1_500_000;
const MAX_ENLARGEMENT = 2.5;
/** Fixed, so that a page reads the same on any number of cores. */
const BANDS = 4;
/** The detector skips text under a seal. Faded this far a seal no longer hides it, yet red print is found. */
const RED_FADE = 0.7;

/** The size at which the detector is shown a photo. */
export function overviewSize({ width, height }: Size): Size {
  const scale = Math.min(MAX_ENLARGEMENT, scaleToFit({ width, height }, OVERVIEW_PIXELS));
  const fit = (side: number): number => Math.max(1, Math.round((side * scale) / STRIDE)) * STRIDE;
  return { width: fit(width), height: fit(height) };
}

/** Runs the detector on overlapping bands of the overview, side by side, and joins their maps. */
export async function mapText(models: Models, { data, width, height }: ColourImage): Promise<GreyImage> {
  const pixels = new Uint8Array(width * height);
  const edge = (band: number): number => Math.round((band * height) / BANDS / STRIDE) * STRIDE;
  const mapBand = async (band: number): Promise<void> => {
    const [start, end] = [edge(band), edge(band + 1)];
    const [top, bottom] = [Math.max(0, start - STRIDE), Math.min(height, end + STRIDE)];
    const rows = fadeRed(data.slice(top * width * 4, bottom * width * 4));
    const map = await models.detect({ data: rows, width, height: bottom - top });
    pixels.set(map.subarray((start - top) * width, (end - top) * width), start * width);
  };
  await Promise.all(Array.from({ length: BANDS }, (_, band) => mapBand(band)));
  return { pixels, width, height };
}

function fadeRed(data: Uint8ClampedArray): Uint8ClampedArray {
  for (let at = 0; at < data.length; at += 4) {
    const green = data[at + 1] ?? 0;
    const blue = data[at + 2] ?? 0;
    const lift = RED_FADE * Math.max(0, (data[at] ?? 0) - Math.max(green, blue));
    data[at + 1] = green + lift;
    data[at + 2] = blue + lift;
  }
  return data;
}
