import { groupBy, sortBy } from '../collections';
import { clamp, type Point } from '../geometry';
import type { BoxFrame } from './box-frame';
import type { Span } from './id-number-text';

/** Some of one box's characters. */
export interface Piece extends Span {
  frame: BoxFrame;
}

/** Boxes that read on from one another. */
export type Run = readonly BoxFrame[];

/** In text heights: how far apart, overlapping and out of line two boxes of one run can be. */
const MAX_GAP = 4;
const MAX_OVERLAP = 1.5;
const MAX_STEP = 0.6;

export function textOf(run: Run): string {
  return run.map((frame) => frame.text).join(' ');
}

export function textIn(pieces: readonly Piece[]): string {
  return pieces.map(({ frame, start, end }) => frame.text.slice(start, end)).join('');
}

/** Each box's share of a span of the run's text. */
export function piecesOf(run: Run, span: Span): Piece[] {
  const pieces: Piece[] = [];
  let offset = 0;
  for (const frame of run) {
    const start = Math.max(0, span.start - offset);
    const end = Math.min(frame.text.length, span.end - offset);
    if (start < end) pieces.push({ frame, start, end });
    offset += frame.text.length + 1;
  }
  return pieces;
}

/** Points on the page that enclose the pieces. */
export function outlineOf(pieces: readonly Piece[]): Point[] {
  return pieces.flatMap((piece) => piece.frame.outline(piece.frame.stretchOf(piece)));
}

/** Looks up the boxes that start near a point, in a grid with about as many squares as there are boxes. */
function indexStarts(frames: readonly BoxFrame[]): (point: Point, radius: number) => BoxFrame[] {
  const extent = frames.reduce((most, { start }) => Math.max(most, start.x, start.y), 1);
  const side = Math.ceil(Math.sqrt(frames.length));
  const slot = (position: number) => clamp(Math.floor((position / extent) * side), 0, side - 1);
  const squares = groupBy(frames, ({ start }) => slot(start.y) * side + slot(start.x));
  return ({ x, y }, radius) => {
    const near: BoxFrame[] = [];
    const [left, right, bottom] = [slot(x - radius), slot(x + radius), slot(y + radius)];
    for (let row = slot(y - radius); row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        squares.get(row * side + column)?.forEach((frame) => near.push(frame));
      }
    }
    return near;
  };
}

/** How far `next` starts from the end of `frame`, or null where it doesn't read on from it. */
function distanceOnLine(frame: BoxFrame, next: BoxFrame): number | null {
  const { x, y } = frame.fromPage(next.start);
  const gap = x - frame.length;
  const readsOn =
    x > 0 &&
    x + next.length > frame.length &&
    gap >= -MAX_OVERLAP * frame.height &&
    gap <= MAX_GAP * frame.height &&
    Math.abs(y) <= MAX_STEP * Math.max(frame.height, next.height);
  return readsOn ? gap + Math.abs(y) : null;
}

/** Puts every box into one run, so that a search finds the same whether a line came whole or in words. */
export function joinIntoRuns(frames: readonly BoxFrame[]): Run[] {
  const startingNear = indexStarts(frames);
  const links: { from: BoxFrame; to: BoxFrame; distance: number }[] = [];
  for (const from of frames) {
    for (const to of startingNear(from.toPage(from.length), MAX_GAP * from.height)) {
      const distance = distanceOnLine(from, to);
      if (distance !== null) links.push({ from, to, distance });
    }
  }

  const runEndingIn = new Map(frames.map((frame) => [frame, [frame]]));
  const runStartingWith = new Map(runEndingIn);
  for (const { from, to } of sortBy(links, (link) => link.distance)) {
    const left = runEndingIn.get(from);
    const right = runStartingWith.get(to);
    if (!left || !right || left === right) continue;
    left.push(...right);
    runEndingIn.delete(from);
    runEndingIn.set(right[right.length - 1] ?? to, left);
    runStartingWith.delete(to);
  }
  return [...runStartingWith.values()];
}
