import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Zoom } from './use-zoom';

/** A phone has no wheel. */
export function useWheelZoom(_stage: RefObject<View | null>, _zoom: Zoom): void {}
