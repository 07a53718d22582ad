import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Explanation } from '@/i18n/failures';
import { platform } from '@/platform';
import { DialogProvider } from '@/ui/dialog-provider';
import { useDialog } from '@/ui/use-dialog';

import { LockGate } from '../lock/lock-gate';
import { Launcher } from './launcher';
import { StartProblemScreen } from './start-problem-screen';
import { AppContext } from './use-app';
import { LauncherContext } from './use-launcher';

void preventAutoHideAsync();

/** Starts the app and shows its children, afresh after each restart, or says why it cannot start. */
export const AppGate = observer(function AppGate({ children }: PropsWithChildren): ReactNode {
  const [launcher] = useState(() => new Launcher(platform));
  const { launch } = launcher;

  useEffect(() => {
    void launcher.start();
    return () => void launcher.stop();
  }, [launcher]);

  useEffect(() => {
    if (launch) hideSplash();
  }, [launch]);

  if (!launch) return null;
  const notice = launch.notice && <Told notice={launch.notice} />;
  return (
    <LauncherContext key={launch.id} value={launcher}>
      {'app' in launch ? (
        <AppContext value={launch.app}>
          <DialogProvider frame={LockGate}>
            {children}
            {notice}
          </DialogProvider>
        </AppContext>
      ) : (
        <DialogProvider>
          <StartProblemScreen problem={launch.problem} />
          {notice}
        </DialogProvider>
      )}
    </LauncherContext>
  );
});

function Told({ notice }: { notice: Explanation }): ReactNode {
  const dialog = useDialog();
  // Once only, although the dialog changes with the language.
  const tell = useEffectEvent(() => dialog.tell(notice));
  useEffect(() => void tell(), []);
  return null;
}
