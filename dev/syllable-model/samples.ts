import { USUAL_SYLLABLES } from '@/domain/reading/names/words';
import { stepOf } from '@/platform/recognizer/browser/cut-line';
import { lightLine } from '@/platform/recognizer/browser/lights';
import { inkedColumns } from '@/platform/recognizer/browser/set-line';
import { shapesIn } from '@/platform/recognizer/browser/syllable-shape';

import type { Chance } from './chance';
import { printLine } from './print-line';

export interface Sample {
  syllable: string;
  shape: Float32Array;
}

const PER_LINE = 10;
/** The 2,350 syllables of the Korean standard, which fill 25 rows of 94. */
const STANDARD_SYLLABLES = Array.from({ length: 25 * 94 }, (_, index) =>
  new TextDecoder('euc-kr').decode(Uint8Array.of(0xb0 + index / 94, 0xa1 + (index % 94))),
);

/** Random syllables, printed in a line and taken through the recognizer's own steps. */
export async function sampleLine(chance: Chance): Promise<Sample[]> {
  const syllables = Array.from({ length: PER_LINE }, () =>
    chance.pick(chance.oneIn(6) ? STANDARD_SYLLABLES : USUAL_SYLLABLES),
  );
  const { image, box, pitch } = await printLine(syllables.join(''), chance);
  const ink = lightLine(image, box).inkIn('white');
  const slip = (): number => Math.round(chance.between(-2, 2));
  const shapeOf = shapesIn({ ...ink, top: ink.top + slip(), bottom: ink.bottom + slip() });
  const border = (index: number): number =>
    Math.round(ink.width / 2 + ((index - PER_LINE / 2) * pitch) / stepOf(box));
  return syllables.flatMap((syllable, index) => {
    const inked = inkedColumns(ink, { start: border(index), end: border(index + 1) });
    if (inked.length < 10) return [];
    return {
      syllable,
      shape: shapeOf({ start: Math.min(...inked) + slip(), end: Math.max(...inked) + 1 + slip() }),
    };
  });
}
