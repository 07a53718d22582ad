import type { IsoDate } from '../dates';
import { boundsOf, toFractions } from '../geometry';
import type { PaperMarks } from '../model/document';
import type { RecognizedPage } from '../recognition';
import { readForm } from './fields/form';
import { readKind, readName } from './fields/institution';
import { judgeLegibility } from './fields/legibility';
import { readBusinessNumber, readPageNumber, readPatientName, readReceiptNumber } from './fields/marks';
import { labelDates } from './fields/paper-dates';
import { readPaymentDate } from './fields/payment-date';
import { daysOfStay, readBillKind } from './fields/stay';
import { readTreatmentDate } from './fields/treatment-date';
import { toField } from './fields/verdict';
import { readMoney } from './money/read-money';
import type { FieldReadings, Reading } from './reading';
import { sheetOf } from './sheet';

export interface ReadingOptions {
  today: IsoDate;
  /** Words for the items that the user's plan does not cover. */
  excludedWords: readonly string[];
}

/** Reads the fields of an upright page, which may be tilted. */
export function readPaper(page: RecognizedPage, { today, excludedWords }: ReadingOptions): Reading {
  const sheet = sheetOf(page, today);
  const { form, type } = readForm(sheet);
  const name = readName(sheet, form);
  const dates = labelDates(sheet, sheet.dates);
  const treatment = readTreatmentDate(sheet, form, dates);
  const money = readMoney(sheet, form, excludedWords, daysOfStay(treatment));
  // A paper that may be a receipt must not pass without its amount.
  const amountDoubt = type.doubt && !money.patientPaid.chosen ? 'notFound' : money.patientPaid.doubt;

  const fields: FieldReadings = {
    type,
    institutionKind: readKind(form, name.chosen?.value),
    institutionName: toField(sheet, name),
    treatmentDate: toField(sheet, treatment),
    paymentDate: toField(sheet, readPaymentDate(sheet, form, dates, treatment)),
    patientPaid: toField(sheet, { ...money.patientPaid, doubt: amountDoubt }),
  };
  const marks: PaperMarks = {
    businessNumber: readBusinessNumber(sheet),
    receiptNumber: readReceiptNumber(sheet),
    patientName: readPatientName(sheet),
    pageNumber: readPageNumber(sheet),
    bill: form === 'hospitalReceipt' ? readBillKind(sheet) : undefined,
    lastDay: treatment.lastDay?.value,
    alreadyPaid: money.alreadyPaid,
  };
  return {
    fields,
    parts: money.parts,
    marks: Object.fromEntries(Object.entries(marks).filter(([, mark]) => mark !== undefined)),
    legibility: judgeLegibility(sheet, fields),
    boxes: page.boxes.map(({ text, corners }) => ({ text, where: toFractions(boundsOf(corners), page) })),
  };
}
