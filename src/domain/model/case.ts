import type { CaseFigures } from '../claims/figures';
import type { Instant, IsoDate } from '../dates';

/** One person's documents for one day of care. The deductible is taken once per case. */
export interface Case {
  id: string;
  personId: string;
  serviceDate: IsoDate;
  note: string;
  /** The submitted case that this one adds late receipts to. The two share one deductible. */
  supplementOf: string | null;
  /** What the cover of its last PDF showed. The figures are dropped when the money behind them changes. */
  exported: { exportId: string; at: Instant; claim: number; figures: CaseFigures | null } | null;
  /** Its figures are frozen while this is set. */
  submitted: { submissionId: string; at: Instant; figures: CaseFigures } | null;
  createdAt: Instant;
}

/** Whether a document was already saved when its case's unmarked PDF was made. */
export function wasExported(claimCase: Case | undefined, document: { createdAt: Instant }): boolean {
  return document.createdAt < (claimCase?.exported?.at ?? -Infinity);
}

/** The id under which a case and its supplements share their deductible. */
export function visitOf(claimCase: Case): string {
  return claimCase.supplementOf ?? claimCase.id;
}
