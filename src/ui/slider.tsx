import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

import { MIN_TARGET, useColors } from './theme';

export interface SliderProps {
  label: string;
  min: number;
  max: number;
  initial: number;
  onChange(value: number): void;
}

/** A whole number in a range. It takes the room that is left in its row. */
export function Slider({ label, min, max, initial, onChange }: SliderProps): ReactNode {
  const { accent, outline } = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      step={1}
      value={initial}
      onValueChange={onChange}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={outline}
      thumbTintColor={accent}
      style={{ flex: 1, height: MIN_TARGET }}
    />
  );
}
