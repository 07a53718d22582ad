import { sumBy } from '@/domain/collections';

/** Widths are in ems. With them a sheet is laid out without loading a font. */
export interface Typeface {
  /** The packages that give its digits and its Hangul. */
  fonts: readonly string[];
  hangul: number;
  digit: number;
  punctuation: number;
}

export const TYPEFACES = {
  sans: { fonts: [], hangul: 0.88, digit: 0.6, punctuation: 0.32 },
  fixed: { fonts: ['nanum-gothic-coding'], hangul: 1, digit: 0.5, punctuation: 0.5 },
  serif: { fonts: ['nanum-myeongjo'], hangul: 0.95, digit: 0.54, punctuation: 0.36 },
  times: { fonts: ['tinos', 'nanum-myeongjo'], hangul: 0.95, digit: 0.5, punctuation: 0.3 },
  typewriter: { fonts: ['cousine', 'nanum-gothic-coding'], hangul: 1, digit: 0.6, punctuation: 0.6 },
} as const satisfies Record<string, Typeface>;

export type TypefaceName = keyof typeof TYPEFACES;
export const TYPEFACE_NAMES = Object.keys(TYPEFACES) as TypefaceName[];

export function emsOf(text: string, { hangul, digit, punctuation }: Typeface): number {
  return sumBy(text, (character) => {
    if (character > '\u2030') return hangul;
    return /[\w*+~=%–]/.test(character) ? digit : punctuation;
  });
}
