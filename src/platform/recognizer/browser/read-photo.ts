import pLimit from 'p-limit';

import { sortBy } from '@/domain/collections';
import type { Size, Turn } from '@/domain/geometry';
import { turnBack, turnPage, turnSize, uprightTurn } from '@/domain/orientation';
import type { TextBox } from '@/domain/recognition';

import { findLines } from './find-lines';
import { weightOf } from './glyphs';
import { cornersOf, type LineBox } from './line-box';
import { mapText, overviewSize } from './map-text';
import type { ColourImage, Models } from './models';
import { glanceAt, readLine } from './read-line';

export interface Photo extends Size {
  /** Its pixels, turned and then scaled to a size. */
  draw(size: Size, turn: Turn): ColourImage;
}

interface Layout {
  image: ColourImage;
  lines: LineBox[];
}

/** Enough that a line is always cut and waiting when a model comes free. */
const LINES_AT_ONCE = 12;
const TRIAL_LINES = 8;
/** Width over height of a line long enough to show its way up, and short enough to be quick. */
const TRIAL_SHAPE = 4.5;
/** A page in another script is noise either way up, and is left as it lies. */
const CLEAR_LEAD = { times: 1.2, plus: 2 };

/** Finds the lines of a photo, any way up, and reads each by itself. */
export async function readPhoto(models: Models, photo: Photo, signal: AbortSignal): Promise<TextBox[]> {
  const asTaken = await layOut(models, photo, 0);
  signal.throwIfAborted();
  const turn = await findTurn(models, asTaken);
  const { image, lines } = turn === 0 ? asTaken : await layOut(models, photo, turn);
  const boxes = await pLimit(LINES_AT_ONCE).map(lines, (line) => {
    signal.throwIfAborted();
    return readLine(models, image, line);
  });
  const page = { width: image.width, height: image.height, boxes: boxes.flat() };
  return [...turnPage(page, turnBack(turn)).boxes];
}

async function layOut(models: Models, photo: Photo, turn: Turn): Promise<Layout> {
  const size = turnSize(photo, turn);
  const map = await mapText(models, photo.draw(overviewSize(size), turn));
  return { image: photo.draw(size, turn), lines: findLines(map, size) };
}

/** Reads a few lines both ways, and takes the way that gives more sure text. */
async function findTurn(models: Models, { image, lines }: Layout): Promise<Turn> {
  const forwards = sortBy(lines, ({ width, height }) => Math.abs(width / height - TRIAL_SHAPE)).slice(
    0,
    TRIAL_LINES,
  );
  const backwards = forwards.map((line) => ({ ...line, angle: line.angle + Math.PI }));
  const score = async (trial: LineBox[]): Promise<number> => {
    const glyphs = await Promise.all(trial.map((line) => glanceAt(models, image, line)));
    return weightOf(glyphs.flat());
  };
  const [ahead, back] = await Promise.all([score(forwards), score(backwards)]);
  return uprightTurn(
    (back < CLEAR_LEAD.times * ahead + CLEAR_LEAD.plus ? forwards : backwards).map((line) => ({
      text: '-',
      corners: cornersOf(line),
    })),
  );
}
