import type { GreyImage } from '@/domain/recognition';

import type { Light } from './cut-line';
import { isDigit, isHangul, textOf, weightOf, type Glyph } from './glyphs';
import { mergeDigits } from './merge-digits';
import type { Models } from './models';
import type { Setting } from './set-line';
import { vote } from './vote';

/** One way to show a cell to a model. */
export interface Look extends Setting {
  light: Light;
}

type Show = (look: Look) => GreyImage;

export const FIRST_LOOK: Look = { light: 'red', height: 27, stretch: 1, sharpness: 0.3, black: 0.9 };

const LARGE_LOOK: Look = { light: 'red', height: 35, stretch: 1, sharpness: 0, black: 0.75 };

/** The models slip in other places when size and weight change, so the looks are far apart. */
const SECOND_LOOKS: Look[] = [
  LARGE_LOOK,
  { light: 'white', height: 30, stretch: 1.1, sharpness: 0.8, black: 0.9 },
];
const LAST_LOOKS: Look[] = [
  { light: 'bleach', height: 29, stretch: 1, sharpness: -0.4, black: 0.7 },
  { light: 'bleach', height: 33, stretch: 0.95, sharpness: 1, black: 1 },
  { light: 'red', height: 25, stretch: 1, sharpness: 0, black: 1 },
  { light: 'red', height: 35, stretch: 0.8, sharpness: 0, black: 0.9 },
];

/** In pixels at the first look. Tesseract needs a longer line than this to read anything. */
const LONE_DIGIT_WIDTH = 36;
const SURE = 0.8;
const AGREED = 0.95;
/** The mean weight of a glyph below which a reading is mostly noise. */
const GARBLED = 0.35;
/** In syllables. Anything longer is a sentence. */
const MAX_PHRASE = 24;

/** Clinic, hospital, pharmacy, a specialty, medical or health centre, foundation: each with its usual misreadings. */
const INSTITUTION =
  /[가-힣][원뭔윈웜뤈]$|[의희병료][원뭔윈]|[약악막][국극곡콕군]|[치내외안만부인학후년기경아]과|센터|보건지?소|클리닉|재단|법인/;
/** The grades of institution that every hospital receipt lists, a fee, admission, discharge and visit. */
const STOCK_PHRASE = /원급|^.?(상급)?종합.원|수가|[입퇴내]원/;

/** Reads a cell as hard as its text deserves: names and numbers must be exact, while labels are matched loosely. */
export async function readCell(models: Models, show: Show): Promise<Glyph[]> {
  const line = show(FIRST_LOOK);
  if (line.width <= LONE_DIGIT_WIDTH) return models.readHangul(show(LARGE_LOOK));
  const first = await models.readHangul(line);
  if (holdsNumber(first)) return readNumber(models, show, first);
  if (mayBeInstitution(first)) return readName(models, show, first);
  return isGarbled(first) ? readGarbled(models, show, first) : first;
}

/** That of the weakest character. Around a number only its digits count. */
export function confidenceOf(glyphs: readonly Glyph[]): number {
  const counts = holdsNumber(glyphs) ? /^\d*$/ : /^[\w가-힣]*$/;
  return Math.min(1, ...glyphs.filter(({ text }) => counts.test(text)).map((glyph) => glyph.confidence));
}

function holdsNumber(glyphs: readonly Glyph[]): boolean {
  const digits = glyphs.filter(isDigit).length;
  return (
    /(\d\D{0,2}){5}|\d[.,]?\d{3}/.test(textOf(glyphs)) ||
    (digits >= 3 && digits >= glyphs.filter(isHangul).length)
  );
}

function mayBeInstitution(glyphs: readonly Glyph[]): boolean {
  const syllables = textOf(glyphs.filter(isHangul));
  return (
    syllables.length >= 3 &&
    syllables.length <= MAX_PHRASE &&
    INSTITUTION.test(syllables) &&
    !STOCK_PHRASE.test(syllables)
  );
}

function isGarbled(glyphs: readonly Glyph[]): boolean {
  const { length } = glyphs.filter((glyph) => isHangul(glyph) || isDigit(glyph));
  return length >= 3 && length <= MAX_PHRASE && weightOf(glyphs) < GARBLED * length;
}

async function readNumber(models: Models, show: Show, hangul: Glyph[]): Promise<Glyph[]> {
  const first = mergeDigits(hangul, await models.readDigits(show(FIRST_LOOK)));
  if (confidenceOf(first) >= SURE || !isValue(first)) return first;
  const readBoth = async (line: GreyImage): Promise<Glyph[]> =>
    mergeDigits(await models.readHangul(line), await models.readDigits(line));
  return vote([first, ...(await Promise.all(SECOND_LOOKS.map(show).map(readBoth)))]);
}

/** An amount, a date or an ID number, rather than a formula of circled numbers or a sentence with figures. */
function isValue(glyphs: readonly Glyph[]): boolean {
  return (
    /(\d[., -]?){4}/.test(textOf(glyphs)) &&
    glyphs.filter(isDigit).length >= glyphs.filter(isHangul).length / 2
  );
}

async function readName(models: Models, show: Show, first: Glyph[]): Promise<Glyph[]> {
  const read = (looks: Look[]): Promise<Glyph[][]> =>
    Promise.all(looks.map((look) => models.readHangul(show(look))));
  const [latin, second] = await Promise.all([models.readDigits(show(FIRST_LOOK)), read(SECOND_LOOKS)]);
  const readings = [first, ...second];
  if (confidenceOf(vote(readings)) < AGREED) readings.push(...(await read(LAST_LOOKS)));
  return vote(readings.map((reading) => mergeDigits(reading, latin)));
}

/** A stamp may lie over the cell. */
async function readGarbled(models: Models, show: Show, first: Glyph[]): Promise<Glyph[]> {
  const bleached: Show = (look) => show({ ...look, light: 'bleach' });
  const second = await models.readHangul(bleached(FIRST_LOOK));
  if (weightOf(second) <= weightOf(first)) return first;
  if (holdsNumber(second)) return readNumber(models, bleached, second);
  return mayBeInstitution(second) ? readName(models, bleached, second) : second;
}
