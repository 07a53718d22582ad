import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { toPixels, type Rect, type Size } from '@/domain/geometry';
import { onPaper } from '@/ui/theme';

const LOOKS = {
  text: { stroke: onPaper.accent, strokeWidth: 0.3, fill: 'none' },
  focus: { stroke: onPaper.accent, strokeWidth: 0.8, fill: onPaper.accentWash },
};

/** Rectangles over a page, as one path however many there are. */
export function Outlines({
  rects,
  look,
  size,
}: {
  rects: readonly Rect[];
  look: keyof typeof LOOKS;
  size: Size;
}): ReactNode {
  const path = rects.map((rect) => {
    const { x, y, width, height } = toPixels(rect, size);
    return `M${x} ${y}h${width}v${height}h${-width}z`;
  });
  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
      <Path d={path.join('')} {...LOOKS[look]} />
    </Svg>
  );
}

/** Red frames around ID numbers, each of which a screen reader announces. */
export function IdOutlines({
  regions,
  label,
  size,
}: {
  regions: readonly Rect[];
  label: string;
  size: Size;
}): ReactNode {
  return regions.map((region, index) => {
    const { x, y, width, height } = toPixels(region, size);
    return (
      <View
        key={index}
        accessible
        role="img"
        aria-label={label}
        style={[styles.id, { left: x, top: y, width, height }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  id: { position: 'absolute', outlineColor: onPaper.danger, outlineWidth: 1.5, outlineStyle: 'solid' },
});
