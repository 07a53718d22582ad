import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { withSystemScreen } from '../lock/system-screens';
import type { Notifications } from './types';

const CHANNEL_ID = 'deadlines';
const SOONEST_MS = 60_000;

// Without a handler, a reminder that falls due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

export const notifications: Notifications = {
  async permission() {
    // Android's own status says "denied" before it has ever asked.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission(channelName) {
    await nameChannel(channelName);
    const { granted } = await withSystemScreen(() =>
      requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} }),
    );
    return granted ? 'granted' : 'denied';
  },

  scheduledIds: async () => (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule({ id, fireAt, title, body, route }, channelName) {
    const date = Math.max(fireAt.getTime(), Date.now() + SOONEST_MS);
    // iOS would crash on it.
    if (Number.isNaN(date)) throw new RangeError('A notification needs a valid time');
    await nameChannel(channelName);
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { route }, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  },

  cancel: cancelScheduledNotificationAsync,

  async clear() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },

  onTap(listener) {
    const report = (response: NotificationResponse | null): void => {
      const route = response?.notification.request.content.data?.route;
      if (typeof route !== 'string') return;
      clearLastNotificationResponse();
      listener(route);
    };
    report(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
