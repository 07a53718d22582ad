import type { Part } from '../../model/document';
import { namesOfItem } from '../excluded-words';
import { findInRows, type Printed } from '../layout/rows';
import { linesBelow, type Spot } from '../layout/spot';
import type { Sheet } from '../sheet';
import { cleanText } from '../text/clean';
import { findWords, vocabularyOf } from '../text/find-words';
import { isInSentence } from '../text/prose';
import type { Grid } from './grid';

/** A row's heading, and the part that an amount on that row would be. */
export interface Heading extends Spot {
  part: Part;
}

const MOST_HEADINGS = 24;
/** A ward of four beds or more (이상) is the standard, not an upgrade. */
const WARD = /[4-9]\s?인|이상/;
/** In heights of the text: the least step to the next row, and the most that the rows of rooms span. */
const NEXT_ROW = 0.7;
const ROOM_ROWS = 7;

/** The headings of the rows that the plan treats differently. */
export function findHeadings(
  sheet: Sheet,
  grid: Grid,
  excludedWords: readonly string[],
  roomDays: number,
): Heading[] {
  const as = (part: Part, spots: readonly Spot[]) => spots.map((spot) => ({ ...spot, part }));
  const excluded = excludedWords.flatMap((item) =>
    as({ category: 'uncovered', amount: 0, reason: 'excludedItem', item }, itemHeadings(sheet, item)),
  );
  return [
    ...excluded.slice(0, MOST_HEADINGS),
    ...as({ category: 'upgradedRoom', amount: 0, roomDays }, roomHeadings(sheet, grid)),
    ...as({ category: 'herbal', amount: 0 }, sheet.labelsFor('herbalMedicine')),
  ];
}

function itemHeadings(sheet: Sheet, item: string): Spot[] {
  return namesOfItem(item)
    .flatMap((word) => placesOf(sheet, word))
    .filter((place) => !isInSentence(place));
}

/** Only a Korean word of three syllables or more can be told from others once it is misread. */
function placesOf({ rows }: Sheet, word: string): Printed<unknown>[] {
  const letters = cleanText(word).replace(/[^가-힣A-Za-z0-9]/g, '');
  if (/^[가-힣]{3,}$/.test(letters)) {
    const vocabulary = vocabularyOf({ word: letters });
    const twoSyllables = new RegExp(`[${letters}].{0,4}[${letters}]`);
    return rows.filter((row) => twoSyllables.test(row.text)).flatMap((row) => findWords(row, vocabulary));
  }
  return letters ? findInRows(rows, new RegExp(letters.split('').join('[ .·-]*'), 'gi'), () => word) : [];
}

/** The rows between the consultation and the meals are the rooms, however their small headings were read. */
function roomHeadings(sheet: Sheet, { items }: Grid): Spot[] {
  const [consultation, meals] = ['진찰료', '식대'].map((word) =>
    sheet.labelsFor('gridRow').find((label) => label.spelling === word),
  );
  const between =
    consultation && meals && linesBelow(consultation, meals) < ROOM_ROWS
      ? items
          .map(({ first: { y, row } }) => ({ ...consultation, y, row }))
          .filter((spot) => Math.min(linesBelow(consultation, spot), linesBelow(spot, meals)) > NEXT_ROW)
      : [];
  return [...sheet.labelsFor('room'), ...between].filter(({ row }) => !WARD.test(row.text));
}
