import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Size } from '@/domain/geometry';
import { useColors } from '@/ui/theme';

import { useWheelZoom } from './use-wheel-zoom';
import type { Zoom } from './use-zoom';

export interface Fit {
  frame: Size;
  /** The size at which the whole page fits the frame. */
  fitted: Size;
}

/** Fills its parent, and draws its content once it knows how large a page of this shape can be in it. */
export function PageFrame({
  image: { width, height },
  children,
}: {
  image: Size;
  children(fit: Fit): ReactNode;
}): ReactNode {
  const [frame, setFrame] = useState<Size | null>(null);
  const fit = useMemo(() => {
    if (!frame) return null;
    const scale = Math.min(frame.width / width, frame.height / height);
    return { frame, fitted: { width: width * scale, height: height * scale } };
  }, [frame, width, height]);

  return (
    <View
      style={[styles.frame, { backgroundColor: useColors().line }]}
      // A screen under another one is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setFrame({ width: layout.width, height: layout.height })
      }
    >
      {fit && children(fit)}
    </View>
  );
}

interface PageLayerProps {
  zoom: Zoom;
  fitted: Size;
  children: ReactNode;
}

/** Holds what has the page's size and moves with it. */
export function PageLayer({ zoom, fitted, children }: PageLayerProps): ReactNode {
  return (
    <View style={styles.layer}>
      <Animated.View style={[fitted, zoom.style]}>{children}</Animated.View>
    </View>
  );
}

/** The top layer, which takes the touches. `gesture` is what one finger does besides moving the page. */
export function ZoomedPage({ gesture, ...layer }: PageLayerProps & { gesture: GestureType }): ReactNode {
  const stage = useRef<View>(null);
  useWheelZoom(stage, layer.zoom);
  return (
    <GestureDetector gesture={Gesture.Simultaneous(layer.zoom.gesture, gesture)}>
      <View ref={stage} collapsable={false} style={StyleSheet.absoluteFill}>
        <PageLayer {...layer} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
