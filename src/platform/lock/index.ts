import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { isSystemScreenOpen, withSystemScreen } from './system-screens';
import type { Lock } from './types';

export const lock: Lock = {
  // `isEnrolledAsync` would miss a phone that has only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async unlock({ prompt, cancel }) {
    const { success } = await withSystemScreen(() =>
      authenticateAsync({ promptMessage: prompt, cancelLabel: cancel }),
    );
    if (success) return 'unlocked';
    return (await lock.isAvailable()) ? 'refused' : 'unavailable';
  },

  isSystemScreenOpen,
};
