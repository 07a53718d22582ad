import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';

import { changeSettings } from '@/domain/changes/settings';
import { serviceDateOf } from '@/domain/model/document';
import { backupText } from '@/i18n/backup';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import type { Backup } from '@/jobs/backup/write-backup';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useApp } from '../shell/use-app';

/** The share sheet never tells whether the file went anywhere, so only the user's word dates a backup. */
export function BackupMade({ backup, onShare }: { backup: Backup; onShare(): unknown }): ReactNode {
  const { ledger } = useApp();
  const text = useText(backupText);
  const format = useText(formats);
  const { file, createdAt, incomplete } = backup;
  const lacking = incomplete
    .flatMap((id) => ledger.current.documents.get(id) ?? [])
    .map((document) => `${format.date(serviceDateOf(document))} ${document.institutionName}`);

  const finish = async (): Promise<void> => {
    await ledger.apply(changeSettings({ lastBackupAt: createdAt }));
    goBack();
  };

  const footer = (
    <>
      <Button label={text.saved} onPress={finish} />
      <Button kind="secondary" label={text.shareAgain} onPress={onShare} />
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      <EmptyState icon={FileLock} tone="accent" {...text.made}>
        <Text variant="label" align="center">
          {file.name}
        </Text>
        {incomplete.length > 0 && (
          <Notice tone="warning" title={text.incomplete(incomplete.length)} message={lacking.join('\n')} />
        )}
      </EmptyState>
    </Screen>
  );
}
