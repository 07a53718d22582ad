import { sumBy } from '@/domain/collections';

export interface Glyph {
  /** Empty where a character was left out, so that the doubt about it is kept. */
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export const SURE = 0.8;
/** What is left of a character's confidence where the two models differ. */
const DISPUTED = 0.75;

export const isLatin = (glyph?: Glyph): boolean => /[A-Za-z]/.test(glyph?.text ?? '');
export const isHangul = (glyph?: Glyph): boolean => /[가-힣]/.test(glyph?.text ?? '');
export const isDigit = (glyph?: Glyph): boolean => /\d/.test(glyph?.text ?? '');

export function textOf(glyphs: readonly Glyph[]): string {
  return glyphs.map((glyph) => glyph.text).join('');
}

export function respell(glyphs: readonly Glyph[], slip: string, text: string): Glyph[] {
  return glyphs.map((glyph) => (glyph.text === slip ? { ...glyph, text } : glyph));
}

export function disputed({ text, confidence }: Glyph): Glyph {
  return { text, confidence: confidence * DISPUTED };
}

/** The least confidence among the characters of a kind, and the places where one was left out. */
export function weakest(glyphs: readonly Glyph[], kind: RegExp): number {
  return Math.min(
    1,
    ...glyphs.filter(({ text }) => !text || kind.test(text)).map((glyph) => glyph.confidence),
  );
}

/** How much sure text a reading holds, for comparing readings of the same ink. */
export function weightOf(glyphs: readonly Glyph[]): number {
  return sumBy(glyphs, (glyph) => (isHangul(glyph) || isDigit(glyph) ? glyph.confidence ** 2 : 0));
}
