import { sortBy, sumBy } from '@/domain/collections';

import type { Sight } from './find-syllables';
import { isDigit, isHangul, weakest, type Glyph } from './glyphs';
import type { Light } from './lights';
import { FIRST_LOOK, LARGE_LOOK, type Show } from './looks';
import type { Models } from './models';
import { holdsName, mayBeInstitution, readName } from './read-name';
import { holdsNumber, readNumber } from './read-number';
import { withSecondOpinion } from './second-opinion';

export interface Cell {
  showIn(light: Light): Show;
  sightIn(light: Light): Sight;
  hasColour(): boolean;
}

interface Glance {
  light: Light;
  glyphs: Glyph[];
}

/** In pixels at the first look. Tesseract needs a longer line than this to read anything. */
const LONE_DIGIT_WIDTH = 36;
/** In letters and digits. Anything longer is a sentence. */
const MAX_PHRASE = 24;
const UNCLEAR = 0.5;
/** How sure a character must be to speak for its reading rather than against it. */
const BREAK_EVEN = 0.6;
/** About one unsure character. */
const CLOSE = 0.7;

/** Reads a cell as hard as its text deserves: names and numbers must be exact, while labels are matched loosely. */
export async function readCell(models: Models, cell: Cell): Promise<Glyph[]> {
  const plain = cell.showIn('white');
  const line = plain(FIRST_LOOK);
  if (line.width <= LONE_DIGIT_WIDTH) return models.readHangul(plain({ ...LARGE_LOOK, stretch: 1 }));

  const first: Glance = { light: 'white', glyphs: await models.readHangul(line) };
  const mayBeStamped = isPhrase(first.glyphs) && isWorthAnotherLight(first.glyphs) && cell.hasColour();
  const glances = mayBeStamped ? await tryLights(models, cell, first) : [first];
  const [{ light, glyphs } = first] = glances;
  const show = cell.showIn(light);
  if (holdsNumber(glyphs)) {
    const merged = await readNumber(models, show, glyphs);
    return holdsName(merged) ? withSecondOpinion(merged, cell.sightIn(light)) : merged;
  }
  if (!isPhrase(glyphs) || !glances.some((glance) => mayBeInstitution(glance.glyphs))) return glyphs;
  const readings = glances.map((glance) => glance.glyphs);
  return readName(models, { show, sight: cell.sightIn(light) }, readings);
}

/** That of the weakest character. Around a number only its digits count, unless a name stands with it. */
export function confidenceOf(glyphs: readonly Glyph[]): number {
  return weakest(glyphs, holdsNumber(glyphs) && !holdsName(glyphs) ? /\d/ : /[\w가-힣]/);
}

function isPhrase(glyphs: readonly Glyph[]): boolean {
  const { length } = glyphs.filter((glyph) => isHangul(glyph) || isDigit(glyph));
  return length >= 3 && length <= MAX_PHRASE;
}

function isWorthAnotherLight(glyphs: readonly Glyph[]): boolean {
  const unclear = glyphs.filter(({ confidence }) => confidence < UNCLEAR).length;
  return mayBeInstitution(glyphs) || unclear >= (holdsNumber(glyphs) ? 1 : 2);
}

/** The clearest reading, and then those that come close to it. */
async function tryLights(models: Models, cell: Cell, first: Glance): Promise<Glance[]> {
  const others = (['red', 'bleach', 'strongBleach'] as const).map(async (light) => ({
    light,
    glyphs: await models.readHangul(cell.showIn(light)(FIRST_LOOK)),
  }));
  const glances = sortBy([first, ...(await Promise.all(others))], (glance) => -clarityOf(glance));
  return glances.filter((glance) => clarityOf(glance) > clarityOf(glances[0] ?? first) - CLOSE);
}

function clarityOf({ glyphs }: Glance): number {
  return sumBy(glyphs, (glyph) => (isHangul(glyph) || isDigit(glyph) ? glyph.confidence - BREAK_EVEN : 0));
}
