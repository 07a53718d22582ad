import { workOut, type WorkedCase } from '../claims/work-out';
import type { CaseFigures } from '../claims/figures';
import { groupBy } from '../collections';
import type { Case } from '../model/case';
import type { Ledger } from '../model/ledger';
import { rowOf, withoutRows, withRows } from '../model/rows';
import { inSequence, type Change } from './change';

/** Remembers what a PDF's cover showed, so that marking its cases submitted freezes those very figures. */
export function recordExport(shown: readonly WorkedCase[]): Change {
  return (ledger, { newId }) => {
    const exportId = newId();
    const exported = shown
      .map(({ id, figures }) => ({ ...rowOf(ledger.cases, id), exported: { exportId, figures } }))
      .filter((each) => !each.submitted);
    return { ...ledger, cases: withRows(ledger.cases, exported) };
  };
}

/** Cases of one PDF make one submission, whether they are marked together or one by one. */
export function markSubmitted(caseIds: readonly string[]): Change {
  return (ledger, context) => {
    const open = caseIds.map((id) => rowOf(ledger.cases, id)).filter((each) => !each.submitted);
    const onCovers = open.flatMap(({ id, exported }) => (exported ? { id, ...exported } : []));
    const byExport = [...groupBy(onCovers, (each) => each.exportId)];
    const next = inSequence(byExport.map(([exportId, cases]) => freeze(exportId, cases)))(ledger, context);

    const rest = open.filter((each) => !each.exported);
    return rest.length === 0 ? next : freeze(context.newId(), workOut(next, rest))(next, context);
  };
}

function freeze(submissionId: string, cases: readonly { id: string; figures: CaseFigures }[]): Change {
  return (ledger, { now }) => {
    const frozen = cases.map(({ id, figures }) => ({
      ...rowOf(ledger.cases, id),
      exported: null,
      submitted: { submissionId, at: now, figures },
    }));
    const started = {
      id: submissionId,
      submittedAt: now,
      claims: [],
      amountReceived: null,
      returnedAt: null,
    };
    const submission = ledger.submissions.get(submissionId) ?? started;
    const claims = [
      ...submission.claims,
      ...cases.map(({ id, figures }) => ({ caseId: id, claim: figures.claim })),
    ];
    return {
      ...ledger,
      cases: withRows(ledger.cases, frozen),
      submissions: withRows(ledger.submissions, [{ ...submission, claims }]),
    };
  };
}

/** Unfreezes one case and takes it out of its submission, which goes if nothing else is in it. */
export function reopenCase(caseId: string): Change {
  return (ledger) => {
    const claimCase = rowOf(ledger.cases, caseId);
    if (!claimCase.submitted) return ledger;
    const submission = rowOf(ledger.submissions, claimCase.submitted.submissionId);
    const claims = submission.claims.filter((each) => each.caseId !== caseId);
    const submissions =
      claims.length > 0
        ? withRows(ledger.submissions, [{ ...submission, claims }])
        : withoutRows(ledger.submissions, [submission]);
    return { ...reopened(ledger, [claimCase]), submissions };
  };
}

/** The employer sent a submission back: its cases are open again, and its PDF no longer counts. */
export function markReturned(submissionId: string): Change {
  return (ledger, { now }) => {
    const returned = { ...rowOf(ledger.submissions, submissionId), returnedAt: now };
    const cases = [...ledger.cases.values()].filter(
      ({ submitted, exported }) => (submitted?.submissionId ?? exported?.exportId) === submissionId,
    );
    return { ...reopened(ledger, cases), submissions: withRows(ledger.submissions, [returned]) };
  };
}

function reopened(ledger: Ledger, cases: readonly Case[]): Ledger {
  const open = cases.map((each) => ({ ...each, exported: null, submitted: null }));
  return { ...ledger, cases: withRows(ledger.cases, open) };
}

export function recordReceived(submissionId: string, amountReceived: number | null): Change {
  return (ledger) => {
    const submission = { ...rowOf(ledger.submissions, submissionId), amountReceived };
    return { ...ledger, submissions: withRows(ledger.submissions, [submission]) };
  };
}
