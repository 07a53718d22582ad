import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Shape, color = 'ink', size = 22 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Shape color={useColors()[color]} size={size} />
    </View>
  );
}
