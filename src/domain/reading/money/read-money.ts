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
import { pharmacyEvidence } from './pharmacy-bill';

export interface Money {
  patientPaid: Verdict<number>;
  parts: Part[];
  alreadyPaid?: number;
}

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
  const bill = form === 'hospitalReceipt' ? readHospitalBill(sheet) : undefined;
  const patientPaid = weighEvidence(sheet, bill ? hospitalEvidence(sheet, bill) : pharmacyEvidence(sheet));
  const total = patientPaid.chosen;
  if (!total || patientPaid.doubt === 'largestAmount') return { patientPaid, parts: [] };

  const { alreadyPaid, notPaid } = readDeductions(sheet, total, patientPaid.doubt === null);
  const parts = [...(bill ? itemParts(sheet, bill.grid, excludedWords, roomDays) : []), ...notPaid];
  return {
    patientPaid,
    alreadyPaid,
    parts: sumBy(parts, (part) => part.amount) <= total.value ? parts : notPaid,
  };
}
