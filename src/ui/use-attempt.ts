import { useCallback } from 'react';

import { Failure } from '@/domain/failure';
import { failures, type Explanation } from '@/i18n/failures';
import { useText } from '@/i18n/language';

import { useDialog } from './use-dialog';

/** Runs an action, and resolves to whether it worked. */
export type Attempt = (action: () => unknown) => Promise<boolean>;

/** Tells the user why an action failed. A screen passes explanations for the failure codes that are its own. */
export function useAttempt(own?: Record<string, Explanation>): Attempt {
  const dialog = useDialog();
  const general = useText(failures);

  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        const explanations: Record<string, Explanation> = { ...general, ...own };
        await dialog.tell(
          (error instanceof Failure && explanations[(error as Failure).code]) || general.unexpected,
        );
        return false;
      }
    },
    [dialog, general, own],
  );
}
