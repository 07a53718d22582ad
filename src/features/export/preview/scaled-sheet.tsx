import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/geometry';
import { onPaper } from '@/ui/theme';

/** A sheet of paper, laid out at its own size and then scaled to its parent's width. */
export function ScaledSheet({ size, children }: { size: Size; children: ReactNode }): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[size, styles.sheet, { transform: [{ scale: width / size.width }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  sheet: { transformOrigin: 'left top', backgroundColor: onPaper.sheet },
});
