import { sumBy } from '@/domain/collections';
import { clamp } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

import { percentile } from './levels';
import { eraseRulings } from './rulings';

/** One line without its ground or rulings, from 0 (no ink) to 255. */
export interface Ink extends GreyImage {
  /** The text's first row, and the first below it. */
  top: number;
  bottom: number;
  /** The columns where upright rulings stood, from the left. */
  rulings: readonly number[];
  /** How much darker than its ground the ink was in the photo, from 0 to 255. */
  contrast: number;
}

export const INKED = 100;

/** Shares of a strip's height, about its middle: what text always fills, and what it usually does. */
const CORE = 0.3;
const BODY = 0.56;
/** Less than this is noise, and is not stretched to black. */
const MIN_CONTRAST = 12;
/** A row with less than this share of a text row's ink lies outside the text. */
const EMPTY_ROW = 0.06;

/** `wipe` may take unwanted ink out before the rest is measured. */
export function liftInk(strip: GreyImage, wipe?: (ink: GreyImage) => void): Ink {
  const ink = removeGround(
    isLightOnDark(strip) ? { ...strip, pixels: strip.pixels.map((level) => 255 - level) } : strip,
  );
  wipe?.(ink);
  const contrast = stretchContrast(ink);
  const rulings = eraseRulings(ink);
  return { ...ink, ...findTextRows(ink), rulings, contrast };
}

function middleRows(height: number, share: number): [top: number, bottom: number] {
  const top = Math.round((height * (1 - share)) / 2);
  return [top, height - top];
}

function middleOf({ pixels, width, height }: GreyImage, share: number): Uint8Array {
  const [top, bottom] = middleRows(height, share);
  return pixels.subarray(top * width, bottom * width);
}

/** Most of a strip is ground, and the text is what stands out from it. */
function isLightOnDark(strip: GreyImage): boolean {
  const ground = percentile(strip.pixels, 0.5);
  const core = middleOf(strip, CORE);
  return percentile(core, 0.97) - ground > 2 * (ground - percentile(core, 0.03));
}

/** Divides each column by its ground, which takes out shadows and shaded cells. */
function removeGround({ pixels, width, height }: GreyImage): GreyImage {
  const [top, bottom] = middleRows(height, BODY);
  const brightest = new Uint8Array(width).map((level, x) => {
    for (let y = top; y < bottom; y++) level = Math.max(level, pixels[y * width + x] ?? 0);
    return level;
  });
  // A closing bridges upright strokes, yet keeps the edge of a shadow where it is.
  const ground = slide(slide(brightest, height / 4, Math.max), height / 4, Math.min);
  const ink = new Uint8Array(pixels.length);
  for (let at = 0; at < ink.length; at++) {
    ink[at] = Math.max(0, 255 - (255 * (pixels[at] ?? 0)) / ((ground[at % width] ?? 0) + 1));
  }
  return { pixels: ink, width, height };
}

function slide(levels: Uint8Array, reach: number, pick: (a: number, b: number) => number): Uint8Array {
  return levels.map((level, x) => {
    const end = Math.min(levels.length - 1, x + reach);
    for (let near = Math.max(0, x - reach); near <= end; near++) level = pick(level, levels[near] ?? 0);
    return level;
  });
}

function stretchContrast(ink: GreyImage): number {
  const paper = percentile(middleOf(ink, BODY), 0.35);
  const contrast = percentile(middleOf(ink, BODY), 0.985) - paper;
  const gain = 255 / Math.max(MIN_CONTRAST, contrast);
  const { pixels } = ink;
  for (let at = 0; at < pixels.length; at++) pixels[at] = clamp(((pixels[at] ?? 0) - paper) * gain, 0, 255);
  return contrast;
}

/** From the core outwards to the first empty row or, where a neighbouring line touches, the emptiest. */
function findTextRows({ pixels, width, height }: GreyImage): Pick<Ink, 'top' | 'bottom'> {
  const counts = new Uint32Array(height).map((count, y) => {
    for (let at = y * width; at < (y + 1) * width; at++) if ((pixels[at] ?? 0) > INKED) count++;
    return count;
  });
  const [top, bottom] = middleRows(height, CORE);
  const empty = (EMPTY_ROW * sumBy(counts.subarray(top, bottom), Number)) / (bottom - top);
  const inkIn = (y: number): number => Math.max(empty, counts[y] ?? 0);
  const edge = (core: number, outwards: number): number => {
    // The search starts a little way out, past the gaps inside a lone syllable such as 호.
    let emptiest = core + (outwards * height) / 16;
    for (let y = emptiest; y >= 0 && y < height; y += outwards) if (inkIn(y) < inkIn(emptiest)) emptiest = y;
    while (emptiest !== core && inkIn(emptiest - outwards) === empty) emptiest -= outwards;
    return emptiest;
  };
  return { top: edge(top, -1) + 1, bottom: edge(bottom, 1) };
}
