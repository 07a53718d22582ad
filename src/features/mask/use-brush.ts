import { useMemo } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/domain/geometry';
import type { MaskStroke } from '@/domain/model/page';

import type { Zoom } from '../page/use-zoom';

export const NO_STROKE: MaskStroke = { points: [], width: 0 };

interface BrushOptions {
  zoom: Zoom;
  fitted: Size;
  /** In points on the screen, so zooming in makes the brush finer. */
  size: SharedValue<number>;
  onStroke(stroke: MaskStroke): void;
}

export interface Brush {
  gesture: PanGesture;
  /** The latest stroke. It grows on the UI thread, with no render until the finger lifts. */
  stroke: SharedValue<MaskStroke>;
  isDown: SharedValue<boolean>;
}

export function useBrush({ zoom: { view, toPage }, fitted, size, onStroke }: BrushOptions): Brush {
  const stroke = useSharedValue(NO_STROKE);
  const isDown = useSharedValue(false);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('brush')
        .minDistance(1)
        .onBegin((event) => {
          // On iOS, fingers that land together are reported before the gesture begins.
          if (event.numberOfPointers > 1) return;
          isDown.set(true);
          stroke.set({ points: [toPage(event)], width: size.get() / (fitted.width * view.get().scale) });
        })
        // A second finger means a pinch, which leaves no paint.
        .onTouchesDown(({ numberOfTouches }) => {
          if (numberOfTouches === 1) return;
          isDown.set(false);
          stroke.set(NO_STROKE);
        })
        .onUpdate((event) => {
          const { points, width } = stroke.get();
          if (isDown.get()) stroke.set({ points: [...points, toPage(event)], width });
        })
        .onFinalize(({ state }) => {
          // The system took the touch, as for Android's back swipe. A tap "fails" instead, and leaves a dot.
          if (state === State.CANCELLED) stroke.set(NO_STROKE);
          else if (isDown.get()) scheduleOnRN(onStroke, stroke.get());
          isDown.set(false);
        }),
    [fitted, isDown, onStroke, size, stroke, toPage, view],
  );

  return { gesture, stroke, isDown };
}
