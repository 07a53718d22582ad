import type { Instant, IsoDate } from '../dates';
import { Failure } from '../failure';

export const DOCUMENT_TYPES = ['receipt', 'itemized', 'prescription', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const INSTITUTION_KINDS = ['hospital', 'pharmacy', 'unknown'] as const;
export type InstitutionKind = (typeof INSTITUTION_KINDS)[number];

export const CATEGORIES = ['general', 'upgradedRoom', 'herbal', 'uncovered'] as const;
export type Category = (typeof CATEGORIES)[number];

/** An item that the plan excludes, a discount or rounding, or money that an interim bill already holds. */
export type UncoveredReason = 'excludedItem' | 'notPaid' | 'earlierReceipt';

/** A share of one receipt that the plan treats differently from the rest of it. Amounts are whole won. */
export type Part =
  | { category: 'upgradedRoom'; amount: number; roomDays: number }
  | { category: 'herbal'; amount: number }
  | {
      category: 'uncovered';
      amount: number;
      reason: UncoveredReason;
      item: string;
      /** Only on a part that the app worked out from a stay's other bills: what it cut out of this bill's parts. */
      cuts?: readonly Part[];
    };

/** What the user confirms in Review. */
export interface DocumentFields {
  personId: string;
  type: DocumentType;
  institutionKind: InstitutionKind;
  institutionName: string;
  treatmentDate: IsoDate | null;
  paymentDate: IsoDate | null;
  /** 0 where the document adds no money. */
  patientPaid: number;
  /** The category of what is left once the parts are taken off. */
  category: Category;
  roomDays: number | null;
  parts: readonly Part[];
}

/** What a paper says about itself, by which it is matched with other papers. Nobody edits these. */
export interface PaperMarks {
  businessNumber?: string;
  receiptNumber?: string;
  /** As printed, which may hide a syllable (김*준). */
  patientName?: string;
  /** Where the paper numbers its pages, from 1. */
  pageNumber?: number;
  /** Set on the bills of a hospital stay. */
  bill?: 'interim' | 'final';
  /** The last day of the period billed. */
  lastDay?: IsoDate;
  /** What the bill says was paid before it was issued. */
  alreadyPaid?: number;
  /** The values before the user confirmed them. They show what was corrected, and match a second photo. */
  asRead?: {
    institutionName: string | null;
    isNameDoubtful?: boolean;
    treatmentDate: IsoDate | null;
    patientPaid: number | null;
  };
}

/** A saved paper. Its image is the page with the same id. */
export interface Document extends DocumentFields {
  id: string;
  caseId: string;
  /** The first page of the paper that this one is a later page of. */
  continues: string | null;
  marks: PaperMarks;
  /** A perceptual hash of the image, to notice the same photo coming in again. */
  imageHash: string | null;
  createdAt: Instant;
  /** When the user last confirmed its fields. */
  savedAt: Instant;
}

/** The day of care, by which a document is grouped. */
export function serviceDateOf(document: Pick<DocumentFields, 'treatmentDate' | 'paymentDate'>): IsoDate {
  const date = document.treatmentDate ?? document.paymentDate;
  if (!date) throw new Failure('dateRequired');
  return date;
}

type Issued = Pick<Document, 'institutionName' | 'marks'>;

/** By business number where both papers show one, since a name is more easily misread. */
export function isSameInstitution(a: Issued, b: Issued): boolean {
  if (a.marks.businessNumber && b.marks.businessNumber)
    return a.marks.businessNumber === b.marks.businessNumber;
  return a.institutionName.replace(/\s/g, '') === b.institutionName.replace(/\s/g, '');
}
