import { sumBy } from '@/domain/collections';

import type { Ink } from './ink';
import { inkedColumns, type Span } from './set-line';
import { infer, lettersOf, type SyllableModel } from './syllable-model';
import { shapesIn } from './syllable-shape';

/** What the syllable model makes of one syllable's ink: the likelihood of each letter. */
export type Sighting = readonly number[];

/** Finds the syllables that were read in a cell. One that has no ink of its own gives null. */
export type Sight = (syllables: readonly string[]) => (Sighting | null)[];

interface Path {
  cost: number;
  sightings: (Sighting | null)[];
}

/** In text heights. */
const WIDTH = { least: 0.4, most: 1.35 };
/** In columns: a cut has less ink than any other this near. */
const CUT_REACH = 3;
/** No letter counts as less likely than this, since the model knows few typefaces. */
const LEAST_LIKELIHOOD = 0.003;
/** On the scale of `fitOf`: for a text height of ink that is no syllable, and for a syllable that has no ink. */
const SKIP_COST = 8;
const MISSING_COST = 9;

/** The logarithm of how likely a syllable is. */
export function fitOf(sighting: Sighting, syllable: string): number {
  return sumBy(lettersOf(syllable), (letter) => Math.log((sighting[letter] ?? 0) + LEAST_LIKELIHOOD));
}

/** Cuts a cell into the syllables that were read in it, in the way that fits them best. */
export function findSyllables(
  model: SyllableModel,
  ink: Ink,
  span: Span,
  syllables: readonly string[],
): (Sighting | null)[] {
  const height = ink.bottom - ink.top;
  const shapeOf = shapesIn(ink);
  const pieces = piecesOf(ink, span);
  // The cheapest path by the number of pieces behind it, and then of syllables.
  const paths = Array.from({ length: pieces.length + 1 }, (): Path[] => []);
  const offer = (used: number, path: Path): void => {
    const [row = [], count] = [paths[used], path.sightings.length];
    if (path.cost < (row[count]?.cost ?? Infinity)) row[count] = path;
  };
  offer(0, { cost: 0, sightings: [] });

  for (const [used, row] of paths.entries()) {
    const { start, end } = pieces[used] ?? span;
    const steps = pieces.flatMap((last, index) => {
      const width = (last.end - start) / height;
      if (index < used || width < WIDTH.least || width > WIDTH.most) return [];
      return { to: index + 1, sighting: infer(model, shapeOf({ start, end: last.end })).likelihoods };
    });
    for (let count = 0; count < row.length; count++) {
      const { cost = Infinity, sightings = [] } = row[count] ?? {};
      offer(used + 1, { cost: cost + (SKIP_COST * (end - start)) / height, sightings });
      const syllable = syllables[count];
      if (!syllable) continue;
      offer(used, { cost: cost + MISSING_COST, sightings: [...sightings, null] });
      for (const { to, sighting } of steps) {
        offer(to, { cost: cost - fitOf(sighting, syllable), sightings: [...sightings, sighting] });
      }
    }
  }
  return paths.at(-1)?.at(-1)?.sightings ?? [];
}

/** The ink, cut at every gap and, since blurred syllables touch, wherever it is thinnest. */
function piecesOf(ink: Ink, span: Span): Span[] {
  const amounts = new Uint32Array(ink.width).map((sum, x) => {
    for (let y = ink.top; y < ink.bottom; y++) sum += ink.pixels[y * ink.width + x] ?? 0;
    return sum;
  });
  const isThinnest = (x: number): boolean =>
    amounts[x] !== amounts[x - 1] &&
    amounts[x] === Math.min(...amounts.subarray(x - CUT_REACH, x + CUT_REACH + 1));
  const pieces: Span[] = [];
  for (const x of inkedColumns(ink, span)) {
    const last = pieces.at(-1);
    if (last?.end === x && !isThinnest(x)) last.end++;
    else pieces.push({ start: x, end: x + 1 });
  }
  return pieces;
}
