import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { deleteDocument, editDocument } from '@/domain/changes/documents';
import { reopenCase } from '@/domain/changes/submissions';
import type { Document, DocumentFields } from '@/domain/model/document';
import type { Page } from '@/domain/model/page';
import { PRINTED_FIELDS } from '@/domain/review/boxes';
import { confirmed } from '@/domain/review/doubts';
import { asTyped } from '@/domain/review/typed-fields';
import { common } from '@/i18n/common';
import { failures } from '@/i18n/failures';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { Notice } from '@/ui/notice';
import { Spinner } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import { useDialog } from '@/ui/use-dialog';

import { useStoredUri } from '../page/stored-image';
import { usePage } from '../page/use-page';
import { useApp } from '../shell/use-app';
import { DocumentFieldset } from './document-fieldset';
import { FormPane } from './form-pane';
import { LaterPageNotice } from './later-page-notice';
import { PageStatus } from './page-status';
import { ReviewFooter } from './review-footer';
import { useDocumentForm } from './use-document-form';
import { usePaperName } from './use-paper-name';

/** A saved document, to look at, correct, mask or delete. */
export const DocumentScreen = observer(function DocumentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useApp().ledger.current.documents.get(id);
  const page = usePage(id);
  const text = useText(reviewText).document;
  const { noLongerThere } = useText(failures);

  if (document && page) return <DocumentEditor key={id} document={document} page={page} />;
  return (
    <Screen title={text.title}>
      {document ? <Spinner /> : <EmptyState icon={FileX} {...noLongerThere} />}
    </Screen>
  );
});

const DocumentEditor = observer(function DocumentEditor({
  document,
  page,
}: {
  document: Document;
  page: Page;
}): ReactNode {
  const { ledger } = useApp();
  const text = useText(reviewText).document;
  const words = useText(common);
  const { caseSubmitted, fileMissing } = useText(failures);
  const dialog = useDialog();
  const nameOf = usePaperName();

  const readings = useMemo(() => page.reading && confirmed(page.reading.fields), [page.reading]);
  const form = useDocumentForm(document, asTyped(document), readings);
  const { isDirty } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);
  const isFrozen = Boolean(ledger.current.cases.get(document.caseId)?.submitted);
  const isImageMissing = useStoredUri(page.maskedPath ?? page.originalPath) === null;
  const firstPage = ledger.current.documents.get(document.continues ?? '');

  const save = async (fields: DocumentFields): Promise<void> => {
    if (isDirty) await ledger.apply(editDocument(document.id, fields));
    leave();
  };
  const remove = async (): Promise<void> => {
    if (isFrozen && document.patientPaid > 0) return dialog.tell(caseSubmitted);
    if (!(await dialog.confirm({ ...text.confirmDelete, action: words.delete, destructive: true }))) return;
    await ledger.apply(deleteDocument(document.id), { undoMessage: () => text.deleted });
    leave();
  };
  const reopen = () => ledger.apply(reopenCase(document.caseId), { undoMessage: () => text.reopened });

  return (
    <Screen
      title={text.title}
      actions={<IconButton label={text.delete} icon={Trash} onPress={remove} />}
      pinned={
        <FormPane
          page={page}
          form={form}
          fills={PRINTED_FIELDS.filter((field) => !isFrozen || field !== 'patientPaid')}
        />
      }
      footer={<ReviewFooter form={form} onSave={() => form.submit(save)} />}
    >
      <PageStatus page={page} paper={form.paper} />
      {isImageMissing && (
        <Notice tone="danger" title={text.imageMissing(nameOf(document))} message={fileMissing.message} />
      )}
      {isFrozen && (
        <Notice icon={Lock} {...caseSubmitted}>
          <Button small kind="tinted" label={text.reopen} onPress={reopen} />
        </Notice>
      )}
      {firstPage && (
        <LaterPageNotice firstPage={firstPage} isSure>
          <Button
            small
            kind="secondary"
            label={text.firstPage}
            onPress={() => router.replace(`/document/${firstPage.id}`)}
          />
        </LaterPageNotice>
      )}
      <DocumentFieldset form={form} isFrozen={isFrozen} />
    </Screen>
  );
});
