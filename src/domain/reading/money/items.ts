import { groupBy, sumBy } from '../../collections';
import type { Part } from '../../model/document';
import { nearest } from '../layout/neighbours';
import { isRightOf, linesApart, type Spot } from '../layout/spot';
import type { Label, Sheet } from '../sheet';
import { findWords, vocabularyOf } from '../text/find-words';
import { syllablesOf } from '../text/hangul';
import { isInSentence } from '../text/prose';
import { SAME_ROW, type Grid, type GridRow } from './grid';
import { MAX_ROUNDING } from './sums';

/** A row's heading, and the part that an amount on that row would be. */
interface Heading extends Spot {
  part: Part;
}

/** Rooms of one, two or three beds. 1 is often read as a bar or a bracket. */
const FEW_BEDS = /[123lI|[\]]\s?$/;
const MOST_HEADINGS = 24;

/** The rows of the grid that the plan treats differently, each with what the patient paid for it. */
export function itemParts(
  sheet: Sheet,
  grid: Grid,
  excludedWords: readonly string[],
  roomDays: number,
): Part[] {
  const room: Part = { category: 'upgradedRoom', amount: 0, roomDays };
  const herbal: Part = { category: 'herbal', amount: 0 };
  const headings: Heading[] = [
    ...excludedHeadings(sheet, excludedWords).slice(0, MOST_HEADINGS),
    ...roomLabels(sheet).map((label) => ({ ...label, part: room })),
    ...sheet.labelsFor('herbalMedicine').map((label) => ({ ...label, part: herbal })),
  ];
  const rowsByPart = groupBy(
    grid.items,
    (row) => nearest(headings, (heading) => offsetOf(heading, row))?.part,
  );
  const isReadRight = checkAgainstTotals(grid);
  return [...rowsByPart].flatMap(([part, rows]) => {
    // A shared room's insured cost is ordinary care: only the surcharge is an upgrade.
    const amount = sumBy(
      rows.filter(isReadRight),
      (row) => row.uninsured + (part === room ? 0 : row.copayment),
    );
    return part && amount > 0 ? [{ ...part, amount }] : [];
  });
}

function offsetOf(heading: Spot, { first }: GridRow): number {
  const lines = linesApart(heading, first);
  return lines < SAME_ROW && isRightOf(heading, first) ? lines : Infinity;
}

function excludedHeadings(sheet: Sheet, words: readonly string[]): Heading[] {
  const vocabulary = vocabularyOf(
    Object.fromEntries(words.map((word) => [word, syllablesOf(word.normalize('NFC'))])),
  );
  const found = sheet.rows
    .flatMap((row) => findWords(row, vocabulary))
    .filter((word) => (word.isExact || word.spelling.length > 2) && !isInSentence(word));
  return [...groupBy(found, (word) => word.value)].flatMap(([item, places]) => {
    const part: Part = { category: 'uncovered', amount: 0, reason: 'excludedItem', item };
    return places.map((place) => ({ ...place, part }));
  });
}

function roomLabels(sheet: Sheet): Label[] {
  const small = sheet.labelsFor('beds').filter(({ row, start }) => FEW_BEDS.test(row.text.slice(0, start)));
  return [...sheet.labelsFor('privateRoom'), ...small];
}

/** A row's digits are right where its columns add up. Failing that, a clearly read round price will do. */
function checkAgainstTotals({ items, totals, addsUp }: Grid): (row: GridRow) => boolean {
  const isBalanced = (column: 'copayment' | 'uninsured') =>
    totals !== undefined && Math.abs(sumBy(items, (row) => row[column]) - totals[column]) <= MAX_ROUNDING;
  const [copayments, uninsured] = [isBalanced('copayment'), isBalanced('uninsured')];
  const most = addsUp && totals ? totals.uninsured : Infinity;
  return (row) => {
    const isPlausible = !row.first.isDoubtful && row.uninsured % 100 === 0 && row.uninsured <= most;
    return (row.copayment === 0 || copayments) && (uninsured || isPlausible);
  };
}
