import { createContext, use } from 'react';

import type { App } from '@/bootstrap';

export const AppContext = createContext<App | null>(null);

/** The running app's stores and services. */
export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs a started app');
  return app;
}
