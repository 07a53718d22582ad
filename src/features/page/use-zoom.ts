import { useCallback, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { Point, Rect, Size } from '@/domain/geometry';

const MAX_SCALE = 10;
/** A value is shown with about this much of the page's width around it, so that its label is in view too. */
const CONTEXT_WIDTH = 0.5;

/** The page's scale, and how far its centre is from the frame's. */
type View = { scale: number; x: number; y: number };

const WHOLE_PAGE: View = { scale: 1, x: 0, y: 0 };

export interface Zoom {
  view: SharedValue<View>;
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  /** A point of the frame as fractions of the page. A worklet. */
  toPage(point: Point): Point;
  /** Zooms about a point of the frame. A worklet. */
  scaleBy(factor: number, about: Point): void;
  /** Moves in on a part of the page, or back out to the whole. */
  show(part: Rect | null): void;
}

/** Pinching and panning a page that is centred in a frame. `panFingers` is 2 where one finger paints. */
export function useZoom(frame: Size, page: Size, panFingers: 1 | 2): Zoom {
  const view = useSharedValue(WHOLE_PAGE);

  const withinFrame = useCallback(
    ({ scale, x, y }: View): View => {
      'worklet';
      const slackX = Math.max(0, page.width * scale - frame.width) / 2;
      const slackY = Math.max(0, page.height * scale - frame.height) / 2;
      return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
    },
    [frame, page],
  );

  const scaleBy = useCallback(
    (factor: number, about: Point) => {
      'worklet';
      const from = view.get();
      const scale = clamp(from.scale * factor, 1, MAX_SCALE);
      const growth = scale / from.scale - 1;
      const x = from.x - (about.x - frame.width / 2 - from.x) * growth;
      const y = from.y - (about.y - frame.height / 2 - from.y) * growth;
      view.set(withinFrame({ scale, x, y }));
    },
    [frame, view, withinFrame],
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      scaleBy(scaleChange, { x: focalX, y: focalY }),
    );
    const pan = Gesture.Pan()
      .minPointers(panFingers)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        view.set(withinFrame({ scale, x: x + changeX, y: y + changeY }));
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [panFingers, scaleBy, view, withinFrame]);

  const toPage = useCallback(
    (point: Point): Point => {
      'worklet';
      const { scale, x, y } = view.get();
      return {
        x: 0.5 + (point.x - frame.width / 2 - x) / (page.width * scale),
        y: 0.5 + (point.y - frame.height / 2 - y) / (page.height * scale),
      };
    },
    [frame, page, view],
  );

  const show = useCallback(
    (part: Rect | null) => {
      if (!part) return view.set(withTiming(WHOLE_PAGE));
      const scale = clamp(
        frame.width / (page.width * Math.max(CONTEXT_WIDTH, part.width * 1.2)),
        1,
        MAX_SCALE,
      );
      const x = (0.5 - part.x - part.width / 2) * page.width * scale;
      const y = (0.5 - part.y - part.height / 2) * page.height * scale;
      view.set(withTiming(withinFrame({ scale, x, y })));
    },
    [frame, page, view, withinFrame],
  );

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { view, gesture, style, toPage, scaleBy, show };
}
