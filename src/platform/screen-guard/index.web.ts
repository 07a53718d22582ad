import type { ScreenGuard } from './types';

export const screenGuard: ScreenGuard = { protect: () => () => {} };
