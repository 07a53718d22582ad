import { maxBy } from '../../collections';
import type { LabelName } from '../labels';
import { nearest } from '../layout/neighbours';
import { gapBetween, isRightOf, linesBelow } from '../layout/spot';
import type { Amount, Sheet } from '../sheet';
import type { Evidence } from './evidence';
import { MAX_ROUNDING, readGrid, sumOf, type Grid } from './grid';
import { amountsFor, columnThrough, columnUnder, isRoundedFrom, LEAST_AMOUNT } from './pairing';

/** The money on a hospital receipt: a grid of costs, and beside it a column that works out what to pay. */
export interface HospitalBill {
  grid: Grid;
  /** That column from the top: the total cost, the patient's total, deductions, the money due and paid. */
  summary: Amount[];
  cost?: Amount;
}

/** Labels that only the summary has, the surest first. */
const SUMMARY_LABELS: LabelName[] = ['totalCost', 'patientTotal', 'due', 'alreadyPaid', 'paymentMethod'];
/** In heights of the text: how far under the amount before it the patient's total stands, at most. */
const NEXT_CELL = 4;

export function readHospitalBill(sheet: Sheet): HospitalBill {
  const labelled = amountsFor(sheet, ...SUMMARY_LABELS);
  // A landscape sheet repeats its totals on a stub, which lies further from the grid.
  const [gridRow] = sheet.labelsFor('gridRow');
  const inner = nearest(labelled, (amount) =>
    gridRow ? gapBetween(gridRow, amount) + (isRightOf(gridRow, amount) ? 0 : 1000) : 0,
  );
  const column = inner ? columnThrough(sheet, inner) : [];
  const top = column.find((amount) => labelled.includes(amount));
  const above = column.filter(
    (amount) => top && amount.y < top.y && amount.value >= top.value && amount.isGrouped === top.isGrouped,
  );
  const cost =
    amountsFor(sheet, 'totalCost').find((amount) => column.includes(amount)) ??
    maxBy(above, (amount) => amount.value);
  const summary = column.filter((amount) => amount.y >= (cost ?? top ?? amount).y);
  const inGrid = sheet.amounts.filter(
    (amount) => !summary.includes(amount) && (!inner || amount.right < inner.right - inner.height),
  );
  return { grid: readGrid(sheet, inGrid, cost), summary, cost };
}

export function hospitalEvidence(sheet: Sheet, bill: HospitalBill): Evidence[] {
  const labelled = amountsFor(sheet, 'patientTotal');
  const inPlace = amountInPlace(sheet, bill);
  const shares = patientShares(sheet, bill);
  const [due] = amountsFor(sheet, 'due');
  const deductions = amountsFor(sheet, 'alreadyPaid', 'discount');
  const candidates = [...labelled, ...bill.summary.slice(0, 12)].filter(
    (amount) => amount.value >= LEAST_AMOUNT,
  );
  return candidates.map((amount) => {
    const copies = columnUnder(sheet, amount).filter((other) => other.value === amount.value);
    const givesDue = due && deductions.length > 0 && due.value === amount.value - sumOf(deductions);
    return {
      amount,
      isLabelled: labelled.includes(amount),
      isInPlace: amount === inPlace,
      sums: checkSums(amount.value, shares, bill.grid),
      repeats: copies.length + (givesDue ? 1 : 0),
    };
  });
}

/** The patient's total comes straight after the total cost or, on the 2024 form, after the insurer's total. */
function amountInPlace(sheet: Sheet, { summary, cost, grid }: HospitalBill): Amount | undefined {
  const [, second, third] = summary;
  if (!cost || !second) return undefined;
  const isInsurers =
    second.value === grid.insurerShare?.value || amountsFor(sheet, 'insurerShare').includes(second);
  const [before, amount] = isInsurers ? [second, third] : [cost, second];
  return amount && linesBelow(before, amount) < NEXT_CELL ? amount : undefined;
}

/** The patient's total worked out in each way that the paper allows, so that one misread cell spoils only some. */
function patientShares(sheet: Sheet, { grid, cost }: HospitalBill): number[] {
  const costs = [cost?.value ?? 0, sumOf(grid.totals)].filter(Boolean);
  const insurerShares = amountsFor(sheet, 'insurerShare').map((amount) => amount.value);
  if (grid.insurerShare || grid.addsUp) insurerShares.push(grid.insurerShare?.value ?? 0);
  const overCeiling = amountsFor(sheet, 'overCeiling')[0]?.value ?? 0;
  return costs.flatMap((total) => insurerShares.map((share) => total - share - overCeiling));
}

function checkSums(value: number, shares: readonly number[], grid: Grid): Evidence['sums'] {
  if (shares.includes(value)) return 'exact';
  if (shares.some((share) => isRoundedFrom(share, value))) return 'rounded';
  return grid.addsUp && shares.every((share) => Math.abs(share - value) > MAX_ROUNDING)
    ? 'disagree'
    : 'unknown';
}
