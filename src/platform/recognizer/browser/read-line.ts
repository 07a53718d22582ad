import type { GreyImage, TextBox } from '@/domain/recognition';

import { boxOfSpan, cutLine, type Light } from './cut-line';
import { cornersOf, type LineBox } from './find-lines';
import { textOf, type Glyph } from './glyphs';
import { liftInk, type Ink } from './ink';
import type { ColourImage, Models } from './models';
import { confidenceOf, FIRST_LOOK, readCell, type Look } from './read-cell';
import { inkedColumns, setLine, type Span } from './set-line';

/** In text heights. With less room around it, a ruling crosses text that was printed over it. */
const MIN_CELL_GAP = 0.6;
/** What is left of a ruling reads as one of these. */
const STRAY_STROKES = /[|｜_ㅣㅡ`\\\s]+/g;

const MEANINGFUL = /[\w가-힣*~-]/;

/** The Hangul model's first reading of a line. */
export function glanceAt(models: Models, image: ColourImage, box: LineBox): Promise<Glyph[]> {
  const ink = liftInk(cutLine(image, box, FIRST_LOOK.light));
  return models.readHangul(setLine(ink, { start: 0, end: ink.width }, FIRST_LOOK));
}

/** One box for each table cell that the line runs through. */
export async function readLine(models: Models, image: ColourImage, box: LineBox): Promise<TextBox[]> {
  const inks: Partial<Record<Light, Ink>> = {};
  const inkIn = (light: Light): Ink => (inks[light] ??= liftInk(cutLine(image, box, light)));
  const boxes: TextBox[] = [];
  for (const cell of cellsOf(inkIn(FIRST_LOOK.light))) {
    const glyphs = await readCell(models, (look: Look): GreyImage => setLine(inkIn(look.light), cell, look));
    const text = textOf(glyphs).replace(STRAY_STROKES, ' ').trim();
    if (MEANINGFUL.test(text))
      boxes.push({ text, corners: cornersOf(boxOfSpan(box, cell)), confidence: confidenceOf(glyphs) });
  }
  return boxes;
}

function cellsOf(ink: Ink): Span[] {
  const textHeight = ink.bottom - ink.top;
  const inked = inkedColumns(ink, { start: 0, end: ink.width });
  const borders = inked.flatMap((right, index) => {
    const left = inked[index - 1] ?? right;
    const isRoomy = right - left > MIN_CELL_GAP * textHeight;
    return isRoomy ? ink.rulings.filter((column) => column > left && column < right).slice(0, 1) : [];
  });
  // Where a form has a cell for each digit, the number must stay whole.
  const isComb = borders.length > ink.width / (3 * textHeight);
  const starts = [0, ...(isComb ? [] : borders)];
  return inked.length === 0
    ? []
    : starts.map((start, index) => ({ start, end: starts[index + 1] ?? ink.width }));
}
