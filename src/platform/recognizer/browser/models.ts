import type { Size } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

import type { Glyph } from './glyphs';
import type { SyllableModel } from './syllable-model';

/** Four bytes a pixel, as a canvas gives them. */
export interface ColourImage extends Size {
  data: Uint8ClampedArray;
}

/** Both line models were trained on images of this height. */
export const LINE_HEIGHT = 48;

export interface Models {
  /** How likely each pixel is to lie in the core of a line of text, from 0 to 255. */
  detect(image: ColourImage): Promise<Uint8Array>;
  /** Knows Hangul, but slips on digits and has no Latin letters. */
  readHangul(line: GreyImage): Promise<Glyph[]>;
  /** Sure of digits and Latin letters, but takes Hangul for Chinese or for nothing. */
  readDigits(line: GreyImage): Promise<Glyph[]>;
  /** Sees one syllable at a time, so its slips are not Tesseract's. */
  syllables: SyllableModel;
}
