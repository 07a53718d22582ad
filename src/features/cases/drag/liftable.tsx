import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Subject } from '@/domain/cases/transfer';
import type { Point } from '@/domain/geometry';
import { useAttempt } from '@/ui/use-attempt';

import { useCaseActions } from '../use-case-actions';
import type { CaseDrag } from './case-drag';

const HOLD_MS = 350;

/** Lets a long press pick up a card or a row. A finger that moves sooner scrolls or swipes instead. */
export const Liftable = observer(function Liftable({
  drag,
  summary,
  document,
  children,
}: PropsWithChildren<Subject & { drag: CaseDrag }>): ReactNode {
  const actions = useCaseActions();
  const attempt = useAttempt();
  const { finger } = drag;
  const isHeld = computed(() => drag.holds({ summary, document })).get();

  // What is held can change or go under a second finger, and its gesture would then never end.
  useEffect(
    () => () => {
      if (drag.holds({ summary, document })) drag.release(null);
    },
    [drag, summary, document],
  );

  const lift = (grip: Point, start: Point): void => drag.lift({ summary, document, grip, start });
  const release = (point: Point | null): void => {
    // A second finger may have lifted something else since.
    const transfer = drag.holds({ summary, document }) && drag.release(point);
    if (transfer) void attempt(() => actions.transfer(transfer));
  };
  const gesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_MS)
    .maxPointers(1)
    .activeCursor('grabbing')
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      finger.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(lift, { x, y }, { x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => finger.set({ x: absoluteX, y: absoluteY }))
    .onEnd(({ absoluteX, absoluteY }, isDropped) =>
      scheduleOnRN(release, isDropped ? { x: absoluteX, y: absoluteY } : null),
    );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y" enableContextMenu={false}>
      <View collapsable={false} style={isHeld && styles.leftBehind}>
        {children}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ leftBehind: { opacity: 0.3 } });
