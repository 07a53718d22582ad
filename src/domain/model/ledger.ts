import { groupBy, sortBy } from '../collections';
import type { Case } from './case';
import { DOCUMENT_TYPES, INSTITUTION_KINDS, type Document } from './document';
import type { Person } from './person';
import type { Plan } from './plan';
import type { Rows } from './rows';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { Submission } from './submission';

/** Every fact that money and deadlines are derived from. It is never mutated: a change makes a new one. */
export interface Ledger {
  people: Rows<Person>;
  cases: Rows<Case>;
  documents: Rows<Document>;
  submissions: Rows<Submission>;
  plans: Rows<Plan>;
  settings: Settings;
}

export const EMPTY_LEDGER: Ledger = {
  people: new Map(),
  cases: new Map(),
  documents: new Map(),
  submissions: new Map(),
  plans: new Map(),
  settings: DEFAULT_SETTINGS,
};

const byCaseIndexes = new WeakMap<Rows<Document>, Map<string, Document[]>>();

export function documentsByCase({ documents }: Ledger): ReadonlyMap<string, readonly Document[]> {
  const index = byCaseIndexes.get(documents) ?? groupBy(documents.values(), (document) => document.caseId);
  byCaseIndexes.set(documents, index);
  return index;
}

/** A case's documents as they are shown and exported: receipts first, later pages after their first. */
export function documentsOf(ledger: Ledger, caseId: string): Document[] {
  const firstPage = (document: Document): Document =>
    ledger.documents.get(document.continues ?? '') ?? document;
  return sortBy(
    documentsByCase(ledger).get(caseId) ?? [],
    (document) => DOCUMENT_TYPES.indexOf(firstPage(document).type),
    (document) => INSTITUTION_KINDS.indexOf(firstPage(document).institutionKind),
    (document) => firstPage(document).createdAt,
    (document) => firstPage(document).id,
    (document) => (document.continues ? document.createdAt : -Infinity),
  );
}

export function peopleOf(ledger: Ledger): Person[] {
  return sortBy(ledger.people.values(), (person) => person.createdAt);
}

export function laterPagesOf(ledger: Ledger, firstPage: Document): Document[] {
  return documentsOf(ledger, firstPage.caseId).filter((document) => document.continues === firstPage.id);
}
