import { sortBy, sumBy, unique } from '../../collections';
import type { DocumentType } from '../../model/document';
import type { LabelName } from '../labels';
import type { FieldReading } from '../reading';
import type { Sheet } from '../sheet';
import { judged } from './verdict';

interface FormSigns {
  type: DocumentType;
  /** What each different spelling of a label adds to the case for this form. */
  cues: Partial<Record<LabelName, number>>;
}

/** Every kind of paper prints some of the others' words, so no one word decides. */
const FORMS = {
  hospitalReceipt: {
    type: 'receipt',
    cues: {
      hospitalTitle: 3,
      receiptTitle: 2,
      totalCost: 2,
      patientTotal: 2,
      alreadyPaid: 2,
      due: 2,
      unpaid: 1,
      hospitalWord: 1,
      overCeiling: 1,
    },
  },
  pharmacyReceipt: {
    type: 'receipt',
    cues: {
      pharmacyTitle: 5,
      receiptTitle: 1,
      medicineCost: 4,
      dispensingDate: 2,
      pharmacyWord: 1,
      received: 1,
      copayment: 0.5,
      insurerShare: 0.5,
    },
  },
  itemized: { type: 'itemized', cues: { itemizedTitle: 7, itemizedWord: 1.5 } },
  prescription: {
    type: 'prescription',
    cues: { prescriptionTitle: 4.5, prescriptionWord: 2.25, issueNumber: 1 },
  },
  certificate: { type: 'other', cues: { certificateTitle: 9, certificateWord: 5 } },
  cardSlip: { type: 'other', cues: { slipTitle: 2, slipWord: 1.25, medicineCost: -4, insurerShare: -2 } },
  letter: { type: 'other', cues: { letterTitle: 3, letterWord: 2 } },
} as const satisfies Record<string, FormSigns>;

export type Form = keyof typeof FORMS | 'unknown';

const LEAST_SCORE = 2;
const SURE_SCORE = 4.5;
const SURE_LEAD = 1.5;

export function readForm(sheet: Sheet): { form: Form; type: FieldReading<DocumentType> } {
  const ranked = sortBy(
    (Object.entries(FORMS) as [Form, FormSigns][]).map(([form, { type, cues }]) => ({
      form,
      type,
      score: scoreOf(sheet, cues),
    })),
    ({ score }) => -score,
  );
  const [best] = ranked;
  if (!best || best.score < LEAST_SCORE)
    return { form: 'unknown', type: judged<DocumentType>(null, 'notFound') };
  const rivals = ranked.filter(({ type, score }) => type !== best.type && best.score - score < SURE_LEAD);
  const doubt = rivals.length > 0 ? 'severalCandidates' : best.score < SURE_SCORE ? 'unconfirmed' : null;
  return { form: best.form, type: judged(best.type, doubt, unique(rivals.map(({ type }) => type))) };
}

function scoreOf(sheet: Sheet, cues: FormSigns['cues']): number {
  return sumBy(
    Object.entries(cues) as [LabelName, number][],
    ([name, weight]) => weight * unique(sheet.labelsFor(name).map((label) => label.spelling)).length,
  );
}
