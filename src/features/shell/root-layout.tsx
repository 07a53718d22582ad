import { router, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useColors } from '@/ui/theme';

import { FileDrop } from '../capture/file-drop';
import { AppGate } from './app-gate';
import { AppWindow } from './app-window';
import { ScreenCrash } from './crash-screen';
import { UndoBar } from './undo-bar';
import { useApp } from './use-app';
import { useLauncher } from './use-launcher';

export function RootLayout(): ReactNode {
  return (
    <AppWindow>
      <AppGate>
        <Screens />
        <UndoBar />
        <FileDrop />
      </AppGate>
    </AppWindow>
  );
}

function Screens(): ReactNode {
  const { notifications, pdf } = useApp().platform;
  const hasNewData = useLauncher().launch?.hasNewData;
  useEffect(() => {
    // The router outlives a restart, and its screens may be of cases that are gone.
    if (hasNewData) router.dismissTo('/');
  }, [hasNewData]);
  useEffect(() => notifications.onTap((route) => router.push(route)), [notifications]);
  return (
    <>
      <Stack
        unstable_screenErrorBoundary={ScreenCrash}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().ground } }}
      />
      <pdf.Host />
    </>
  );
}
