import type { IsoDate } from '../dates';
import { boundsOf, toFractions } from '../geometry';
import type { RecognizedPage } from '../recognition';
import { readDates } from './fields/dates';
import { readForm } from './fields/form';
import { readKind, readName } from './fields/institution';
import { toField } from './fields/verdict';
import { largestFirst, weighEvidence } from './money/evidence';
import { hospitalEvidence, readHospitalBill } from './money/hospital-bill';
import { pharmacyEvidence } from './money/pharmacy-bill';
import type { Reading } from './reading';
import { sheetOf } from './sheet';

export interface ReadingOptions {
  today: IsoDate;
  /** Words for the items that the user's plan does not cover. */
  excludedWords: readonly string[];
}

/** Reads the fields of an upright page, which may be tilted. */
export function readPaper(page: RecognizedPage, { today }: ReadingOptions): Reading {
  const sheet = sheetOf(page, today);
  const { form, type } = readForm(sheet);
  const name = readName(sheet, form);
  const dates = readDates(sheet, form);
  const amount =
    form === 'hospitalReceipt'
      ? weighEvidence(sheet, hospitalEvidence(sheet, readHospitalBill(sheet)))
      : form === 'pharmacyReceipt'
        ? weighEvidence(sheet, pharmacyEvidence(sheet))
        : { doubt: null, others: largestFirst(sheet) };
  return {
    fields: {
      type,
      institutionKind: readKind(form, name.chosen?.value),
      institutionName: toField(sheet, name),
      treatmentDate: toField(sheet, dates.treatment),
      paymentDate: toField(sheet, dates.payment),
      patientPaid: toField(sheet, amount),
    },
    parts: [],
    marks: {},
    legibility: sheet.rows.length > 0 ? 'legible' : 'noText',
    boxes: page.boxes.map(({ text, corners }) => ({ text, where: toFractions(boundsOf(corners), page) })),
  };
}
