import { screenLock } from '../../../test/native/local-authentication.fake';

import { lock } from '.';

const TEXTS = { prompt: 'Unlock', cancel: 'Cancel' };

test('a passcode is enough, and the prompt counts as a system screen', async () => {
  expect(await lock.isAvailable()).toBe(true);
  const unlocking = lock.unlock(TEXTS);
  expect(lock.isSystemScreenOpen()).toBe(true);
  expect(await unlocking).toBe('unlocked');
  expect(lock.isSystemScreenOpen()).toBe(false);
  expect(screenLock.prompts).toEqual([{ promptMessage: 'Unlock', cancelLabel: 'Cancel' }]);
});

test('a cancelled prompt does not unlock', async () => {
  screenLock.accepts = false;
  expect(await lock.unlock(TEXTS)).toBe('refused');
});

test('a phone whose screen lock was removed is told from a refusal', async () => {
  screenLock.level = 0;
  expect(await lock.isAvailable()).toBe(false);
  expect(await lock.unlock(TEXTS)).toBe('unavailable');
});
