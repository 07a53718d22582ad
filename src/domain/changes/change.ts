import { sortBy, unique } from '../collections';
import type { Instant } from '../dates';
import { Failure } from '../failure';
import { wasExported, type Case } from '../model/case';
import { documentsByCase, type Ledger } from '../model/ledger';
import { difference, withoutRows, withRows, type Rows } from '../model/rows';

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
 * stays as it was, and a cover's figures are kept only while the money behind them is the same.
 */
export function applyChange(before: Ledger, change: Change, context: ChangeContext): Ledger {
  const after = change(before, context);
  const { changed, removed } = difference(before.documents, after.documents);
  const replaced = changed.flatMap(({ id }) => before.documents.get(id) ?? []);
  const touchedIds = unique([...changed, ...replaced, ...removed].map((document) => document.caseId));
  const touched = touchedIds.flatMap((id) => after.cases.get(id) ?? []);

  const isRepriced = (each: Case): boolean => moneyOf(before, each) !== moneyOf(after, each);
  const isEmptied = ({ id }: Case): boolean => !documentsByCase(after).has(id);
  const frozen = touched.filter(({ id }) => before.cases.get(id)?.submitted);
  if (frozen.some((each) => isRepriced(each) || isEmptied(each)))
    throw new Failure<ChangeFailure>('caseSubmitted');

  const outdated = touched.flatMap((each) =>
    each.exported && isRepriced(each) ? { ...each, exported: { ...each.exported, figures: null } } : [],
  );
  return { ...after, cases: touched.filter(isEmptied).reduce(withoutCase, withRows(after.cases, outdated)) };
}

export function inSequence(changes: readonly Change[]): Change {
  return (ledger, context) => changes.reduce((next, change) => change(next, context), ledger);
}

/** The oldest of its supplements takes its place. */
function withoutCase(cases: Rows<Case>, gone: Case): Rows<Case> {
  const [heir, ...others] = sortBy(
    [...cases.values()].filter((each) => each.supplementOf === gone.id),
    (each) => each.createdAt,
  );
  const supplements = heir
    ? [{ ...heir, supplementOf: null }, ...others.map((each) => ({ ...each, supplementOf: heir.id }))]
    : [];
  return withoutRows(withRows(cases, supplements), [gone]);
}

/** All that a case's frozen or exported figures take from its documents, in a form that can be compared. */
function moneyOf(ledger: Ledger, claimCase: Case): string {
  const paidFor = (documentsByCase(ledger).get(claimCase.id) ?? []).filter(
    (document) => document.patientPaid > 0 && (!claimCase.exported || wasExported(claimCase, document)),
  );
  const fields = ['id', 'patientPaid', 'category', 'roomDays', 'parts', 'amount', 'reason', 'item'];
  return JSON.stringify(
    sortBy(paidFor, (document) => document.id),
    fields,
  );
}
