import { isDigit, isHangul, SURE, textOf, weakest, type Glyph } from './glyphs';
import { DIGIT_LOOK, SECOND_NUMBER_LOOKS, type Show } from './looks';
import { mergeDigits } from './merge-digits';
import type { Models } from './models';
import { vote } from './vote';

export function holdsNumber(glyphs: readonly Glyph[]): boolean {
  const digits = glyphs.filter(isDigit).length;
  return (
    /(\d\D{0,2}){5}|\d[.,]?\d{3}/.test(textOf(glyphs)) ||
    (digits >= 3 && digits >= glyphs.filter(isHangul).length)
  );
}

/** Checks the Hangul model's first reading against the digit model's, and looks again where they differ. */
export async function readNumber(models: Models, show: Show, hangul: Glyph[]): Promise<Glyph[]> {
  const first = mergeDigits(hangul, await models.readDigits(show(DIGIT_LOOK)));
  if (weakest(first, /\d/) >= SURE || !isValue(first)) return first;
  const others = SECOND_NUMBER_LOOKS.map(async (looks) =>
    mergeDigits(await models.readHangul(show(looks.hangul)), await models.readDigits(show(looks.digits))),
  );
  return vote([first, ...(await Promise.all(others))]);
}

/** An amount, a date or an ID number, rather than a formula of circled numbers or a sentence with figures. */
function isValue(glyphs: readonly Glyph[]): boolean {
  return (
    /(\d[., -]?){4}/.test(textOf(glyphs)) &&
    glyphs.filter(isDigit).length >= glyphs.filter(isHangul).length / 2
  );
}
