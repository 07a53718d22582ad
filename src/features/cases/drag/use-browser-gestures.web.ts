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

    // Chromium takes a sideways swipe for a fling, and spends the next tap on stopping it.
    const onTouchMove = (event: TouchEvent): void => {
      const { clientX = start.x, clientY = start.y } = event.touches[0] ?? {};
      const isSideways = Math.abs(clientX - start.x) > Math.abs(clientY - start.y);
      if (event.cancelable && event.touches.length === 1 && (drag.held || isSideways)) event.preventDefault();
    };
    const onPointerUp = ({ x, y }: PointerEvent): void => {
      wasTap = !drag.held && Math.hypot(x - start.x, y - start.y) <= TAP_SLOP;
    };
    // A click by the keyboard or a screen reader has a `detail` of 0.
    const onClick = (event: MouseEvent): unknown => !wasTap && event.detail > 0 && event.stopPropagation();

    list.addEventListener('touchmove', onTouchMove, options);
    list.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), options);
    list.addEventListener('pointerup', onPointerUp, options);
    list.addEventListener('click', onClick, options);
    return () => listening.abort();
  }, [drag]);
}
