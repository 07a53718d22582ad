import type { ReactNode } from 'react';

import type { SliderProps } from './slider';
import { MIN_TARGET, useColors } from './theme';

/** The browser's own, since the phone library's cannot be moved by keyboard. */
export function Slider({ label, min, max, initial, onChange }: SliderProps): ReactNode {
  return (
    <input
      type="range"
      aria-label={label}
      min={min}
      max={max}
      defaultValue={initial}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: MIN_TARGET, margin: 0, accentColor: useColors().accent }}
    />
  );
}
