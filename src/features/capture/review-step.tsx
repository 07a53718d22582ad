import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';

import type { DocumentFields } from '@/domain/model/document';
import { PRINTED_FIELDS } from '@/domain/review/boxes';
import { findDuplicate } from '@/domain/review/duplicates';
import { editsOf } from '@/domain/review/edits';
import { continuationOf, laterPageFields, paperBefore } from '@/domain/review/later-pages';
import { propose } from '@/domain/review/proposal';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { useDialog } from '@/ui/use-dialog';
import { useIsSettled } from '@/ui/use-is-settled';

import { DocumentFieldset } from '../review/document-fieldset';
import { DuplicateNotice } from '../review/duplicate-notice';
import { FormPane } from '../review/form-pane';
import { LaterPageNotice } from '../review/later-page-notice';
import { PageStatus } from '../review/page-status';
import { ReviewFooter } from '../review/review-footer';
import { useDocumentForm } from '../review/use-document-form';
import { usePaperName } from '../review/use-paper-name';
import { useApp } from '../shell/use-app';
import { LegibilityNotice } from './legibility-notice';
import type { StepProps } from './step-props';
import { useDraftGuard } from './use-draft-guard';

export const ReviewStep = observer(function ReviewStep({ draft, page, actions }: StepProps): ReactNode {
  const { queue, ledger, clock } = useApp();
  const text = useText(reviewText);
  const dialog = useDialog();
  const nameOf = usePaperName();
  const isSettled = useIsSettled();
  const { id } = draft;

  const [{ typed: proposed, readings, marks }] = useState(() => propose(ledger.current, page.reading));
  const paper = { id, marks, imageHash: page.imageHash, continues: null };
  const form = useDocumentForm(paper, { ...proposed, ...draft.edits }, readings);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => queue.edit(id, { edits: editsOf(values, proposed, clock.today) }),
      }),
    [subscribe, queue, id, proposed, clock],
  );
  useDraftGuard(Object.keys(draft.edits).length > 0);

  const before = paperBefore(ledger.current, draft);
  const continuation = before ? continuationOf(draft, before, page.reading) : 'ownPaper';
  const firstPage = continuation === 'laterPage' ? before : undefined;
  const duplicate = findDuplicate(ledger.current, form.paper);
  const answer = (isLaterPage: boolean) => () => queue.edit(id, { isLaterPage });

  // The last answer opens where Save was, so the second half of a double tap must find Cancel there.
  const cancel = { label: useText(common).cancel, value: null, kind: 'plain' as const };

  const store = async (fields: DocumentFields, continues: string | null = null): Promise<void> => {
    if (duplicate && fields.patientPaid > 0) {
      const { confirm, discard, keepBoth } = text.duplicate;
      const keeps = await dialog.ask<boolean | null>({
        ...confirm,
        answers: [{ label: discard, value: false }, { label: keepBoth, value: true }, cancel],
      });
      if (keeps === false) await queue.discard([id]);
      if (!keeps) return;
    }
    await queue.save({ ...paper, ...fields, continues });
  };

  const save = async (): Promise<void> => {
    if (!before || continuation === 'ownPaper') return form.submit(store);
    const { question, message, yes, no } = text.laterPage;
    const answers = [
      { label: yes, value: true, kind: 'secondary' as const },
      { label: no, value: false },
      cancel,
    ];
    const isLaterPage =
      Boolean(firstPage) ||
      (await dialog.ask<boolean | null>({ title: question(nameOf(before)), message, answers }));
    if (isLaterPage === null) return;
    queue.edit(id, { isLaterPage });
    return isLaterPage ? store(laterPageFields(before, page.reading), before.id) : form.submit(store);
  };

  return (
    <Screen
      title={text.title}
      actions={actions}
      pinned={<FormPane page={page} form={form} fills={firstPage ? [] : PRINTED_FIELDS} />}
      footer={<ReviewFooter form={form} canSave={isSettled} onSave={save} />}
    >
      <PageStatus page={page} paper={firstPage ? laterPageFields(firstPage, page.reading) : form.paper} />
      {duplicate && (
        <DuplicateNotice
          paper={form.paper}
          duplicate={duplicate}
          canDiscard={isSettled}
          onDiscard={() => queue.discard([id])}
        />
      )}
      {!firstPage && <LegibilityNotice page={page} />}
      {before && continuation !== 'ownPaper' && (
        <LaterPageNotice firstPage={before} isSure={Boolean(firstPage)}>
          {!firstPage && <Button small kind="secondary" label={text.laterPage.yes} onPress={answer(true)} />}
          <Button small kind="secondary" label={text.laterPage.no} onPress={answer(false)} />
        </LaterPageNotice>
      )}
      {!firstPage && <DocumentFieldset form={form} />}
    </Screen>
  );
});
