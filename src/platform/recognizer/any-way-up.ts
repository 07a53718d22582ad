import { sumBy, unique } from '@/domain/collections';
import { isFailure } from '@/domain/failure';
import type { Point, Turn } from '@/domain/geometry';
import { turnBack, turnPage, uprightTurn } from '@/domain/orientation';
import type { TextBox } from '@/domain/recognition';

import { withEditedFile } from '../images/edit-file';

/** Treatment, patient, amount, share, total, number, name, date, receipt, prescription, card, pharmacy, clinic. */
const COMMON_WORDS = /진료|환자|금액|부담|합계|총액|번호|성명|일자|영수|처방|카드|약국|[의병]원/g;
/** Upside-down Hangul still reads as syllables, but hardly ever as words. */
const ENOUGH_WORDS = 2;

/**
 * ML Kit promises to read only upright text. So where the text lies another way or makes no sense, turned
 * copies are read too. The boxes are given in the image as it is.
 */
export async function readAnyWayUp(
  uri: string,
  read: (uri: string) => Promise<TextBox[]>,
): Promise<TextBox[]> {
  const readTurned = (turn: Turn): Promise<TextBox[]> =>
    withEditedFile(uri, { turn }, async (copy) => [
      ...turnPage({ ...copy, boxes: await read(copy.uri) }, turnBack(turn)).boxes,
    ]).catch((error: unknown) => {
      if (isFailure(error, 'cancelled')) throw error;
      // What was read already may hold an ID number, so it must not be lost with a copy that failed.
      return [];
    });

  let best = await read(uri);
  for (const turn of unique<Turn>([uprightTurn(best), 90, 270, 180])) {
    const boxes = turn === 0 ? best : await readTurned(turn);
    if (countWords(boxes) > countWords(best)) best = boxes;
    if (countWords(best) >= ENOUGH_WORDS) break;
  }
  return best;
}

/** A box that is taller than it is long does not show which way its word runs. */
function countWords(boxes: readonly TextBox[]): number {
  const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
  return sumBy(boxes, ({ text, corners: [start, end, below] }) =>
    distance(start, end) > distance(end, below) ? (text.match(COMMON_WORDS)?.length ?? 0) : 0,
  );
}
