import { sortBy, unique } from '../collections';
import type { Instant } from '../dates';
import { Failure } from '../failure';
import { documentsByCase, type Ledger } from '../model/ledger';
import { difference, withoutRows, withRows } from '../model/rows';

export interface ChangeContext {
  now: Instant;
  newId(): string;
}

/** For trying a change out. Nothing made under it is stored. */
export const REHEARSAL: ChangeContext = { now: 0, newId: () => 'rehearsal' };

/** One thing that the user does to the ledger. It throws a `Failure` where it is not allowed. */
export type Change = (ledger: Ledger, context: ChangeContext) => Ledger;

export type ChangeFailure = 'caseSubmitted' | 'dateRequired' | 'noLongerThere' | 'personInUse' | 'lastPerson';

/**
 * Applies a change and keeps what must hold after any of them: no case is empty, a submitted case's money
 * stays as it was, and an exported case whose money changed no longer counts as exported.
 */
export function applyChange(before: Ledger, change: Change, context: ChangeContext): Ledger {
  const after = change(before, context);
  const { changed, removed } = difference(before.documents, after.documents);
  const replaced = changed.flatMap(({ id }) => before.documents.get(id) ?? []);
  const touchedIds = unique([...changed, ...replaced, ...removed].map((document) => document.caseId));
  const touched = touchedIds.flatMap((id) => after.cases.get(id) ?? []);

  const repriced = touched.filter(({ id }) => moneyOf(before, id) !== moneyOf(after, id));
  const emptied = touched.filter(({ id }) => !documentsByCase(after).has(id));
  if ([...repriced, ...emptied].some((each) => each.submitted))
    throw new Failure<ChangeFailure>('caseSubmitted');

  const outdated = repriced.filter((each) => each.exported).map((each) => ({ ...each, exported: null }));
  return { ...after, cases: withoutRows(withRows(after.cases, outdated), emptied) };
}

export function inSequence(changes: readonly Change[]): Change {
  return (ledger, context) => changes.reduce((next, change) => change(next, context), ledger);
}

/** All that a case's figures take from its documents, in a form that can be compared. */
function moneyOf(ledger: Ledger, caseId: string): string {
  const paidFor = (documentsByCase(ledger).get(caseId) ?? []).filter((document) => document.patientPaid > 0);
  const fields = ['id', 'patientPaid', 'category', 'roomDays', 'parts', 'amount', 'reason', 'item'];
  return JSON.stringify(
    sortBy(paidFor, (document) => document.id),
    fields,
  );
}
