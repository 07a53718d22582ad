import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { ClaimPage } from '@/domain/report/claim';
import { exportWarningText } from '@/i18n/export-warning';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { PressHandler } from '@/ui/touchable';
import { useIsSettled } from '@/ui/use-is-settled';

import { useNames } from '../cases/use-names';
import { PageViewer } from '../page/page-viewer';
import { useApp } from '../shell/use-app';
import { PageStage } from './preview/page-stage';

interface LookSheetProps {
  unchecked: readonly ClaimPage[];
  onAllChecked: PressHandler;
  onExportAnyway?: PressHandler;
  onMask(id: string): void;
  onClose(): void;
}

/** Shows, one at a time, the pages on which an ID number may have been missed. */
export const LookSheet = observer(function LookSheet({
  unchecked,
  onAllChecked,
  onExportAnyway,
  onMask,
  onClose,
}: LookSheetProps): ReactNode {
  const { pages } = useApp();
  const text = useText(exportWarningText);
  const names = useNames();
  if (!unchecked[0]) return null;
  const { document, image } = unchecked[0];
  const wasRead = pages.get(document.id)?.reading?.legibility === 'legible';

  const confirm = async (): Promise<void> => {
    await pages.update(document.id, { checkedByEye: true });
    if (unchecked.length === 1) await onAllChecked();
  };

  const footer = (
    <Answers
      key={document.id}
      onConfirm={confirm}
      onMask={() => onMask(document.id)}
      onExportAnyway={onExportAnyway}
    />
  );
  return (
    <Sheet title={text.unchecked(unchecked.length)} onClose={onClose} footer={footer}>
      <Stack>
        <Text variant="label" numberOfLines={2}>
          {names.ofDocument(document)}
        </Text>
        <Text variant="caption" color="inkSoft">
          {wasRead ? text.notFound : text.unread}
        </Text>
      </Stack>
      <PageStage share={0.44}>
        <PageViewer key={document.id} image={image} label={names.ofDocument(document)} />
      </PageStage>
    </Sheet>
  );
});

interface AnswersProps extends Pick<LookSheetProps, 'onExportAnyway'> {
  onConfirm: PressHandler;
  onMask(): void;
}

function Answers({ onConfirm, onMask, onExportAnyway }: AnswersProps): ReactNode {
  const text = useText(exportWarningText);
  const { action } = useText(terms);
  const disabled = !useIsSettled();
  return (
    <>
      <Button label={text.noneInSight} disabled={disabled} onPress={onConfirm} />
      <Button small kind="secondary" label={action.mask} onPress={onMask} />
      {onExportAnyway && (
        <Button small kind="danger" label={text.exportAnyway} disabled={disabled} onPress={onExportAnyway} />
      )}
    </>
  );
}
