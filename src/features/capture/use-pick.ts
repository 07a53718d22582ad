import { isFailure } from '@/domain/failure';
import { captureText } from '@/i18n/capture';
import { pickerFailures } from '@/i18n/import-failures';
import { useText } from '@/i18n/language';
import { useAttempt } from '@/ui/use-attempt';
import { useDialog } from '@/ui/use-dialog';

import { useApp } from '../shell/use-app';

const DENIALS = ['cameraDenied', 'libraryDenied'] as const;

/** Opens one of the system's pickers. Where that fails it says why, and gives null. */
export function usePick(): <Picked>(open: () => Promise<Picked>) => Promise<Picked | null> {
  const { picker, recognizer } = useApp().platform;
  const explanations = useText(pickerFailures);
  const { openSettings } = useText(captureText).camera;
  const attempt = useAttempt(explanations);
  const dialog = useDialog();

  return async (open) => {
    // The models load while the user chooses.
    void recognizer.warmUp?.();
    try {
      return await open();
    } catch (error) {
      const denial = DENIALS.find((code) => isFailure(error, code));
      await attempt(async () => {
        if (!denial) throw error;
        if (await dialog.confirm({ ...explanations[denial], action: openSettings }))
          await picker.phone?.openSettings();
      });
      return null;
    }
  };
}
