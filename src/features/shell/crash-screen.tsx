import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useText } from '@/i18n/language';
import { shellText } from '@/i18n/shell';
import { Button } from '@/ui/button';
import { DialogProvider } from '@/ui/dialog-provider';

import { AppWindow } from './app-window';
import { MessageScreen } from './message-screen';

/** Replaces the root layout when a screen throws. The error is not shown, since it may quote a paper. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const text = useText(shellText);
  return (
    <AppWindow>
      <DialogProvider>
        <MessageScreen icon={TriangleAlert} tone="warning" {...text.crashed}>
          <Button label={text.reopen} onPress={retry} />
        </MessageScreen>
      </DialogProvider>
    </AppWindow>
  );
}
