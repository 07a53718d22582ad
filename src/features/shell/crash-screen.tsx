import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { shellText } from '@/i18n/shell';
import { Button } from '@/ui/button';
import { DialogProvider } from '@/ui/dialog-provider';

import { AppWindow } from './app-window';
import { MessageScreen } from './message-screen';

/** Replaces a screen that throws. It may throw again, so there is also a way to leave it. */
export function ScreenCrash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Crash retry={retry}>
      <Button kind="secondary" label={useText(shellText).toCases} onPress={() => router.dismissTo('/')} />
    </Crash>
  );
}

/** Replaces the root layout when that throws, so trying again starts the app anew. */
export function AppCrash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppWindow>
      <DialogProvider>
        <Crash retry={retry} />
      </DialogProvider>
    </AppWindow>
  );
}

/** The error is not shown, since it may quote a paper. */
function Crash({ retry, children }: PropsWithChildren<Pick<ErrorBoundaryProps, 'retry'>>): ReactNode {
  return (
    <MessageScreen icon={TriangleAlert} tone="warning" {...useText(shellText).crashed}>
      <Button label={useText(common).tryAgain} onPress={retry} />
      {children}
    </MessageScreen>
  );
}
