import { isIos } from '../../../test/native/device';
import { vibrator } from '../../../test/native/haptics.fake';

import { haptics } from '.';

test("each feeling is the system's own effect", () => {
  haptics.lift();
  haptics.tick();
  haptics.success();
  expect(vibrator.played).toEqual(
    isIos ? ['medium', 'selection', 'success'] : ['long-press', 'clock-tick', 'confirm'],
  );
});
