const { codedError, isIos } = require('./device');

const IOS_PENDING_LIMIT = 64;
const tapListeners = new Set();

const notificationCenter = {
  /** Shows a scheduled notification, as if its time had come. */
  deliver(id) {
    if (this.withoutAlarm.has(this.scheduled.get(id))) return;
    this.shown.push(this.scheduled.get(id));
    this.scheduled.delete(id);
  },

  /** Android cancels the alarms of an app that it stops by force. The library goes on listing their requests. */
  forceStop() {
    if (!isIos) this.withoutAlarm = new Set(this.scheduled.values());
  },

  /** With no listener yet, this is the tap that launches the app. */
  tap(id) {
    if (this.scheduled.has(id)) this.deliver(id);
    const response = { notification: { request: this.shown.find(({ identifier }) => identifier === id) } };
    this.lastResponse = response;
    tapListeners.forEach((listener) => listener(response));
  },
};

beforeEach(() => {
  tapListeners.clear();
  Object.assign(notificationCenter, {
    permission: 'undetermined',
    /** What the user says to the prompt. */
    answer: 'granted',
    prompts: 0,
    channels: new Map(),
    /** `{ identifier, content, trigger }` by id. `trigger.date` is in milliseconds. */
    scheduled: new Map(),
    withoutAlarm: new Set(),
    shown: [],
    lastResponse: null,
  });
});

async function getPermissionsAsync() {
  const { permission } = notificationCenter;
  const canAskAgain = permission !== 'denied';
  const granted = permission === 'granted';
  return { status: isIos || granted ? permission : 'denied', granted, canAskAgain, expires: 'never' };
}

const mockNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync,

  async requestPermissionsAsync() {
    // Android shows no prompt until a channel exists.
    if (notificationCenter.permission === 'undetermined' && (isIos || notificationCenter.channels.size > 0)) {
      notificationCenter.prompts += 1;
      notificationCenter.permission = notificationCenter.answer;
    }
    return getPermissionsAsync();
  },

  async scheduleNotificationAsync(request) {
    const { scheduled, shown } = notificationCenter;
    const { identifier, trigger } = request;
    if (trigger?.type !== 'date') shown.push(request);
    else if (trigger.date > Date.now()) scheduled.set(identifier, request);
    else if (isIos) throw codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    if (isIos && scheduled.size > IOS_PENDING_LIMIT) scheduled.delete(identifier);
    return identifier;
  },

  getAllScheduledNotificationsAsync: async () => [...notificationCenter.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => void notificationCenter.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notificationCenter.scheduled.clear(),
  dismissAllNotificationsAsync: async () => void (notificationCenter.shown = []),
  setNotificationChannelAsync: async (id, channel) => void notificationCenter.channels.set(id, channel),
  setNotificationHandler: (handler) => void (notificationCenter.foregroundHandler = handler),
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => void (notificationCenter.lastResponse = null),

  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

jest.mock('expo-notifications', () => mockNotifications);

module.exports = { notificationCenter };
