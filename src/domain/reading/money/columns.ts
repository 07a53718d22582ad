import { gapBetween, linesApart, type Spot } from '../layout/spot';
import type { Amount, Sheet } from '../sheet';

/** In heights of the text. */
const COLUMN_GAP = 1;
const LEAST_STEP = 0.4;

export function isSameColumn(a: Spot, b: Spot): boolean {
  return gapBetween(a, b) < COLUMN_GAP && linesApart(a, b) > LEAST_STEP;
}

/** The amounts under one, from the top. */
export function columnUnder(sheet: Sheet, top: Amount): Amount[] {
  return follow(
    top,
    sheet.amounts.filter((amount) => amount.y > top.y),
  );
}

export function columnThrough(sheet: Sheet, middle: Amount): Amount[] {
  const upwards = sheet.amounts.filter((amount) => amount.y < middle.y).reverse();
  return [...follow(middle, upwards).reverse(), middle, ...columnUnder(sheet, middle)];
}

/** Goes from each amount to the next, since a photographed column leans. */
function follow(start: Amount, amounts: readonly Amount[]): Amount[] {
  let last = start;
  return amounts.filter((amount) => {
    if (!isSameColumn(last, amount)) return false;
    last = amount;
    return true;
  });
}
