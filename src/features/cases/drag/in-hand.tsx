import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Point } from '@/domain/geometry';
import { radius, space, useColors } from '@/ui/theme';

import type { Lifted } from './case-drag';

const LIFTED_SCALE = 1.03;
/** Small enough to show the card beneath it. */
const CARRIED_SCALE = 0.62;
const CARRIED_AFTER = 24;

interface InHandProps {
  held: Lifted;
  finger: SharedValue<Point>;
  width: number;
  /** Rides on top, clear of the finger. */
  hint: ReactNode;
  children: ReactNode;
}

/** A copy of what was picked up. It rises from its place, and shrinks towards the finger once carried off. */
export function InHand({ held: { grip, start }, finger, width, hint, children }: InHandProps): ReactNode {
  const colors = useColors();
  const scale = useSharedValue(1);
  useAnimatedReaction(
    () => Math.hypot(finger.get().x - start.x, finger.get().y - start.y) > CARRIED_AFTER,
    (isCarried, wasCarried) => {
      if (isCarried !== wasCarried)
        scale.set(withTiming(isCarried ? CARRIED_SCALE : LIFTED_SCALE, { duration: 160 }));
    },
  );
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - width / 2 + (width / 2 - grip.x) * scale.get() },
      { translateY: finger.get().y - grip.y * scale.get() },
    ],
  }));
  const size = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const look = { backgroundColor: colors.surface, boxShadow: `0 8px 24px ${colors.scrim}` };
  return (
    <Animated.View style={[{ width }, place]}>
      <Animated.View style={[styles.copy, look, size]}>{children}</Animated.View>
      <View style={styles.hint}>{hint}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  copy: { borderRadius: radius.card, transformOrigin: 'top' },
  hint: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    alignItems: 'center',
    paddingBottom: space.sm,
  },
});
