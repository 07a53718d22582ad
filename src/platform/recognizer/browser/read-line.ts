import type { TextBox } from '@/domain/recognition';

import { cellsOf } from './cells';
import { boxOfSpan } from './cut-line';
import { findSyllables } from './find-syllables';
import { SURE, textOf, type Glyph } from './glyphs';
import { lightLine } from './lights';
import { cornersOf, type LineBox } from './line-box';
import { FIRST_LOOK } from './looks';
import type { ColourImage, Models } from './models';
import { confidenceOf, readCell } from './read-cell';
import { setLine } from './set-line';

/** A speck, or what is left of a ruling, reads as one of these. */
const STRAY_STROKES = /[|｜_ㅣㅡ`“”"\s]+/g;
const MEANINGFUL = /[\w가-힣*~-]/;
/** The detector also boxes the blanks in letter-spaced words, where the paper's grain reads as a syllable or two. */
const GRAIN = { contrast: 20, length: 4 };

/** The Hangul model's first reading of a line. */
export function glanceAt(models: Models, image: ColourImage, box: LineBox): Promise<Glyph[]> {
  const ink = lightLine(image, box).inkIn('white');
  return models.readHangul(setLine(ink, { start: 0, end: ink.width }, FIRST_LOOK));
}

/** One box for each table cell that the line runs through. */
export async function readLine(models: Models, image: ColourImage, box: LineBox): Promise<TextBox[]> {
  const { inkIn, hasColour } = lightLine(image, box);
  const boxes: TextBox[] = [];
  for (const span of cellsOf(inkIn('white'))) {
    const glyphs = await readCell(models, {
      hasColour,
      sightIn: (light) => (syllables) => findSyllables(models.syllables, inkIn(light), span, syllables),
      showIn: (light) => (setting) => setLine(inkIn(light), span, setting),
    });
    const text = textOf(glyphs).replace(STRAY_STROKES, ' ').trim();
    const confidence = confidenceOf(glyphs);
    const isGrain =
      inkIn('white').contrast < GRAIN.contrast && text.length <= GRAIN.length && confidence < SURE;
    if (MEANINGFUL.test(text) && !isGrain)
      boxes.push({ text, corners: cornersOf(boxOfSpan(box, span)), confidence });
  }
  return boxes;
}
