import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Size } from '@/domain/geometry';
import { useColors } from '@/ui/theme';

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

interface ZoomedPageProps {
  zoom: Zoom;
  fitted: Size;
  /** What one finger does besides moving the page. */
  gesture: GestureType;
  children: ReactNode;
}

export function ZoomedPage({ zoom, fitted, gesture, children }: ZoomedPageProps): ReactNode {
  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, gesture)}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View style={[fitted, styles.page, zoom.style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  stage: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  page: { pointerEvents: 'none' },
});
