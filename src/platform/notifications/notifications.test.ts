import { isIos } from '../../../test/native/device';
import { notificationCenter } from '../../../test/native/notifications.fake';

import { notifications } from '.';

const NOW = Date.UTC(2025, 2, 10);
const TOMORROW = Date.UTC(2025, 2, 11);

const schedule = (id, time = TOMORROW) =>
  notifications.schedule(
    { id, fireAt: new Date(time), title: 'Due', body: 'Soon', route: `/case/${id}` },
    'Deadlines',
  );

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test.each(['granted', 'denied'])('permission is undetermined until the user has %s it', async (answer) => {
  notificationCenter.answer = answer;
  expect(await notifications.permission()).toBe('undetermined');
  expect(await notifications.requestPermission('Deadlines')).toBe(answer);
  expect(await notifications.permission()).toBe(answer);
});

test('a notification waits for its time, in a named channel, until it is cancelled', async () => {
  await schedule('a');
  await schedule('b');
  await notifications.cancel('b');

  expect(await notifications.scheduledIds()).toEqual(['a']);
  expect(notificationCenter.shown).toEqual([]);
  const { date, channelId } = notificationCenter.scheduled.get('a').trigger;
  expect(date).toBe(TOMORROW);
  expect(notificationCenter.channels.get(channelId)?.name).toBe(isIos ? undefined : 'Deadlines');
});

test('a time that has just passed is not dropped, and an invalid one is refused', async () => {
  await schedule('a', NOW - 1);
  expect(notificationCenter.scheduled.get('a').trigger.date).toBe(NOW + 60_000);
  await expect(schedule('b', NaN)).rejects.toThrow(RangeError);
});

test('a notification shows while the app is open', async () => {
  expect(await notificationCenter.foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

test('clearing also removes what is already shown', async () => {
  await schedule('a');
  await schedule('b');
  notificationCenter.deliver('a');
  await notifications.clear();
  expect([...notificationCenter.scheduled, ...notificationCenter.shown]).toEqual([]);
});

test('each tap is reported once, starting with the one that launched the app', async () => {
  for (const id of ['a', 'b']) await schedule(id);
  const routes = [];
  notificationCenter.tap('a');
  notifications.onTap((route) => routes.push(route))();
  notifications.onTap((route) => routes.push(route));
  notificationCenter.tap('b');
  expect(routes).toEqual(['/case/a', '/case/b']);
});
