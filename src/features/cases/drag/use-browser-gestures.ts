import type { CaseDrag } from './case-drag';

/** On a phone, a gesture that begins cancels the scroll and the tap by itself. */
export function useBrowserGestures(_drag: CaseDrag): void {}
