import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, tones, useColors, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { ink, ground } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon glyph={icon} color={ink} size={13} />}
      <Text variant="badge" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: radius.badge, paddingHorizontal: space.sm, paddingVertical: 3 },
});
