import type { Rect, Size } from '@/domain/geometry';
import { emsOf, type Typeface } from './typefaces';

export const BLACK_INK = '#1c1c1c';

/** One line of text, set to fill its rectangle. */
export interface TextMark extends Rect {
  kind: 'text';
  text: string;
  bold: boolean;
  colour: string;
}

export type Mark =
  | TextMark
  | (Rect & { kind: 'frame' | 'fill'; colour: string })
  | (Rect & { kind: 'seal' | 'code'; text: string });

/** All that is printed on a paper, in millimetres from its top left. */
export interface Sheet extends Size {
  typeface: Typeface;
  marks: readonly Mark[];
}

/** Each match of a global pattern in the sheet's lines, as a mark of its own. */
export function findText(sheet: Sheet, pattern: RegExp): TextMark[] {
  return sheet.marks.flatMap((mark) => {
    if (mark.kind !== 'text') return [];
    const em = mark.width / emsOf(mark.text, sheet.typeface);
    return [...mark.text.matchAll(pattern)].map(({ 0: text, index }) => ({
      ...mark,
      text,
      x: mark.x + em * emsOf(mark.text.slice(0, index), sheet.typeface),
      width: em * emsOf(text, sheet.typeface),
    }));
  });
}

export function placesOf(sheet: Sheet, text: string): TextMark[] {
  return findText(sheet, new RegExp(text.replace(/[^\p{L}\d]/gu, '\\$&'), 'g'));
}

export function overlaps(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}
