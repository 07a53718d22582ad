import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Zoom } from './use-zoom';

/** A mouse's wheel zooms about the pointer. So does a pinch on a trackpad, which comes as small Ctrl turns. */
export function useWheelZoom(stage: RefObject<View | null>, { scaleBy }: Zoom): void {
  useEffect(() => {
    const element = stage.current as unknown as HTMLElement;
    const zoom = (event: WheelEvent): void => {
      event.preventDefault();
      const { x, y } = element.getBoundingClientRect();
      const factor = Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400));
      scaleBy(factor, { x: event.clientX - x, y: event.clientY - y });
    };
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [stage, scaleBy]);
}
