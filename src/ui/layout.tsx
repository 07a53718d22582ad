import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, useColors, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'none', grow, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and the last child to the ends. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Stack gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

/** `list` is for a card of rows, which bring their own spacing. */
export function Card({ list, style, ...props }: StackProps & { list?: boolean }): ReactNode {
  const ground = { backgroundColor: useColors().surface };
  return (
    <Stack gap={list ? 'none' : 'md'} style={[styles.card, list && styles.list, ground, style]} {...props} />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().line }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: { borderRadius: radius.card, padding: space.lg },
  list: { paddingVertical: space.xs },
});
