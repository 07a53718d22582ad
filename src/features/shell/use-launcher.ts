import { createContext, use } from 'react';

import type { Launcher } from './launcher';

export const LauncherContext = createContext<Launcher | null>(null);

/** For what replaces the stored data, which has to work even where the app cannot start. */
export function useLauncher(): Launcher {
  const launcher = use(LauncherContext);
  if (!launcher) throw new Error('useLauncher needs an AppGate');
  return launcher;
}
