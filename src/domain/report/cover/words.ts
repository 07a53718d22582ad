import type { DocumentType } from '../../model/document';
import type { Claimant } from '../../model/settings';
import type { ColumnWords } from '../columns';

export interface CoverWords extends ColumnWords {
  documentType: Record<DocumentType, string>;
  claimant: Record<keyof Claimant, string>;
  /** A person's label as a clerk should read it. */
  patient(label: string): string;
  fileTitle: string;
  title: string;
  part(number: number, of: number): string;
  period: string;
  madeOn: string;
  claimed: string;
  won(amount: number): string;
  attached: string;
  caseCount(count: number): string;
  pageCount(count: number): string;
  peopleTable: string;
  casesTable: string;
  unit: string;
  countColumn: string;
  otherCutsColumn: string;
  pagesColumn: string;
  subtotal(planYear: number): string;
  total: string;
  supplement: string;
  notAttached: string;
}
