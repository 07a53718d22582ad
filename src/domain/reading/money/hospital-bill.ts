import { maxBy, unique } from '../../collections';
import type { LabelName } from '../labels';
import { nearest } from '../layout/neighbours';
import { isRightOf, linesBelow } from '../layout/spot';
import type { Amount, Sheet } from '../sheet';
import { columnThrough, columnUnder } from './columns';
import { workedOut, type Evidence } from './evidence';
import { readGrid, type Grid } from './grid';
import { amountsFor, firstAmountFor, SETTLING_LABELS } from './pairing';
import { fitOf, MAX_ROUNDING, roundingsOf } from './sums';

/** The money on a hospital receipt: a grid of costs, and right of it a column that works out what to pay. */
export interface HospitalBill {
  grid: Grid;
  /** That column from the top: the total cost, the patient's total, deductions, the money due and paid. */
  summary: Amount[];
  cost?: Amount;
}

const COST_LABELS: LabelName[] = ['totalCost', 'medicineCost'];
const SUMMARY_LABELS: LabelName[] = [...COST_LABELS, 'patientTotal', 'due'];

const LONGEST_SUMMARY = 12;
/** In heights of the text: how far under the amount before it the patient's total stands, at most. */
const NEXT_CELL = 5;

export function readHospitalBill(sheet: Sheet): HospitalBill {
  const labelled = amountsFor(sheet, ...SUMMARY_LABELS, 'alreadyPaid', 'paymentMethod');
  // A landscape sheet repeats its totals on a stub, which lies further from the grid.
  const [item] = sheet.labelsFor('gridRow');
  const inner =
    nearest(labelled, (amount) => (item && isRightOf(item, amount) ? amount.right : Infinity)) ?? labelled[0];
  if (!inner) return { grid: { items: [], addsUp: false, isAskew: false }, summary: [] };

  const column = columnThrough(sheet, inner);
  const top = column.find((amount) => labelled.includes(amount)) ?? inner;
  const above = column.filter(
    ({ y, value, isGrouped }) => y < top.y && value >= top.value && isGrouped === top.isGrouped,
  );
  const cost =
    amountsFor(sheet, ...COST_LABELS).find((amount) => column.includes(amount)) ??
    maxBy(above, (amount) => amount.value);
  const summary = column.slice(column.indexOf(cost ?? top)).slice(0, LONGEST_SUMMARY);
  const beyondGrid = sheet.labelsFor(...SUMMARY_LABELS).filter((label) => item && isRightOf(item, label));
  const edge = Math.min(inner.right, ...beyondGrid.map((label) => (label.left + label.right) / 2));
  const rest = sheet.amounts.filter((amount) => amount.right < inner.right && !summary.includes(amount));
  return { grid: readGrid(sheet, rest, cost, edge), summary, cost };
}

export function hospitalEvidence(sheet: Sheet, bill: HospitalBill): Evidence[] {
  const labelled = amountsFor(sheet, 'patientTotal');
  const inPlace = amountInPlace(sheet, bill);
  const shares = patientShares(sheet, bill);
  const discount = firstAmountFor(sheet, 'discount');
  const deducted = discount + firstAmountFor(sheet, 'alreadyPaid');
  const workedBack = amountsFor(sheet, ...SETTLING_LABELS)
    .filter((amount) => deducted > 0 && bill.summary.includes(amount))
    .map((amount) => ({ ...(labelled[0] ?? amount), value: amount.value + deducted }));

  const printed = unique([...labelled, ...bill.summary]).map((amount): Evidence => {
    const isLabelled = labelled.includes(amount);
    const isSame = (other: Amount) => other.value === amount.value;
    // Some vendors take a discount off before this total.
    const results = isLabelled ? shares.flatMap((share) => [share, share - discount]) : shares;
    return {
      amount,
      isLabelled,
      isInPlace: amount === inPlace,
      sums: checkSums(amount.value, results, bill.grid),
      repeats: [...columnUnder(sheet, amount), ...workedBack].filter(isSame).length,
    };
  });
  // Where its own cell is misread, the money paid and the deductions still come to the total.
  const unprinted = workedBack.flatMap((amount): Evidence[] => {
    const sums = fitOf(amount.value, shares);
    return sums ? [workedOut(amount, sums)] : [];
  });
  return [...printed, ...unprinted];
}

/** The patient's total comes straight after the total cost or, on the 2024 form, after the insurer's total. */
function amountInPlace(sheet: Sheet, { summary, cost, grid }: HospitalBill): Amount | undefined {
  const [, second, third] = summary;
  if (!cost || !second) return undefined;
  const isInsurers =
    second.value === grid.totals?.insurerShare || amountsFor(sheet, 'insurerShare').includes(second);
  const [before, amount] = isInsurers ? [second, third] : [cost, second];
  if (!amount || linesBelow(before, amount) > NEXT_CELL) return undefined;
  return amountsFor(sheet, 'alreadyPaid', 'discount', 'due').includes(amount) ? undefined : amount;
}

/** The patient's total worked out in each way that the paper allows, so that a misread cell spoils only some. */
function patientShares(sheet: Sheet, { grid: { totals }, cost }: HospitalBill): number[] {
  const insurerShares = amountsFor(sheet, 'insurerShare').map((amount) => amount.value);
  if (totals?.insurerShare) insurerShares.push(totals.insurerShare);
  const shares = cost ? insurerShares.map((share) => cost.value - share) : [];
  if (totals) shares.push(totals.copayment + totals.uninsured);
  const overCeiling = firstAmountFor(sheet, 'overCeiling');
  return shares.filter((share) => share > 0).flatMap((share) => [share - overCeiling, share]);
}

function checkSums(value: number, results: readonly number[], { totals, addsUp }: Grid): Evidence['sums'] {
  const fit = fitOf(value, results);
  if (fit) return fit;
  // Some vendors round only the co-payment.
  if (totals?.copayment && roundingsOf(totals.copayment).includes(value - totals.uninsured)) return 'rounded';
  if (results.length === 0) return 'unknown';
  return addsUp && results.every((result) => Math.abs(result - value) > MAX_ROUNDING)
    ? 'disagree'
    : 'unmatched';
}
