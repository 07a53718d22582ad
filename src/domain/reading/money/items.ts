import { groupBy, sumBy } from '../../collections';
import type { Part } from '../../model/document';
import { nearest } from '../layout/neighbours';
import { isRightOf, linesApart, type Spot } from '../layout/spot';
import type { Amount, Label, Sheet } from '../sheet';
import { findWords, vocabularyOf } from '../text/find-words';
import { syllablesOf } from '../text/hangul';
import { isInSentence } from '../text/prose';
import { splitByPayer, type Grid } from './grid';

/** In heights of the text. Rows lie little more than one apart. */
const SAME_ROW = 0.45;
/** Rooms of one, two or three beds. 1 is often read as a bar or a bracket. */
const FEW_BEDS = /[123lI|[\]]\s?$/;

/** The rows of the grid that the plan treats differently, each with what the patient paid for it. */
export function itemParts(
  sheet: Sheet,
  grid: Grid,
  excludedWords: readonly string[],
  roomDays: number,
): Part[] {
  const unclaimed = new Set(grid.lines.filter(([first]) => first !== grid.totals[0]));
  const claim = (heading: Spot) => {
    const line = nearest([...unclaimed], ([first]) =>
      first && isOnRow(heading, first) ? linesApart(heading, first) : Infinity,
    );
    if (line) unclaimed.delete(line);
    return splitByPayer(grid, line ?? []);
  };
  const patientsShare = (heading: Spot) => {
    const { copayment, uninsured } = claim(heading);
    return copayment + uninsured;
  };

  const vocabulary = vocabularyOf(
    Object.fromEntries(excludedWords.map((word) => [word, syllablesOf(word.normalize('NFC'))])),
  );
  const excluded = sheet.rows
    .flatMap((row) => findWords(row, vocabulary))
    .filter((word) => !isInSentence(word));
  const parts: Part[] = [
    ...[...groupBy(excluded.slice(0, 12), (word) => word.value)].map(([item, headings]): Part => ({
      category: 'uncovered',
      amount: sumBy(headings, patientsShare),
      reason: 'excludedItem',
      item,
    })),
    {
      category: 'upgradedRoom',
      amount: sumBy(roomHeadings(sheet), (heading) => claim(heading).uninsured),
      roomDays,
    },
    { category: 'herbal', amount: sumBy(sheet.labelsFor('herbalMedicine'), patientsShare) },
  ];
  return parts.filter((part) => part.amount > 0);
}

function isOnRow(heading: Spot, amount: Amount): boolean {
  return isRightOf(heading, amount) && linesApart(heading, amount) < SAME_ROW;
}

function roomHeadings(sheet: Sheet): Label[] {
  const small = sheet.labelsFor('beds').filter(({ row, start }) => FEW_BEDS.test(row.text.slice(0, start)));
  return [...sheet.labelsFor('privateRoom'), ...small];
}
