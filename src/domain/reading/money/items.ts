import { groupBy, sumBy } from '../../collections';
import type { Part } from '../../model/document';
import { nearest } from '../layout/neighbours';
import { findInRows, type Printed } from '../layout/rows';
import { isRightOf, linesApart, type Spot } from '../layout/spot';
import type { Label, Sheet } from '../sheet';
import { cleanText } from '../text/clean';
import { findWords, vocabularyOf } from '../text/find-words';
import { isInSentence } from '../text/prose';
import { SAME_ROW, type Grid, type GridRow } from './grid';
import { MAX_ROUNDING } from './sums';

/** A row's heading, and the part that an amount on that row would be. */
interface Heading extends Spot {
  part: Part;
}

/** Rooms of one, two or three beds. 1 is often read as a bar or a bracket. */
const FEW_BEDS = /[123lI|[\]]\s?$/;
const ROUND_PRICE = 1_000;
const MOST_HEADINGS = 24;

/** The rows of the grid that the plan treats differently, each with what the patient paid for it. */
export function itemParts(
  sheet: Sheet,
  grid: Grid,
  excludedWords: readonly string[],
  roomDays: number,
): { part: Part; isSure: boolean }[] {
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
    const counted = part === room ? rows.map((row) => ({ ...row, copayment: 0 })) : rows;
    const amount = sumBy(counted, (row) => row.copayment + row.uninsured);
    return part && amount > 0 ? [{ part: { ...part, amount }, isSure: counted.every(isReadRight) }] : [];
  });
}

function offsetOf(heading: Spot, { first }: GridRow): number {
  const lines = linesApart(heading, first);
  return lines < SAME_ROW && isRightOf(heading, first) ? lines : Infinity;
}

function excludedHeadings(sheet: Sheet, words: readonly string[]): Heading[] {
  return words.flatMap((item) => {
    const part: Part = { category: 'uncovered', amount: 0, reason: 'excludedItem', item };
    return placesOf(sheet, item).flatMap((place) => (isInSentence(place) ? [] : [{ ...place, part }]));
  });
}

/** Only a Korean word of three syllables or more can be told from others once it is misread. */
function placesOf({ rows }: Sheet, word: string): Printed<unknown>[] {
  const letters = cleanText(word).replace(/[^가-힣A-Za-z0-9]/g, '');
  if (/^[가-힣]{3,}$/.test(letters)) {
    const vocabulary = vocabularyOf({ word: letters });
    const anySyllable = new RegExp(`[${letters}]`);
    return rows.filter((row) => anySyllable.test(row.text)).flatMap((row) => findWords(row, vocabulary));
  }
  return letters ? findInRows(rows, new RegExp(letters.split('').join('[ .·-]*'), 'gi'), () => word) : [];
}

function roomLabels(sheet: Sheet): Label[] {
  const small = sheet.labelsFor('beds').filter(({ row, start }) => FEW_BEDS.test(row.text.slice(0, start)));
  return [...sheet.labelsFor('privateRoom'), ...small];
}

/** A row's digits are right where its columns add up. Without proven totals, a clear round price will do. */
function checkAgainstTotals({ items, totals, addsUp }: Grid): (row: GridRow) => boolean {
  const shortfall = (column: 'copayment' | 'uninsured') =>
    (totals?.[column] ?? Infinity) - sumBy(items, (row) => row[column]);
  const copaymentsAddUp = Math.abs(shortfall('copayment')) <= MAX_ROUNDING;
  const uninsuredAddUp = shortfall('uninsured') === 0;
  return ({ first, copayment, uninsured }) => {
    if (copayment > 0 && !copaymentsAddUp) return false;
    if (uninsuredAddUp || uninsured === 0 || uninsured === totals?.uninsured) return true;
    return !addsUp && !first.isDoubtful && uninsured % ROUND_PRICE === 0;
  };
}
