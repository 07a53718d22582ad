import { toPixels } from '@/domain/geometry';
import { cornersOfRect, type RecognizedPage } from '@/domain/recognition';
import { print } from './blocks';
import { idNumber, makeFacts, type Facts, type Issuer } from './facts';
import type { Form, Truth } from './forms/form';
import { hospitalReceipt } from './forms/hospital-receipt';
import { medicineBag } from './forms/medicine-bag';
import { prescription } from './forms/prescription';
import { itemizedStatement, paymentCertificate } from './forms/statements';
import * as strips from './forms/strips';
import { Random } from './random';
import { BLACK_INK, findText, type Sheet } from './sheet';
import { TYPEFACES } from './typefaces';

interface Kind {
  form: Form;
  issuer: Issuer;
  hasIdNumber?: boolean;
}

const KINDS = {
  hospital: { form: hospitalReceipt(), issuer: 'clinic' },
  hospital2024: { form: hospitalReceipt({ is2024: true }), issuer: 'clinic' },
  hospitalLandscape: { form: hospitalReceipt({ isLandscape: true }), issuer: 'clinic' },
  dental: { form: hospitalReceipt({ practice: 'dental' }), issuer: 'dental' },
  herbal: { form: hospitalReceipt({ practice: 'herbal' }), issuer: 'herbal' },
  medicineBag: { form: medicineBag, issuer: 'pharmacy' },
  pharmacyStrip: { form: strips.pharmacyStrip, issuer: 'pharmacy' },
  itemized: { form: itemizedStatement, issuer: 'clinic' },
  prescription: { form: prescription, issuer: 'clinic', hasIdNumber: true },
  paymentCertificate: { form: paymentCertificate, issuer: 'clinic', hasIdNumber: true },
  cardSlip: { form: strips.cardSlip, issuer: 'clinic' },
  briefHospital: { form: strips.briefHospitalReceipt, issuer: 'clinic' },
  briefPharmacy: { form: strips.briefPharmacyReceipt, issuer: 'pharmacy' },
  briefPrescription: { form: strips.briefPrescription, issuer: 'clinic', hasIdNumber: true },
} satisfies Record<string, Kind>;

export type PaperKind = keyof typeof KINDS;
export const PAPER_KINDS = Object.keys(KINDS) as PaperKind[];

export interface PaperOptions extends Partial<Facts> {
  seed?: number;
}

export interface Paper {
  kind: PaperKind;
  seed: number;
  facts: Facts;
  truth: Truth;
  sheet: Sheet;
}

const PIXELS_PER_MM = 10;
/** Words with at most two spaces between them. A recognizer ends a box at a wider gap. */
const PHRASE = /\S+( {1,2}\S+)*/g;

/** Makes up a paper, without drawing it. The same arguments give the same paper. */
export function makePaper(kind: PaperKind, { seed = 1, ...fixed }: PaperOptions = {}): Paper {
  const { form, issuer, hasIdNumber }: Kind = KINDS[kind];
  const random = new Random(seed, `facts of ${kind}`);
  const facts = makeFacts(issuer, { idNumber: hasIdNumber ? idNumber(random) : null, ...fixed }, random);
  const { stationery, content, shows } = form(facts, new Random(seed, `form of ${kind}`));
  const { width, height, margin, fontSize } = stationery;
  const typeface = TYPEFACES[facts.typeface];
  const marks = print(
    content,
    { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin },
    { typeface, size: fontSize, align: 'centre', bold: false, colour: BLACK_INK, ruleColour: BLACK_INK },
  );
  const truth: Truth = {
    institutionKind: issuer === 'pharmacy' ? 'pharmacy' : 'hospital',
    institutionName: facts.institutionName,
    treatmentDate: null,
    paymentDate: null,
    patientPaid: null,
    parts: [],
    ...shows,
  };
  return { kind, seed, facts, truth, sheet: { width, height, typeface, marks } };
}

/** What a faultless recognizer would give for a flat scan: a box for each line of each cell. */
export function idealPage({ sheet }: Paper): RecognizedPage {
  const millimetre = { width: PIXELS_PER_MM, height: PIXELS_PER_MM };
  return {
    width: sheet.width * PIXELS_PER_MM,
    height: sheet.height * PIXELS_PER_MM,
    boxes: findText(sheet, PHRASE).map((mark) => ({
      text: mark.text.replace(/ +/g, ' '),
      corners: cornersOfRect(toPixels(mark, millimetre)),
    })),
  };
}
