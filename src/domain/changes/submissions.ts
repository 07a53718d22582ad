import { workOut, type WorkedCase } from '../claims/work-out';
import type { CaseFigures } from '../claims/figures';
import { groupBy } from '../collections';
import { visitOf, wasExported, type Case } from '../model/case';
import { documentsOf, type Ledger } from '../model/ledger';
import { rowOf, withoutRows, withRows } from '../model/rows';
import { inSequence, type Change } from './change';

/** Remembers what a PDF's cover showed, so that marking its cases submitted freezes those very figures. */
export function recordExport(shown: readonly WorkedCase[]): Change {
  return (ledger, { now, newId }) => {
    const exportId = newId();
    const exported = shown
      .map(({ id, figures }) => ({
        ...rowOf(ledger.cases, id),
        exported: { exportId, at: now, claim: figures.claim, figures },
      }))
      .filter((each) => !each.submitted);
    return { ...ledger, cases: withRows(ledger.cases, exported) };
  };
}

/** Cases of one PDF make one submission, whether they are marked together or one by one. */
export function markSubmitted(caseIds: readonly string[]): Change {
  return (ledger, context) => {
    const open = caseIds.map((id) => rowOf(ledger.cases, id)).filter((each) => !each.submitted);
    const withoutPdf = context.newId();
    const freezeAll = (cases: readonly (Case & { figures: CaseFigures })[]): Change => {
      const bySubmission = groupBy(cases, (each) => each.exported?.exportId ?? withoutPdf);
      return inSequence(Array.from(bySubmission, ([id, together]) => freeze(id, together)));
    };

    const asOnCovers = open.flatMap((each) => {
      const figures = coverFigures(ledger, each);
      return figures ? { ...each, figures } : [];
    });
    const next = freezeAll(asOnCovers)(ledger, context);
    const rest = open.filter((each) => !coverFigures(ledger, each));
    return freezeAll(workOut(next, rest))(next, context);
  };
}

/** The PDF of these cases was sent. Receipts that were saved after it was made are still to be claimed. */
export function markExportSubmitted(caseIds: readonly string[]): Change {
  return (ledger, context) => {
    const parted = inSequence(caseIds.map(setLateReceiptsApart))(ledger, context);
    return markSubmitted(caseIds.filter((id) => rowOf(parted.cases, id).exported))(parted, context);
  };
}

function setLateReceiptsApart(caseId: string): Change {
  return (ledger, { now, newId }) => {
    const sent = rowOf(ledger.cases, caseId);
    if (!hasLateReceipt(ledger, sent)) return ledger;

    const documents = documentsOf(ledger, caseId);
    const late = documents.filter(
      (each) => !wasExported(sent, rowOf(ledger.documents, each.continues ?? each.id)),
    );
    if (late.length === documents.length) return reopened(ledger, [sent]);

    const supplement = {
      ...sent,
      id: newId(),
      note: '',
      supplementOf: visitOf(sent),
      exported: null,
      createdAt: now,
    };
    const moved = late.map((document) => ({ ...document, caseId: supplement.id }));
    return {
      ...ledger,
      cases: withRows(ledger.cases, [supplement]),
      documents: withRows(ledger.documents, moved),
    };
  };
}

function hasLateReceipt(ledger: Ledger, claimCase: Case): boolean {
  return (
    claimCase.exported !== null &&
    documentsOf(ledger, claimCase.id).some((each) => each.patientPaid > 0 && !wasExported(claimCase, each))
  );
}

/** Null where the case was never exported, or has changed since. */
function coverFigures(ledger: Ledger, claimCase: Case): CaseFigures | null {
  return hasLateReceipt(ledger, claimCase) ? null : (claimCase.exported?.figures ?? null);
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
