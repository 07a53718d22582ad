import type { TextBox } from '@/domain/recognition';

import { cutLine } from './cut-line';
import { cornersOf, type LineBox } from './find-lines';
import { liftInk, setLine } from './ink';
import { mergeDigits } from './merge-digits';
import type { ColourImage, Glyph, Models } from './models';

const SETTING = { height: 36, stretch: 1, gamma: 1 };
const NUMBER = /\d\W{0,2}\d\W{0,2}\d/;

const textOf = (glyphs: readonly Glyph[]): string =>
  glyphs
    .map((glyph) => glyph.text)
    .join('')
    .trim();

export function glanceAt(models: Models, image: ColourImage, box: LineBox): Promise<Glyph[]> {
  return models.readHangul(setLine(liftInk(cutLine(image, box, 'red')), SETTING));
}

export async function readLine(models: Models, image: ColourImage, box: LineBox): Promise<TextBox[]> {
  const line = setLine(liftInk(cutLine(image, box, 'red')), SETTING);
  const hangul = await models.readHangul(line);
  const glyphs = NUMBER.test(textOf(hangul)) ? mergeDigits(hangul, await models.readDigits(line)) : hangul;
  const text = textOf(glyphs);
  return text ? [{ text, corners: cornersOf(box) }] : [];
}
