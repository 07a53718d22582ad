import { sumBy } from '../../collections';
import type { Part } from '../../model/document';
import type { Form } from '../fields/form';
import type { Verdict } from '../fields/verdict';
import type { Sheet } from '../sheet';
import { readDeductions } from './deductions';
import { largestFirst, weighEvidence } from './evidence';
import { hospitalEvidence, readHospitalBill } from './hospital-bill';
import { itemParts } from './items';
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
    // Other papers repeat a receipt's money, so their figures are only offered.
    const others = [
      ...amountsFor(sheet, 'patientTotal', 'received', 'certificateWord', 'sum'),
      ...largestFirst(sheet),
    ];
    return { patientPaid: { doubt: form === 'unknown' ? 'notFound' : null, others }, parts: [] };
  }
  const isFullForm =
    form === 'hospitalReceipt' &&
    (sheet.labelsFor('patientTotal', 'alreadyPaid').length > 0 ||
      sheet.labelsFor('gridRow').length > FEW_ITEMS);
  const bill = isFullForm ? readHospitalBill(sheet) : undefined;
  const patientPaid = weighEvidence(sheet, bill ? hospitalEvidence(sheet, bill) : shortBillEvidence(sheet));
  const total = patientPaid.chosen;
  if (!total || patientPaid.doubt === 'largestAmount') return { patientPaid, parts: [] };

  const { alreadyPaid, notPaid } = readDeductions(sheet, total, patientPaid.doubt === null);
  const items = bill ? itemParts(sheet, bill.grid, excludedWords, roomDays) : [];
  const sure = items.filter((item) => item.isSure).map((item) => item.part);
  const proposed = sumBy([...sure, ...notPaid], (part) => part.amount) <= total.value ? sure : [];
  // An item that is seen but left out would be claimed in full, so the user has to look.
  const doubt = patientPaid.doubt ?? (proposed.length < items.length ? 'sumsDisagree' : null);
  return { patientPaid: { ...patientPaid, doubt }, alreadyPaid, parts: [...proposed, ...notPaid] };
}
