import { groupBy, sortBy } from '../collections';
import type { IsoDate } from '../dates';
import { boundsOf, toFractions, type Point } from '../geometry';
import type { IdRegion } from '../model/page';
import type { RecognizedPage } from '../recognition';
import { BoxFrame } from './box-frame';
import { findUnreadCells } from './id-label-cells';
import { countUnread, findIdNumberSpans, starDigits } from './id-number-text';
import { joinIntoRuns, piecesOf, textIn, textOf, type Piece, type Run } from './text-runs';

export interface IdFindings {
  /** From the top of the image down. */
  regions: IdRegion[];
  /** The same boxes with a star for each digit of a number. Only this may be read further or stored. */
  redacted: RecognizedPage;
}

const ENDS_IN_FIRST_HALF = /(^|\D)\d{6}\s?\W?$/;
const STARTS_WITH_SECOND_HALF = /^\W?\s?\d[\d*]{6}/;
/** In text heights: how far down the next line of a cell is, and how far along the next cell of a row. */
const NEXT_LINE = 2;
const NEXT_CELL = 10;
/** A prescription's serial has as many, but starts with its year. */
const THIRTEEN_DIGITS = /(?<!\d)(?!20[1-9])\d{6}[1-8]\d{6}(?!\d)/g;
const SURE = 0.99;

function numbersIn(runs: readonly Run[], today: IsoDate): Piece[][] {
  return runs.flatMap((run) => findIdNumberSpans(textOf(run), today).map((span) => piecesOf(run, span)));
}

/** Halves that no run joins: a narrow cell wraps the number, or the form gives each half a cell. */
function pairHalves(frames: readonly BoxFrame[]): Run[] {
  const seconds = frames.filter(({ text }) => STARTS_WITH_SECOND_HALF.test(text));
  const follows = (first: BoxFrame, second: BoxFrame) => {
    const { x, y } = first.fromPage(second.start);
    const lines = y / first.height;
    if (Math.abs(lines) < 0.5) return x > 0 && x < first.length + NEXT_CELL * first.height;
    const isNextLine = lines > 0 && lines < NEXT_LINE && x < first.length && x + second.length > 0;
    // A line breaks at the dash. Without one, these are two amounts in a column.
    return isNextLine && /\D/.test(first.text.slice(-1) + second.text.charAt(0));
  };
  return frames
    .filter(({ text }) => ENDS_IN_FIRST_HALF.test(text))
    .flatMap((first) => seconds.filter((second) => follows(first, second)).map((second) => [first, second]));
}

/** An impossible day of birth rules nothing out where the recognizer is unsure of the digits. */
function unsureNumbers(frame: BoxFrame): Piece[][] {
  if ((frame.box.confidence ?? 1) >= SURE) return [];
  return [...frame.text.matchAll(THIRTEEN_DIGITS)].map(({ 0: digits, index }) => [
    { frame, start: index, end: index + digits.length },
  ]);
}

function findNumbers(runs: readonly Run[], today: IsoDate): Piece[][] {
  const framesOf = (numbers: Piece[][]) => new Set(numbers.flat().map((piece) => piece.frame));
  const inLine = numbersIn(runs, today);
  const withTail = inLine.filter((pieces) => !ENDS_IN_FIRST_HALF.test(textIn(pieces)));
  const taken = framesOf(withTail);
  const free = runs.flat().filter((frame) => !taken.has(frame));
  const paired = numbersIn(pairHalves(free), today);
  const joined = framesOf(paired);
  return [
    ...inLine.filter((pieces) => !pieces.every(({ frame }) => joined.has(frame))),
    ...paired,
    ...free.flatMap(unsureNumbers),
  ];
}

/** A number's pieces, and the room that its unread symbols take beside them. */
function outlineNumber(pieces: readonly Piece[]): Point[] {
  const { before, after, stars } = countUnread(textIn(pieces));
  return pieces.flatMap((piece, index) => {
    const { frame } = piece;
    // Symbols that were dropped from a box's text make all before them seem to lie further along.
    const shift = piece.start > 0 ? (after + stars) / 2 : 0;
    const [from, to] = frame.stretchOf(piece);
    return frame.outline([
      from - (index === 0 ? before + shift : 0) * frame.digitWidth,
      to + (index === pieces.length - 1 ? after : 0) * frame.digitWidth,
    ]);
  });
}

/** Finds resident registration numbers, however the recognizer cut or ordered its boxes. */
export function findIdNumbers(page: RecognizedPage, today: IsoDate): IdFindings {
  const frames = page.boxes.map((box) => new BoxFrame(box));
  const runs = joinIntoRuns(frames);
  const numbers = findNumbers(runs, today);
  const cells = findUnreadCells(runs, numbers.flat());

  const region = (kind: IdRegion['kind'], outline: readonly Point[]): IdRegion => ({
    ...toFractions(boundsOf(outline), page),
    kind,
    dismissed: false,
  });
  const regions = [
    ...numbers.map((pieces) => region('number', outlineNumber(pieces))),
    ...cells.map((cell) => region('cell', cell.outline)),
  ];
  const secrets = groupBy([...numbers, ...cells.map((cell) => cell.scraps)].flat(), (piece) => piece.frame);
  const boxes = frames.map((frame) => {
    const spans = secrets.get(frame);
    return spans ? { ...frame.box, text: starDigits(frame.text, spans) } : frame.box;
  });
  return {
    regions: sortBy(
      regions,
      ({ y }) => y,
      ({ x }) => x,
    ),
    redacted: { ...page, boxes },
  };
}
