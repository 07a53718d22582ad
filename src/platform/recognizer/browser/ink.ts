import { clamp } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

import { LINE_HEIGHT } from './models';

/** The ink of one line without its ground, from 0 (none) to 255. */
export interface Ink extends GreyImage {
  /** The rows that the text fills: `bottom` is the first below it. */
  top: number;
  bottom: number;
}

/** How ink is set for a model to read. */
export interface Setting {
  /** Of the text, in pixels. */
  height: number;
  /** Above 1 the text gets wider. */
  stretch: number;
  /** Above 1 the strokes get thinner. */
  gamma: number;
}

const INKED = 110;
const FAINT = 60;

export function liftInk(strip: GreyImage): Ink {
  const ink = removeGround(strip);
  eraseRulings(ink);
  return { ...ink, ...findTextRows(ink) };
}

function percentiles(pixels: Uint8Array, ...shares: number[]): number[] {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at++) counts[pixels[at]!]!++;
  return shares.map((share) => {
    let rest = share * pixels.length;
    return counts.findIndex((count) => (rest -= count) <= 0);
  });
}

function removeGround({ pixels: source, width, height }: GreyImage): GreyImage {
  const [dark = 0, middle = 0, bright = 0] = percentiles(source, 0.03, 0.5, 0.97);
  const [coreDark = 0, coreBright = 0] = percentiles(source.subarray(width * 22, width * 42), 0.03, 0.97);
  const inverted = bright - middle > 1.5 * (middle - dark) && coreBright - middle > 1.5 * (middle - coreDark);
  const pixels = inverted ? source.map((level) => 255 - level) : source;
  // The ground of each column: a closing of the brightest level in the text's rows.
  const brightest = new Float32Array(width);
  for (let y = 14; y < height - 14; y++)
    for (let x = 0; x < width; x++) brightest[x] = Math.max(brightest[x]!, pixels[y * width + x]!);
  const R = 16;
  const slide = (values: Float32Array, pick: (a: number, b: number) => number) =>
    values.map((v, x) => {
      for (let i = Math.max(0, x - R); i <= Math.min(width - 1, x + R); i++) v = pick(v, values[i]!);
      return v;
    });
  const ground = slide(slide(brightest, Math.max), Math.min);
  const ink = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      ink[y * width + x] = clamp(255 - (255 * pixels[y * width + x]!) / (ground[x]! + 1), 0, 255);
  const [paper = 0, full = 0] = percentiles(ink.subarray(width * 14, width * 50), 0.35, 0.985);
  const gain = 255 / Math.max(12, full - paper);
  for (let at = 0; at < ink.length; at++) ink[at] = clamp((ink[at]! - paper) * gain, 0, 255);
  return { pixels: ink, width, height };
}

function eraseRulings({ pixels, width, height }: GreyImage): void {
  const source = pixels.slice();
  const longest = Math.min(width * 0.95, height * 1.6);
  for (let y = 0; y < height; y++) {
    if (Math.abs(y - height / 2) < height * 0.2) continue;
    for (let x = 0, start = 0; x <= width; x++) {
      if (x < width && source[y * width + x]! > FAINT) continue;
      if (x - start >= longest) pixels.fill(0, y * width + start, y * width + x);
      start = x + 1;
    }
  }
  for (let x = 0; x < width; x++) {
    if (source[(height / 2) * width + x]! <= 45) continue;
    for (let lean = -0.15; lean <= 0.151; lean += 0.03) {
      const at = (y: number) => y * width + clamp(Math.round(x + lean * (y - height / 2)), 0, width - 1);
      let misses = 0;
      for (let y = 0; y < height && misses <= 3; y++) if (source[at(y)]! <= 35) misses++;
      if (misses <= 3)
        for (let y = 0; y < height; y++)
          pixels.fill(0, Math.max(y * width, at(y) - 1), Math.min((y + 1) * width, at(y) + 2));
    }
  }
}

function findTextRows({ pixels, width, height }: GreyImage): { top: number; bottom: number } {
  const counts = new Float32Array(height);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) if (pixels[y * width + x]! > INKED) counts[y]!++;
  const usual = counts.subarray(22, 42).reduce((a, b) => a + b) / 20;
  const edge = (from: number, step: number): number => {
    let emptiest = from;
    for (let y = from; y >= 0 && y < height; y += step) {
      if (counts[y]! <= usual * 0.06) return y;
      if (counts[y]! < counts[emptiest]!) emptiest = y;
    }
    return emptiest;
  };
  let top = edge(18, -1) + 1;
  let bottom = edge(46, 1);
  while (top < 26 && counts[top]! <= usual * 0.06) top++;
  while (bottom > 38 && counts[bottom - 1]! <= usual * 0.06) bottom--;
  return { top, bottom };
}

/** The text alone, black on white, with the gaps of letter-spaced words closed up. */
export function setLine(ink: Ink, setting: Setting): GreyImage {
  const textHeight = ink.bottom - ink.top;
  const columns: number[] = [];
  const maxGap = textHeight * 0.5;
  let gap = Infinity;
  for (let x = 0; x < ink.width; x++) {
    let inked = false;
    for (let y = ink.top; y < ink.bottom && !inked; y++)
      inked = ink.pixels[y * ink.width + Math.min(ink.width - 1, x + 2)]! > FAINT + 20;
    gap = inked ? 0 : gap + 1;
    if (gap <= maxGap) columns.push(x);
  }
  columns.length -= clamp(Math.floor(Math.min(gap, maxGap)) - 4, 0, columns.length);
  const scale = setting.height / textHeight;
  const PAD = 6;
  const inner = Math.ceil(columns.length * scale * setting.stretch);
  const width = Math.max(16, inner + 2 * PAD);
  const pixels = new Uint8Array(width * LINE_HEIGHT).fill(255);
  const tones = Uint8Array.from({ length: 256 }, (_, level) => 255 - 255 * (level / 255) ** setting.gamma);
  for (let row = 0; row < LINE_HEIGHT; row++) {
    const y = (ink.top + ink.bottom) / 2 + (row + 0.5 - LINE_HEIGHT / 2) / scale - 0.5;
    if (y < Math.max(0, ink.top - 3) || y >= Math.min(ink.height - 1, ink.bottom + 2)) continue;
    const above = Math.floor(y) * ink.width;
    const fy = y % 1;
    for (let column = 0; column < inner; column++) {
      const u = column / (scale * setting.stretch);
      const at = above + Math.min(ink.width - 2, columns[Math.floor(u)]!);
      const fx = u % 1;
      const level =
        (ink.pixels[at]! * (1 - fx) + ink.pixels[at + 1]! * fx) * (1 - fy) +
        (ink.pixels[at + ink.width]! * (1 - fx) + ink.pixels[at + ink.width + 1]! * fx) * fy;
      pixels[row * width + PAD + column] = tones[Math.round(level)]!;
    }
  }
  return { pixels, width, height: LINE_HEIGHT };
}
