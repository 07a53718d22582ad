import { sumBy } from '@/domain/collections';

export interface Glyph {
  /** Empty where a character was left out, so that the doubt about it is kept. */
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export const isHangul = (glyph?: Glyph): boolean => /[가-힣]/.test(glyph?.text ?? '');
export const isDigit = (glyph?: Glyph): boolean => /\d/.test(glyph?.text ?? '');

export function textOf(glyphs: readonly Glyph[]): string {
  return glyphs.map((glyph) => glyph.text).join('');
}

/** How much sure text a reading holds, for comparing readings of the same ink. */
export function weightOf(glyphs: readonly Glyph[]): number {
  return sumBy(glyphs, (glyph) => (isHangul(glyph) || isDigit(glyph) ? glyph.confidence ** 2 : 0));
}
