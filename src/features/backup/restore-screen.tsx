import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useState, type ReactNode } from 'react';

import { useText } from '@/i18n/language';
import { restoreText } from '@/i18n/restore';
import type { CheckedBackup } from '@/jobs/backup/check-backup';
import { readHeader } from '@/jobs/backup/header';
import type { PickedFile } from '@/platform/picker/types';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { useAttempt } from '@/ui/use-attempt';

import { useLauncher } from '../shell/use-launcher';
import { BackupContents } from './backup-contents';
import { OpenBackup } from './open-backup';

/** Choose a file, give its passphrase, see what it holds. It also serves where the app could not start. */
export function RestoreScreen({ onBack }: { onBack?(): void }): ReactNode {
  const { picker, cryptography } = useLauncher().platform;
  const text = useText(restoreText);
  const attempt = useAttempt(text.failures);
  const [file, setFile] = useState<PickedFile>();
  const [backup, setBackup] = useState<CheckedBackup>();
  useEffect(() => () => file?.release(), [file]);

  const choose = (): Promise<boolean> =>
    attempt(async () => {
      const [picked] = await picker.pickFiles('backup');
      if (!picked) return;
      try {
        await readHeader(cryptography, picked);
        setFile(picked);
      } catch (error) {
        picked.release();
        throw error;
      }
    });

  if (backup) return <BackupContents backup={backup} onBack={onBack} />;
  if (file) return <OpenBackup file={file} onOpened={setBackup} onChoose={choose} onBack={onBack} />;
  return (
    <Screen title={text.title} onBack={onBack} footer={<Button label={text.choose} onPress={choose} />}>
      <EmptyState icon={ArchiveRestore} tone="accent" {...text.start} />
    </Screen>
  );
}
