import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './types';

/** Android's own effects follow the user's touch feedback setting, which a plain vibration ignores. */
function play(onAndroid: AndroidHaptics, onIos: () => Promise<void>): void {
  (Platform.OS === 'android' ? performAndroidHapticsAsync(onAndroid) : onIos()).catch(() => {});
}

export const haptics: Haptics = {
  lift: () => play(AndroidHaptics.Long_Press, () => impactAsync(ImpactFeedbackStyle.Medium)),
  tick: () => play(AndroidHaptics.Clock_Tick, selectionAsync),
  success: () => play(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
};
