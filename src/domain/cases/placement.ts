import { sortBy } from '../collections';
import type { IsoDate } from '../dates';
import type { Case } from '../model/case';
import { serviceDateOf, type Document } from '../model/document';

export type Mismatch = 'date' | 'patient';

/** How a document differs from the case that it is in, after an edit or a move by hand. */
export function mismatchesOf(document: Document, claimCase: Case): Mismatch[] {
  // A later page goes where its first page goes.
  if (document.continues) return [];
  const mismatches: Mismatch[] = [];
  if (serviceDateOf(document) !== claimCase.serviceDate) mismatches.push('date');
  if (document.personId !== claimCase.personId) mismatches.push('patient');
  return mismatches;
}

/** How a case differs from every one of its papers. Its cover would then give a day or a patient that none shows. */
export function mismatchesOfAll(documents: readonly Document[], claimCase: Case): Mismatch[] {
  const [first = [], ...others] = documents
    .filter((document) => !document.continues)
    .map((document) => mismatchesOf(document, claimCase));
  return first.filter((mismatch) => others.every((each) => each.includes(mismatch)));
}

export function canSplitAll(caseDocuments: readonly Document[]): boolean {
  return caseDocuments.filter((document) => !document.continues).length > 1;
}

/** The likeliest cases for a person's papers of one day first: the nearest in time, then that person's own. */
export function nearestFirst(cases: Iterable<Case>, personId: string, day: IsoDate): Case[] {
  const ranked = Array.from(cases, (each) => ({
    each,
    distance: Math.abs(Date.parse(each.serviceDate) - Date.parse(day)),
  }));
  return sortBy(
    ranked,
    ({ distance }) => distance,
    ({ each }) => Number(each.personId !== personId),
  ).map(({ each }) => each);
}
