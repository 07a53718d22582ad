import type { GreyImage } from '@/domain/recognition';

import type { Setting } from './set-line';

/** A cell, set for a model to read. */
export type Show = (setting: Setting) => GreyImage;

export const FIRST_LOOK: Setting = { height: 28, stretch: 0.95, sharpness: 0.2, black: 0.8 };
export const LARGE_LOOK: Setting = { height: 34, stretch: 0.9, sharpness: 0, black: 0.9 };
const WIDE_LOOK: Setting = { height: 27, stretch: 1.1, sharpness: 0.4, black: 1 };

/** The models slip in other places when size and weight change, so the looks are far apart. */
export const SECOND_LOOKS: Setting[] = [LARGE_LOOK, WIDE_LOOK];
export const LAST_LOOKS: Setting[] = [
  { height: 30, stretch: 0.85, sharpness: -0.3, black: 0.65 },
  { height: 32, stretch: 1, sharpness: 1, black: 0.7 },
];

/** The digit model does best on small text, where blur does not show. */
export const DIGIT_LOOK: Setting = { height: 23, stretch: 1.15, sharpness: 0, black: 0.9 };
export const SECOND_NUMBER_LOOKS: { hangul: Setting; digits: Setting }[] = [
  { hangul: LARGE_LOOK, digits: { height: 20, stretch: 1.25, sharpness: 0, black: 1 } },
  { hangul: WIDE_LOOK, digits: FIRST_LOOK },
];
