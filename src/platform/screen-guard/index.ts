import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenGuard } from './types';

const FULL_BLUR = 1;
const RETRY_MS = 500;

export const screenGuard: ScreenGuard = {
  protect() {
    let wanted = true;
    // Both systems refuse until the app has a window.
    const secureWindow = (): void => {
      if (wanted) preventScreenCaptureAsync().catch(() => setTimeout(secureWindow, RETRY_MS));
    };
    secureWindow();
    if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(FULL_BLUR);

    return () => {
      wanted = false;
      // Android can recreate the activity, and the library would take its new window for protected.
      allowScreenCaptureAsync().catch(() => {});
    };
  },
};
