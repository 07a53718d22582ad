import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';

const DELETE_AFTER = 88;
/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.05;

/** A swipe to the left calls `onDelete`, which is expected to ask. The card slides back either way. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete(): void }>): ReactNode {
  const [isSwiping, setSwiping] = useState(false);
  const shift = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  const gesture = Gesture.Pan()
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isLetGo) => {
      if (isLetGo && translationX + velocityX * FLICK_SECONDS < -DELETE_AFTER) scheduleOnRN(onDelete);
      shift.set(withTiming(0, { duration: 220 }, (isBack) => isBack && scheduleOnRN(setSwiping, false)));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && <Underlay />}
        <Animated.View style={slide}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function Underlay(): ReactNode {
  return (
    <Row aria-hidden style={[styles.underlay, { backgroundColor: useColors().dangerSoft }]}>
      <Icon glyph={Trash} color="danger" size={20} />
      <Text variant="label" color="danger">
        {useText(common).delete}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  underlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: space.lg,
    borderRadius: radius.card,
  },
});
