import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';

import { IconButton } from './button';
import { Row, Stack } from './layout';
import { Text } from './text';
import { column, space, useColors } from './theme';

/** Goes back, or home where the screen was opened directly by a link or a reload. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  /** Null on a screen with nowhere to go back to. */
  onBack?: (() => void) | null;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Stays between the title bar and the content while that scrolls. */
  pinned?: ReactNode;
  /** The main action, kept under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** False where the content fills the screen or scrolls by itself. It then sets its own padding. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack = goBack,
  actions,
  pinned,
  footer,
  scroll = true,
  children,
}: ScreenProps): ReactNode {
  const text = useText(common);
  const ground = { backgroundColor: useColors().ground };
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Stack
      role="main"
      grow
      style={[ground, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <Row gap="none" style={[column, styles.bar]}>
        {onBack && <IconButton label={text.back} icon={ChevronLeft} onPress={onBack} />}
        <Text
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          style={[styles.title, !onBack && styles.firstInBar]}
        >
          {title}
        </Text>
        {actions}
      </Row>
      {pinned && <View style={column}>{pinned}</View>}
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Stack grow style={column}>
          {children}
        </Stack>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }} style={ground}>
          <Stack
            gap="sm"
            style={[column, styles.footer]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: space.xs },
  title: { flex: 1 },
  firstInBar: { marginLeft: space.lg },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
