import { rulesOn } from '../claims/plan-year';
import type { WorkedCase } from '../claims/work-out';
import { unique } from '../collections';
import type { IsoDate } from '../dates';
import { deadlineOf, urgencyOf, type Urgency } from '../deadlines/deadline';
import type { Case } from '../model/case';
import type { Document, DocumentType } from '../model/document';
import { documentsByCase, type Ledger } from '../model/ledger';
import { mismatchesOfAll, type Mismatch } from './placement';

export type CaseStatus = 'draft' | 'ready' | 'submitted';

export type WantedPaper = Extract<DocumentType, 'prescription' | 'itemized'>;

/** A case with everything that is derived from it. */
export interface CaseSummary extends WorkedCase {
  institutions: string[];
  status: CaseStatus;
  /** What keeps a draft from being ready. A saved document always has a date. */
  lacks: 'amount' | 'name' | null;
  /** Papers that the plan wants and the case does not have. They do not make it a draft. */
  missingPapers: WantedPaper[];
  mismatches: Mismatch[];
  deadline: IsoDate | null;
  /** Null once the case is submitted, and while there is still plenty of time. */
  urgency: Urgency | null;
}

export function summarize(ledger: Ledger, worked: WorkedCase, today: IsoDate): CaseSummary {
  const { documents } = worked;
  const institutions = institutionsOf(documents);
  const deadline = deadlineOf(ledger, worked);
  const known = { ...worked, institutions, deadline, status: statusOf(ledger, worked) };
  if (worked.submitted) return { ...known, lacks: null, missingPapers: [], mismatches: [], urgency: null };

  return {
    ...known,
    lacks: lackOf(documents),
    missingPapers: missingPapersOf(ledger, worked),
    mismatches: mismatchesOfAll(documents, worked),
    urgency: deadline === null ? null : urgencyOf(deadline, today, ledger.settings.reminderLeadDays),
  };
}

export function statusOf(ledger: Ledger, { id, submitted }: Case): CaseStatus {
  if (submitted) return 'submitted';
  return lackOf(documentsByCase(ledger).get(id) ?? []) ? 'draft' : 'ready';
}

export function institutionsOf(documents: readonly Document[]): string[] {
  return unique(documents.map((document) => document.institutionName).filter(Boolean));
}

function lackOf(documents: readonly Document[]): CaseSummary['lacks'] {
  const paidFor = documents.filter((document) => document.patientPaid > 0);
  if (paidFor.length === 0) return 'amount';
  return paidFor.some((document) => document.institutionName !== '') ? null : 'name';
}

function missingPapersOf(ledger: Ledger, { serviceDate, documents }: WorkedCase): WantedPaper[] {
  const { requirePrescription, requireItemizedAbove } = rulesOn(ledger, serviceDate);
  const wanted = documents.flatMap(({ type, institutionKind, patientPaid }): WantedPaper[] => {
    if (type !== 'receipt') return [];
    if (institutionKind === 'pharmacy') return requirePrescription ? ['prescription'] : [];
    return patientPaid > (requireItemizedAbove ?? Infinity) ? ['itemized'] : [];
  });
  return unique(wanted).filter((type) => !documents.some((document) => document.type === type));
}
