import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';

import { IconButton } from './button';
import { Row, Stack } from './layout';
import { Overlay } from './overlay';
import { Heading } from './text';
import { column, radius, space, useColors } from './theme';

const RISE = 80;

const stayOpen = (): void => {};

interface SheetProps {
  title: string;
  /** Left out for work that cannot be cancelled. */
  onClose?(): void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A sheet from the bottom, open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const text = useText(common);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const entered = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: entered.get() }));
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - entered.get()) * RISE }] }));
  useEffect(() => entered.set(withTiming(1, { duration: 180, easing: Easing.out(Easing.cubic) })), [entered]);

  const frame = {
    backgroundColor: colors.surface,
    marginTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.md,
  };
  return (
    <Overlay label={title} onClose={onClose ?? stayOpen}>
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fade]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Animated.View style={[column, styles.sheet, frame, rise]}>
          <Row spread style={styles.bar}>
            <Heading>{title}</Heading>
            {onClose && <IconButton label={text.close} icon={X} color="inkSoft" onPress={onClose} />}
          </Row>
          {children && (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const SIDE = space.lg + space.xs;

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bar: { paddingLeft: SIDE, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  content: { gap: space.md, paddingHorizontal: SIDE, paddingBottom: space.sm },
  footer: { paddingHorizontal: SIDE, paddingTop: space.md },
});
