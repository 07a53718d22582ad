import { isIos } from '../../../test/native/device';
import { appWindow } from '../../../test/native/screen-capture.fake';

import { screenGuard } from '.';

let stop;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('the window is secured, and on iOS also blurred in the app switcher', () => {
  stop = screenGuard.protect();
  expect(appWindow).toMatchObject({ secure: true, switcherBlur: isIos ? 1 : 0 });
});

test('a window that comes late is secured when it does', async () => {
  appWindow.attached = false;
  stop = screenGuard.protect();
  await jest.advanceTimersByTimeAsync(5000);
  appWindow.attached = true;
  await jest.runAllTimersAsync();
  expect(appWindow.secure).toBe(true);
});

test('a recreated window is secured again', () => {
  screenGuard.protect()();
  appWindow.secure = false;
  stop = screenGuard.protect();
  expect(appWindow.secure).toBe(true);
});
