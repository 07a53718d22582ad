import { maxBy } from '@/domain/collections';
import type { GreyImage } from '@/domain/recognition';

import { align } from './align';
import { disputed, isDigit, isHangul, isLatin, respell, SURE, type Glyph } from './glyphs';
import type { Models } from './models';

/** In pixels: about two syllables at the first look. */
const PIECE = { least: 36, most: 72 };
const PADDING = 8;
const LIKELY = 0.5;
const SIGN = /[^\w가-힣 :]/;

/** Shown a whole Korean name, the digit model gives up on its Latin letters too. */
export async function readInPieces(models: Models, line: GreyImage): Promise<Glyph[]> {
  const pieces: GreyImage[] = [];
  for (let start = 0; start < line.width;) {
    const end = start + PIECE.most < line.width ? findGap(line, start) : line.width;
    pieces.push(cutOut(line, start, end));
    start = end;
  }
  const glyphs = await Promise.all(pieces.map((piece) => models.readDigits(piece)));
  return respell(glyphs.flat(), '$', 'S');
}

/** Puts Latin letters where Tesseract had no sure syllable. They stay in doubt, since 이 can pass for OI. */
export function mergeLatin(name: readonly Glyph[], other: readonly Glyph[]): Glyph[] {
  const merged = align(
    name.filter((glyph) => glyph.text),
    other,
    costOf,
  ).flatMap(([own, letter]) => {
    if (own && letter && mayReplace(own, letter)) return disputed(letter);
    return own ?? [];
  });
  if (!merged.some(isLatin)) return [...name];
  // Tesseract spells a wide letter with two or three signs.
  return merged.filter(
    (glyph, at) => !(SIGN.test(glyph.text) && [merged[at - 1], merged[at + 1]].some(isLatin)),
  );
}

function mayReplace(own: Glyph, letter: Glyph): boolean {
  // An l is nearly always the vowel ㅣ.
  if (!isLatin(letter) || letter.text === 'l') return false;
  if (isDigit(own) || SIGN.test(own.text)) return letter.confidence > LIKELY;
  return own.confidence < SURE && letter.confidence > SURE;
}

function costOf(own?: Glyph, letter?: Glyph): number {
  if (!own || !letter) return 1;
  if (own.text === letter.text || mayReplace(own, letter)) return 1 - letter.confidence;
  return isHangul(own) ? 1.5 : 3;
}

function findGap({ pixels, width }: GreyImage, start: number): number {
  const brightness = (x: number): number => {
    let sum = 0;
    for (let at = x; at < pixels.length; at += width) sum += pixels[at] ?? 0;
    return sum;
  };
  const columns = Array.from({ length: PIECE.most - PIECE.least }, (_, index) => start + PIECE.least + index);
  return maxBy(columns, brightness) ?? width;
}

function cutOut(line: GreyImage, start: number, end: number): GreyImage {
  const width = end - start + 2 * PADDING;
  const pixels = new Uint8Array(width * line.height).fill(255);
  for (let y = 0; y < line.height; y++) {
    pixels.set(line.pixels.subarray(y * line.width + start, y * line.width + end), y * width + PADDING);
  }
  return { pixels, width, height: line.height };
}
