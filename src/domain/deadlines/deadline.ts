import { rulesOn } from '../claims/plan-year';
import { sortBy } from '../collections';
import { addMonths, daysBetween, type IsoDate } from '../dates';
import type { Case } from '../model/case';
import { serviceDateOf } from '../model/document';
import { documentsByCase, type Ledger } from '../model/ledger';

export type Urgency = 'dueSoon' | 'expired';

export interface CaseDeadline {
  caseId: string;
  deadline: IsoDate;
}

/** The last day on which a case can be submitted, or null where its plan sets no claim window. */
export function deadlineOf(ledger: Ledger, claimCase: Case): IsoDate | null {
  const { claimWindowMonths } = rulesOn(ledger, claimCase.serviceDate);
  if (claimWindowMonths === 0) return null;

  // A statement dated on the day of admission must not expire a stay that was paid at discharge.
  const documents = documentsByCase(ledger).get(claimCase.id) ?? [];
  const paidFor = documents.filter((document) => document.patientPaid > 0);
  const [earliest] = (paidFor.length > 0 ? paidFor : documents)
    .map((document) => document.paymentDate ?? serviceDateOf(document))
    .sort();
  return earliest ? addMonths(earliest, claimWindowMonths) : null;
}

/** The deadline day itself is still in time. */
export function urgencyOf(deadline: IsoDate, today: IsoDate, leadDays: number): Urgency | null {
  if (deadline < today) return 'expired';
  return daysBetween(today, deadline) <= leadDays ? 'dueSoon' : null;
}

/** The deadlines of all cases not yet submitted, in every plan year, nearest first. */
export function openDeadlines(ledger: Ledger): CaseDeadline[] {
  const deadlines: CaseDeadline[] = [];
  for (const claimCase of ledger.cases.values()) {
    const deadline = claimCase.submitted ? null : deadlineOf(ledger, claimCase);
    if (deadline) deadlines.push({ caseId: claimCase.id, deadline });
  }
  return sortBy(deadlines, (each) => each.deadline);
}
