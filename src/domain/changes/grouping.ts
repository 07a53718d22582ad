import { maxBy } from '../collections';
import { visitOf, type Case } from '../model/case';
import { serviceDateOf, type DocumentFields } from '../model/document';
import type { Ledger } from '../model/ledger';
import type { ChangeContext } from './change';

export function newCaseFor(document: DocumentFields, { now, newId }: ChangeContext): Case {
  return {
    id: newId(),
    personId: document.personId,
    serviceDate: serviceDateOf(document),
    note: '',
    supplementOf: null,
    exported: null,
    submitted: null,
    createdAt: now,
  };
}

/** The cases of a document's patient on its day. */
export function casesOfSameDay(ledger: Ledger, document: DocumentFields): Case[] {
  const day = serviceDateOf(document);
  return [...ledger.cases.values()].filter(
    (each) => each.serviceDate === day && each.personId === document.personId,
  );
}

/** The case that a document belongs in: the latest one of its patient and day, or else a new one. */
export function caseFor(ledger: Ledger, document: DocumentFields, context: ChangeContext): Case {
  const latest = (cases: Case[]): Case | undefined => maxBy(cases, (each) => each.createdAt);
  const sameDay = casesOfSameDay(ledger, document);
  const joinable = latest(sameDay.filter((each) => !each.submitted || document.patientPaid === 0));
  if (joinable) return joinable;

  // Joining a submitted case would claim its receipts again, and an ordinary new case its deductible.
  const submitted = latest(sameDay);
  return { ...newCaseFor(document, context), supplementOf: submitted ? visitOf(submitted) : null };
}
