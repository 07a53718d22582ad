import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { startApp, type App } from '@/bootstrap';
import { platform } from '@/platform';

import { AppContext } from './use-app';

/** Starts the app, and shows its children once it runs. */
export function AppGate({ children }: PropsWithChildren): ReactNode {
  const [app, setApp] = useState<App | null>(null);
  useEffect(() => {
    const starting = startApp(platform);
    void starting.then(setApp);
    return () => void starting.then((started) => started.stop());
  }, []);
  return app && <AppContext value={app}>{children}</AppContext>;
}
