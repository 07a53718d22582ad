import { use, type ReactNode } from 'react';

import { localDay } from '@/domain/dates';
import { stretch, type Progress } from '@/domain/progress';
import { groupDigits } from '@/domain/typing/won';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { restoreText } from '@/i18n/restore';
import type { CheckedBackup } from '@/jobs/backup/check-backup';
import { restoreBackup } from '@/jobs/backup/restore-backup';
import { rescuePhotos } from '@/jobs/rescue-photos';
import { Button } from '@/ui/button';
import { Card, Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { useDialog } from '@/ui/use-dialog';
import { useLongWork } from '@/ui/use-long-work';

import { AppContext } from '../shell/use-app';
import { useLauncher } from '../shell/use-launcher';

/** Shows what a checked backup holds and what it would replace, and restores it. */
export function BackupContents({ backup, onBack }: { backup: CheckedBackup; onBack?(): void }): ReactNode {
  const launcher = useLauncher();
  const app = use(AppContext);
  const dialog = useDialog();
  const text = useText(restoreText);
  const restoring = useLongWork(text.restoring);
  const { createdAt, rowCounts } = backup.manifest;
  const documents = app && app.ledger.current.documents.size + app.queue.drafts.length;
  const loss = documents === null ? text.replacesUnreadable : documents > 0 && text.replaces(documents);

  const replaceData = async (progress: Progress): Promise<void> => {
    const { platform } = launcher;
    if (app) return restoreBackup(platform, backup, progress);
    const queuePhotos = await rescuePhotos(platform, stretch(progress, 0, 0.2), (path) =>
      backup.images.has(path),
    );
    await restoreBackup(platform, backup, stretch(progress, 0.2, 1), queuePhotos);
  };

  const restore = async (): Promise<void> => {
    if (loss && !(await dialog.confirm({ ...text.confirm, destructive: true }))) return;
    await restoring.run((progress) => launcher.whileStopped(() => replaceData(progress), text.endings));
  };

  return (
    <Screen title={text.title} onBack={onBack} footer={<Button label={text.restore} onPress={restore} />}>
      <Stack gap="sm">
        <Heading variant="title">{text.madeOn(useText(formats).date(localDay(createdAt)))}</Heading>
        <Text color="inkSoft">{text.checked}</Text>
      </Stack>
      <Card>
        {Object.entries(text.holds)
          .filter(([table]) => table === 'documents' || rowCounts[table])
          .map(([table, label]) => (
            <Row key={table} accessible spread>
              <Text color="inkSoft">{label}</Text>
              <Text variant="strong">{groupDigits(rowCounts[table] ?? 0)}</Text>
            </Row>
          ))}
      </Card>
      {loss && <Notice tone="warning" {...loss} />}
      {restoring.sheet}
    </Screen>
  );
}
