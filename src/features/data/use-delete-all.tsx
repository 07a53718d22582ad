import { useState, type ReactNode } from 'react';

import { dataText } from '@/i18n/data';
import { useText } from '@/i18n/language';
import { erase } from '@/jobs/erase';
import { Spinner } from '@/ui/progress';
import { Sheet } from '@/ui/sheet';
import { useDialog } from '@/ui/use-dialog';

import { useLauncher } from '../shell/use-launcher';

/** Asks, deletes everything, and starts the app as if it had just been installed. Render `sheet`. */
export function useDeleteAll(): { run(): Promise<void>; sheet: ReactNode } {
  const launcher = useLauncher();
  const dialog = useDialog();
  const text = useText(dataText);
  // Never reset: every screen is made anew when the app starts again.
  const [isDeleting, setDeleting] = useState(false);

  const run = async (): Promise<void> => {
    if (!(await dialog.confirm({ ...text.confirmDeleteAll, destructive: true }))) return;
    setDeleting(true);
    await launcher.whileStopped(() => erase(launcher.platform), {
      done: text.deleted,
      failed: text.deleteFailed,
    });
  };

  const sheet = isDeleting && (
    <Sheet title={text.deleting}>
      <Spinner />
    </Sheet>
  );
  return { run, sheet };
}
