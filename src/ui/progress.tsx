import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/geometry';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { radius, space, useColors } from './theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

interface ProgressSheetProps {
  title: string;
  percent: number;
  onCancel(): void;
}

/** Long work that the user waits for, and can cancel. */
export function ProgressSheet({ title, percent, onCancel }: ProgressSheetProps): ReactNode {
  const text = useText(common);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button kind="secondary" label={text.cancel} onPress={onCancel} />}
    >
      <ProgressBar label={title} fraction={percent / 100} />
      <Text color="inkSoft">{percent}%</Text>
    </Sheet>
  );
}

/** Fills the room of content that is on its way. */
export function Spinner(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useText(common).loading}
      color={useColors().accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: radius.round },
  spinner: { flexGrow: 1, padding: space.lg },
});
