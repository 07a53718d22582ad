import type { IsoDate } from '../dates';
import { boundsOf, toFractions } from '../geometry';
import type { PaperMarks } from '../model/document';
import type { RecognizedPage } from '../recognition';
import { readDates } from './fields/dates';
import { readForm } from './fields/form';
import { readKind, readName } from './fields/institution';
import { judgeLegibility } from './fields/legibility';
import { readBusinessNumber, readPatientName, readReceiptNumber } from './fields/marks';
import { daysOfStay, readBillKind } from './fields/stay';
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
  const dates = readDates(sheet, form);
  const money = readMoney(sheet, form, excludedWords, daysOfStay(dates));

  const fields: FieldReadings = {
    type,
    institutionKind: readKind(form, name.chosen?.value),
    institutionName: toField(sheet, name),
    treatmentDate: toField(sheet, dates.treatment),
    paymentDate: toField(sheet, dates.payment),
    patientPaid: toField(sheet, money.patientPaid),
  };
  const marks: PaperMarks = {
    businessNumber: readBusinessNumber(sheet),
    receiptNumber: readReceiptNumber(sheet),
    patientName: readPatientName(sheet),
    bill: form === 'hospitalReceipt' ? readBillKind(sheet) : undefined,
    lastDay: dates.lastDay?.value,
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
