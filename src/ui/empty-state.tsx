import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { Heading, Text } from './text';
import { radius, space, tones, useColors, type Tone } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or could not show it. */
export function EmptyState({ icon, title, message, tone = 'neutral', children }: EmptyStateProps): ReactNode {
  const { ink, ground } = tones[tone];
  return (
    <Stack gap="md" style={styles.stage}>
      <View style={[styles.disc, { backgroundColor: useColors()[ground] }]}>
        <Icon glyph={icon} color={ink} size={32} />
      </View>
      <Heading variant="title" align="center">
        {title}
      </Heading>
      {message ? (
        <Text color="inkSoft" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  disc: { alignSelf: 'center', padding: space.xl, borderRadius: radius.round },
});
