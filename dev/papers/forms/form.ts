import dayjs from 'dayjs';
import type { IsoDate } from '@/domain/dates';
import type { Size } from '@/domain/geometry';
import type { DocumentType, InstitutionKind, PaperMarks, Part } from '@/domain/model/document';
import type { Block } from '../blocks';
import type { Facts } from '../facts';
import type { Random } from '../random';

/** What a faultless reader makes of a paper. A field that the paper doesn't show is null. */
export interface Truth {
  type: DocumentType;
  institutionKind: InstitutionKind;
  institutionName: string;
  treatmentDate: IsoDate | null;
  paymentDate: IsoDate | null;
  patientPaid: number | null;
  parts: Part[];
  marks: PaperMarks;
}

/** Sizes are in millimetres. */
export interface Stationery extends Size {
  margin: number;
  fontSize: number;
}

export interface FilledForm {
  stationery: Stationery;
  content: Block;
  shows: Pick<Truth, 'type' | 'marks'> & Partial<Truth>;
}

/** The seed chooses among the ways in which vendors print the form. */
export type Form = (facts: Facts, random: Random) => FilledForm;

export const A4: Stationery = { width: 210, height: 297, margin: 11, fontSize: 3 };
export const A4_LANDSCAPE: Stationery = { ...A4, width: A4.height, height: A4.width };

const DATE_SPELLINGS = [
  'YYYY-MM-DD',
  'YYYY-MM-DD',
  'YYYY.MM.DD',
  'YYYY. MM. DD.',
  'YYYY년MM월DD일',
  'YYYY/MM/DD',
  'YYYYMMDD',
  'YY.MM.DD',
];

export function dateSpeller(random: Random): (date: IsoDate) => string {
  const spelling = random.pick(DATE_SPELLINGS);
  return (date) => dayjs(date).format(spelling);
}

export const longDate = (date: IsoDate): string => dayjs(date).format('YYYY년 MM월 DD일');
export const won = (amount: number): string => amount.toLocaleString('en-US');
export const tick = (ticked: boolean): string => (ticked ? '[V]' : '[  ]');
export const timeOfDay = (random: Random): string => `${random.whole(10, 18)}:${random.whole(10, 59)}`;

/** What every receipt shows. */
export function receiptTruth(facts: Facts): FilledForm['shows'] {
  const { treatmentDate, paymentDate, patientPaid, patientName, businessNumber, receiptNumber } = facts;
  const marks = { patientName, businessNumber, receiptNumber };
  return { type: 'receipt', treatmentDate, paymentDate, patientPaid, marks };
}
