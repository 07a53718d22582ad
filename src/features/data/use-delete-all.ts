import { dataText } from '@/i18n/data';
import { useText } from '@/i18n/language';
import { erase } from '@/jobs/erase';
import { useDialog } from '@/ui/use-dialog';

import { useLauncher } from '../shell/use-launcher';

/** Asks, deletes everything, and starts the app as if it had just been installed. */
export function useDeleteAll(): () => Promise<void> {
  const launcher = useLauncher();
  const dialog = useDialog();
  const text = useText(dataText);

  return async () => {
    if (!(await dialog.confirm({ ...text.confirmDeleteAll, destructive: true }))) return;
    await launcher.whileStopped(() => erase(launcher.platform), {
      done: text.deleted,
      failed: text.deleteFailed,
    });
  };
}
