import { useEffect } from 'react';

import type { CaseDrag } from './case-drag';

const TAP_SLOP = 15;

/** Keeps the browser from scrolling under a drag, and from ending a drag or a swipe with a click. */
export function useBrowserGestures(drag: CaseDrag): void {
  useEffect(() => {
    const list: unknown = drag.surface.view.current;
    if (!(list instanceof HTMLElement)) return;
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    let start = { x: 0, y: 0 };
    let wasTap = true;

    const onPointerUp = ({ x, y }: PointerEvent): void => {
      wasTap = !drag.held && Math.hypot(x - start.x, y - start.y) <= TAP_SLOP;
    };
    // A click by the keyboard or a screen reader has a `detail` of 0.
    const onClick = (event: MouseEvent): unknown => !wasTap && event.detail > 0 && event.stopPropagation();

    list.addEventListener('touchmove', (event) => drag.held && event.preventDefault(), options);
    list.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), options);
    list.addEventListener('pointerup', onPointerUp, options);
    list.addEventListener('click', onClick, options);
    return () => listening.abort();
  }, [drag]);
}
