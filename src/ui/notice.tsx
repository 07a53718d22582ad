import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, space, tones, useColors, type Tone } from './theme';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: Glyph;
  /** Small buttons. */
  children?: ReactNode;
}

export function Notice({ title, message, tone = 'neutral', icon, children }: NoticeProps): ReactNode {
  const { ink, ground } = tones[tone];
  const isWarning = tone === 'warning' || tone === 'danger';
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: useColors()[ground] }]}>
      <Icon glyph={icon ?? (isWarning ? TriangleAlert : Info)} color={ink} size={20} />
      <Stack grow gap="xs">
        <Text variant="label" aria-live="polite">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="inkSoft">
            {message}
          </Text>
        ) : null}
        {children && <Row wrap>{children}</Row>}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
