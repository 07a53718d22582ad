import { boundsOf, type Point, type Rect, type Size } from './geometry';

/** Corners in image pixels, clockwise from the top left of the text as it reads, whichever way up it lies. */
export type Corners = readonly [Point, Point, Point, Point];

/** One run of text on one line: a word, a cell or a whole line, as the engine happened to cut it. */
export interface TextBox {
  text: string;
  corners: Corners;
  /** From 0 to 1, of the weakest letter or digit. ML Kit gives none. */
  confidence?: number;
}

/** What every recognizer's output is turned into. The boxes are in no particular order. */
export interface RecognizedPage extends Size {
  boxes: readonly TextBox[];
}

/** One byte of brightness per pixel, row by row. */
export interface GreyImage extends Size {
  pixels: Uint8Array;
}

interface PlacedText {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
  cornerPoints?: Corners;
  confidence?: number;
}

interface Block extends PlacedText {
  lines?: readonly (PlacedText & { elements?: readonly PlacedText[] })[];
}

/** ML Kit's result: blocks of lines of words. A fixture may stop at the blocks. */
export interface Recognition {
  blocks: readonly Block[];
}

/** The finest pieces whose places are known, since ML Kit's lines often run across a table's cells. */
export function boxesOf({ blocks }: Recognition): TextBox[] {
  // Text without a place may be an ID number, so it is kept, and could be anywhere among the rest.
  const anywhere = (): Corners =>
    cornersOfRect(
      boundsOf([{ x: 0, y: 0 }, { x: 1, y: 1 }, ...blocks.flatMap((block) => placeOf(block) ?? [])]),
    );
  return blocks
    .flatMap((block) => {
      const pieces = block.lines?.flatMap((line) => placeAll(line.elements) ?? placeAll([line]));
      return pieces?.length && pieces.every((piece) => piece !== null)
        ? pieces
        : splitIntoLines(block.text, placeOf(block) ?? anywhere());
    })
    .filter((box) => box.text.trim());
}

function placeAll(pieces: readonly PlacedText[] = []): TextBox[] | null {
  const boxes = pieces.flatMap((piece) => {
    const corners = placeOf(piece);
    return corners ? [{ text: piece.text, corners, confidence: piece.confidence }] : [];
  });
  return boxes.length > 0 && boxes.length === pieces.length ? boxes : null;
}

function placeOf({ cornerPoints, frame }: PlacedText): Corners | undefined {
  return cornerPoints ?? (frame && cornersOfRect({ ...frame, x: frame.left, y: frame.top }));
}

export function cornersOfRect({ x, y, width, height }: Rect): Corners {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

function splitIntoLines(text: string, [topLeft, topRight, bottomRight, bottomLeft]: Corners): TextBox[] {
  const lines = text.trim().split(/\r?\n/);
  const down = (top: Point, bottom: Point, line: number): Point => ({
    x: top.x + ((bottom.x - top.x) * line) / lines.length,
    y: top.y + ((bottom.y - top.y) * line) / lines.length,
  });
  return lines.map((line, index) => ({
    text: line,
    corners: [
      down(topLeft, bottomLeft, index),
      down(topRight, bottomRight, index),
      down(topRight, bottomRight, index + 1),
      down(topLeft, bottomLeft, index + 1),
    ],
  }));
}
