import type { CaseSummary } from '@/domain/cases/summary';
import type { Transfer } from '@/domain/cases/transfer';
import { regroupDocument, splitAll } from '@/domain/changes/cases';
import type { Change } from '@/domain/changes/change';
import { deleteCase, deleteDocument } from '@/domain/changes/documents';
import { refusalOf } from '@/domain/changes/refusal';
import { markSubmitted, reopenCase } from '@/domain/changes/submissions';
import { estimateShift } from '@/domain/claims/estimate-shift';
import type { Document } from '@/domain/model/document';
import type { Ledger } from '@/domain/model/ledger';
import { rowOf } from '@/domain/model/rows';
import { caseActionsText } from '@/i18n/case-actions';
import { common } from '@/i18n/common';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { useDialog, type Dialog } from '@/ui/use-dialog';

import { useApp } from '../shell/use-app';
import { useNames } from './use-names';

/** Each asks first where it should, and offers an undo. It rejects where the rules refuse it. */
export interface CaseActions {
  transfer(transfer: Transfer): Promise<void>;
  regroup(document: Document): Promise<void>;
  splitAll(summary: CaseSummary): Promise<void>;
  deleteCase(summary: CaseSummary): Promise<void>;
  deleteDocument(document: Document): Promise<void>;
  submit(summary: CaseSummary): Promise<void>;
  reopen(summary: CaseSummary): Promise<void>;
}

type Confirmation = Parameters<Dialog['confirm']>[0];
type Deed = keyof typeof caseActionsText.en.done;

export function useCaseActions(): CaseActions {
  const { ledger } = useApp();
  const dialog = useDialog();
  const names = useNames();
  const text = useText(caseActionsText);
  const { lacks } = useText(terms);
  const { won } = useText(formats);
  const deletion = { action: useText(common).delete, destructive: true };

  const perform = async (deed: Deed, change: Change, confirmation?: Confirmation | null): Promise<void> => {
    if (confirmation) {
      // Nobody should agree to something only to hear that it cannot be done.
      const refusal = refusalOf(ledger.current, change);
      if (refusal) throw refusal;
      if (!(await dialog.confirm(confirmation))) return;
    }
    const undoMessage = (before: Ledger, after: Ledger): string => {
      const { from, to } = estimateShift(before, after);
      if (from !== to) return `${text.done[deed]}\n${text.estimateChanged(won(from), won(to))}`;
      return deed === 'merge' ? `${text.done.merge}\n${text.estimateUnchanged}` : text.done[deed];
    };
    await ledger.apply(change, { undoMessage });
  };

  const acrossPeople = ({ effect, target, stranger }: Transfer): Confirmation | null => {
    if (!target || !stranger) return null;
    return {
      ...text.acrossPeople(rowOf(ledger.current.people, stranger.personId).label, target.person.label),
      action: effect === 'merge' ? text.mergeAnyway : text.moveAnyway,
    };
  };

  return {
    transfer: (transfer) => perform(transfer.effect, transfer.change, acrossPeople(transfer)),
    regroup: ({ id }) => perform('move', regroupDocument(id)),
    splitAll: ({ id }) => perform('splitAll', splitAll(id)),
    deleteCase: (summary) =>
      perform('deleteCase', deleteCase(summary.id), {
        ...text.deleteCase(`${names.visit(summary)} · ${names.ofCase(summary)}`, summary.documents.length),
        ...deletion,
      }),
    deleteDocument: (document) =>
      perform('deleteDocument', deleteDocument(document.id), {
        title: text.deleteDocument,
        message: names.ofDocument(document),
        ...deletion,
      }),
    submit: (summary) =>
      perform('submit', markSubmitted([summary.id]), summary.lacks && text.submitDraft(lacks[summary.lacks])),
    reopen: ({ id }) => perform('reopen', reopenCase(id), text.reopen),
  };
}
