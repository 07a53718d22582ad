import type { Haptics } from './types';

/** Safari cannot vibrate, and Chrome logs an error if the page has not been touched yet. */
function vibrate(milliseconds: VibratePattern): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(milliseconds);
}

export const haptics: Haptics = {
  lift: () => vibrate(15),
  tick: () => vibrate(5),
  success: () => vibrate([10, 60, 10]),
};
