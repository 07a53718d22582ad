import type { IsoDate } from '../dates';
import type { Rect } from '../geometry';
import type { DocumentType, InstitutionKind, PaperMarks, Part } from '../model/document';

/** Why a field needs the user's eye. */
export type Doubt =
  | 'notFound'
  | 'noLabel'
  | 'largestAmount'
  | 'sumsDisagree'
  | 'unconfirmed'
  | 'severalCandidates'
  | 'hardToRead';

export interface Candidate<Value> {
  value: Value;
  /** Where on the image it was read. */
  where: Rect | null;
}

export interface FieldReading<Value> extends Candidate<Value | null> {
  /** From 0 to 1, by the evidence on the paper. */
  confidence: number;
  /** Null where the field is not flagged. */
  doubt: Doubt | null;
  /** Other values to offer, best first. An empty field can have them too. */
  candidates: readonly Candidate<Value>[];
}

export interface FieldReadings {
  type: FieldReading<DocumentType>;
  institutionKind: FieldReading<InstitutionKind>;
  institutionName: FieldReading<string>;
  treatmentDate: FieldReading<IsoDate>;
  paymentDate: FieldReading<IsoDate>;
  patientPaid: FieldReading<number>;
}

export type Legibility = 'legible' | 'noText' | 'tooSmall' | 'blurred';

/** What the reader made of a page. It is stored, so it never holds an ID number's digits. */
export interface Reading {
  fields: FieldReadings;
  parts: readonly Part[];
  marks: PaperMarks;
  legibility: Legibility;
  /** The raw text, box by box. */
  boxes: readonly { text: string; where: Rect }[];
}
