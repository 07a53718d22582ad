import { groupBy, sumBy } from '../../collections';
import type { Part } from '../../model/document';
import { nearest } from '../layout/neighbours';
import { gapBetween, isRightOf, linesApart, type Spot } from '../layout/spot';
import type { Sheet } from '../sheet';
import { SAME_ROW, type Grid, type GridRow } from './grid';
import type { Heading } from './item-headings';
import { fitOf, MAX_ROUNDING } from './sums';

export interface Item {
  part: Part;
  /** Its amounts are clearly on its row, and their digits are borne out. */
  isSure: boolean;
}

/** In heights of the text: an amount further than this from a heading is on another row. */
const OTHER_ROW = 0.75;
const ROUND_PRICE = 1_000;

/** What the patient paid under each of the headings. A row that is printed empty gives nothing. */
export function readItems(
  sheet: Sheet,
  grid: Grid,
  headings: readonly Heading[],
  patientTotal: number,
): Item[] {
  const ordinary = sheet.labels.filter((label) => label.value === 'gridRow');
  const isReadRight = checkAgainstTotals(grid, patientTotal);
  const rows = grid.items.flatMap((row) => {
    const heading = nearest(headings, (each) => offsetOf(each, row));
    if (!heading) return [];
    const offset = offsetOf(heading, row);
    const rivals = ordinary
      .filter((label) => isAboveOrBelow(heading, label))
      .map((label) => offsetOf(label, row));
    if (rivals.some((rival) => rival < offset)) return [];
    // A shared room's insured cost is ordinary care: only the surcharge is an upgrade.
    const counted = heading.part.category === 'upgradedRoom' ? { ...row, copayment: 0 } : row;
    const isSure = offset < SAME_ROW && !grid.isAskew && isReadRight(counted);
    return [{ part: heading.part, amount: counted.copayment + counted.uninsured, isSure }];
  });
  const charged = rows.filter((row) => row.amount > 0);
  return [...groupBy(charged, (row) => row.part)].map(([part, group]) => ({
    part: { ...part, amount: sumBy(group, (row) => row.amount) },
    isSure: group.every((row) => row.isSure),
  }));
}

/** The totals show that an uninsured amount was not read, and it may be one of the headings'. */
export function hasLostItem(grid: Grid, headings: readonly Heading[]): boolean {
  // Every form has a row for rooms, but only a stay fills it.
  const canBeCharged = headings.some(({ part }) => part.category !== 'upgradedRoom' || part.roomDays > 1);
  return canBeCharged && grid.addsUp && shortfallOf(grid, 'uninsured') >= ROUND_PRICE;
}

function shortfallOf({ items, totals }: Grid, column: 'copayment' | 'uninsured'): number {
  return (totals?.[column] ?? Infinity) - sumBy(items, (row) => row[column]);
}

function offsetOf(heading: Spot, { first }: GridRow): number {
  const lines = linesApart(heading, first);
  return lines < OTHER_ROW && isRightOf(heading, first) ? lines : Infinity;
}

function isAboveOrBelow(a: Spot, b: Spot): boolean {
  return linesApart(a, b) > SAME_ROW && gapBetween(a, b) < 2;
}

/** A row's digits are right where the rows add up. Failing that, a clear round price that fits the totals will do. */
function checkAgainstTotals(grid: Grid, patientTotal: number): (row: GridRow) => boolean {
  const allUninsured = grid.totals?.uninsured ?? 0;
  const owed = sumBy(grid.items, (row) => row.copayment + row.uninsured);
  const copaymentsAddUp = Math.abs(shortfallOf(grid, 'copayment')) <= MAX_ROUNDING;
  const shortfall = shortfallOf(grid, 'uninsured');
  const fitsTotals = allUninsured === 0 || (grid.addsUp && shortfall >= ROUND_PRICE);
  return ({ first, copayment, uninsured }) => {
    if (fitOf(patientTotal, [owed]) && uninsured % ROUND_PRICE === 0) return true;
    if (copayment > 0 && !copaymentsAddUp) return false;
    if (shortfall === 0 || uninsured === 0 || uninsured === allUninsured) return true;
    // Without a thousands separator, a price that lost a trailing zero is still round.
    const mayLackZero = !first.isGrouped && uninsured * 10 <= uninsured + shortfall;
    return fitsTotals && !first.isDoubtful && !mayLackZero && uninsured % ROUND_PRICE === 0;
  };
}
