import type { Point, Size } from './geometry';

/** Corners in image pixels, clockwise from the top left of the text as it reads, whichever way up it lies. */
export type Corners = readonly [Point, Point, Point, Point];

/** One run of text on one line: a word, a cell or a whole line, as the engine happened to cut it. */
export interface TextBox {
  text: string;
  corners: Corners;
}

/** What every recognizer's output is turned into. The boxes are in no particular order. */
export interface RecognizedPage extends Size {
  boxes: readonly TextBox[];
}

/** One byte of brightness per pixel, row by row. */
export interface GreyImage extends Size {
  pixels: Uint8Array;
}
