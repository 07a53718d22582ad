import { sumBy } from '../../collections';
import type { Part } from '../../model/document';
import type { Form } from '../fields/form';
import type { Verdict } from '../fields/verdict';
import type { LabelName } from '../labels';
import type { Amount, Sheet } from '../sheet';
import { readDeductions } from './deductions';
import { largestFirst, weighEvidence } from './evidence';
import { priceList } from './grid';
import { hospitalEvidence, readHospitalBill } from './hospital-bill';
import { findHeadings } from './item-headings';
import { hasLostItem, readItems } from './items';
import { amountsFor } from './pairing';
import { shortBillEvidence } from './short-bill';

export interface Money {
  patientPaid: Verdict<number>;
  parts: Part[];
  alreadyPaid?: number;
}

const FEW_ITEMS = 3;

export function readMoney(
  sheet: Sheet,
  form: Form,
  excludedWords: readonly string[],
  roomDays: number,
): Money {
  if (form !== 'hospitalReceipt' && form !== 'pharmacyReceipt') {
    return { patientPaid: { doubt: null, others: figuresToOffer(sheet, form) }, parts: [] };
  }
  const bill = hasGrid(sheet, form) ? readHospitalBill(sheet) : undefined;
  const patientPaid = weighEvidence(sheet, bill ? hospitalEvidence(sheet, bill) : shortBillEvidence(sheet));
  const total = patientPaid.chosen;
  if (!total || patientPaid.doubt === 'largestAmount') return { patientPaid, parts: [] };

  const { alreadyPaid, notPaid, isExplained } = readDeductions(sheet, total, patientPaid.doubt === null);
  const grid = bill?.grid ?? priceList(sheet);
  // A medicine bag's notes on its drugs are level with amounts that are not theirs.
  const headings = form === 'hospitalReceipt' ? findHeadings(sheet, grid, excludedWords, roomDays) : [];
  const items = readItems(sheet, grid, headings, total.value);
  const sure = items.filter((item) => item.isSure).map((item) => item.part);
  const proposed = sumBy([...sure, ...notPaid], (part) => part.amount) <= total.value ? sure : [];
  // An item or a discount that is seen but left out would be claimed in full, so the user has to look.
  const isWhole = isExplained && proposed.length === items.length && !hasLostItem(grid, headings);
  const doubt = patientPaid.doubt ?? (isWhole ? null : 'sumsDisagree');
  return { patientPaid: { ...patientPaid, doubt }, alreadyPaid, parts: [...proposed, ...notPaid] };
}

/** Other papers repeat a receipt's money, so their figures are only offered. A prescription's are all codes. */
function figuresToOffer(sheet: Sheet, form: Form): Amount[] {
  if (form === 'prescription') return [];
  const labelled = amountsFor(sheet, 'patientTotal', 'received', 'certificateWord', 'sum');
  return [...labelled, ...largestFirst(sheet).filter((amount) => amount.isGrouped)];
}

/** Most hospitals use the long form with a grid, and most pharmacies the short one, but either may use the other. */
function hasGrid(sheet: Sheet, form: Form): boolean {
  const has = (name: LabelName) => sheet.labelsFor(name).length > 0;
  if (form === 'pharmacyReceipt') return has('patientTotal') && has('alreadyPaid');
  return has('patientTotal') || has('alreadyPaid') || sheet.labelsFor('gridRow').length > FEW_ITEMS;
}
