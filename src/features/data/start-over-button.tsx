import type { ReactNode } from 'react';

import { dataText } from '@/i18n/data';
import { failures } from '@/i18n/failures';
import { useText } from '@/i18n/language';
import { shellText } from '@/i18n/shell';
import { startOverWithPhotos } from '@/jobs/rescue-photos';
import { Button } from '@/ui/button';
import { useDialog } from '@/ui/use-dialog';
import { useLongWork } from '@/ui/use-long-work';

import { useLauncher } from '../shell/use-launcher';

/** The way out for a user whose database is lost and who has no backup. */
export function StartOverButton(): ReactNode {
  const launcher = useLauncher();
  const dialog = useDialog();
  const text = useText(dataText);
  const { storageFull } = useText(shellText).problems;
  const endings = { done: text.startedOver, failed: useText(failures).unexpected, storageFull };
  const gathering = useLongWork(text.gathering);

  const startOver = async (): Promise<void> => {
    if (!(await dialog.confirm({ ...text.confirmStartOver, destructive: true }))) return;
    await gathering.run((progress) =>
      launcher.whileStopped(() => startOverWithPhotos(launcher.platform, progress), endings),
    );
  };

  return (
    <>
      <Button kind="secondary" label={text.startOver} onPress={startOver} />
      {gathering.sheet}
    </>
  );
}
