import type { Sight } from './find-syllables';
import { isHangul, respell, SURE, textOf, weakest, type Glyph } from './glyphs';
import { FIRST_LOOK, LAST_LOOKS, SECOND_LOOKS, type Show } from './looks';
import { mergeLatin, readInPieces } from './latin';
import type { Models } from './models';
import { withSecondOpinion } from './second-opinion';
import type { Setting } from './set-line';
import { vote } from './vote';

/** Clinic, hospital, pharmacy, a specialty, medical or health centre, foundation: each with its usual misreadings. */
const INSTITUTION =
  /[가-힣][원뭔윈웜뤈]$|[의희병료][원뭔윈월]|[약악막][국극곡콕군글굴]|[치내외안만부인학후년기경아]과|의학|센터|보건지?소|클리닉|재단|법인/;
/** The grades of institution that every hospital receipt lists, a fee, admission, discharge and visit. */
const STOCK_PHRASE = /원급|^.?(상급)?종합.원|수가|[입퇴내]원/;
/** Tesseract has no Latin letters, and puts digits or signs in their place. */
const MAY_HOLD_LATIN = /[\d$%&@#^<>\\/|!?()][^가-힣]{0,2}[가-힣]{2}/;
/** A legal form or a branch, whose brackets are real. */
const IN_BRACKETS = /\([가-힣]+\)/;

export function mayBeInstitution(glyphs: readonly Glyph[]): boolean {
  const syllables = textOf(glyphs.filter(isHangul));
  return syllables.length >= 3 && INSTITUTION.test(syllables) && !STOCK_PHRASE.test(syllables);
}

/** Stricter, for a line with figures, where 원 is mostly won. A telephone number often follows a name. */
export function holdsName(glyphs: readonly Glyph[]): boolean {
  return /[의병][원뭔]|약국|[치내외]과/.test(textOf(glyphs.filter(isHangul)));
}

/** No arithmetic can check a name, so several looks vote on each syllable. */
export async function readName(
  models: Models,
  { show, sight }: { show: Show; sight: Sight },
  first: Glyph[][],
): Promise<Glyph[]> {
  const read = (looks: Setting[]): Promise<Glyph[][]> =>
    Promise.all(looks.map((look) => models.readHangul(show(look))));
  const readings = [...first, ...(await read(SECOND_LOOKS))];
  if (weakest(vote(readings), /[가-힣]/) < SURE) readings.push(...(await read(LAST_LOOKS)));
  // Tesseract learned from the news, and prefers 빚 (debt) to 빛 (light). Names do not.
  const name = vote(readings.map((reading) => respell(reading, '빚', '빛')));
  const mayHoldLatin =
    !IN_BRACKETS.test(textOf(name)) && readings.some((reading) => MAY_HOLD_LATIN.test(textOf(reading)));
  const latin = mayHoldLatin ? await readInPieces(models, show(FIRST_LOOK)) : [];
  return withSecondOpinion(mergeLatin(name, latin), sight);
}
