import { router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogProvider } from '@/ui/dialog-provider';
import { useColors } from '@/ui/theme';

import { AppGate } from './app-gate';
import { UndoBar } from './undo-bar';
import { useApp } from './use-app';
import { useBrowserTab } from './use-browser-tab';

export function RootLayout(): ReactNode {
  useBrowserTab();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().ground }}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <AppGate>
          <DialogProvider>
            <Screens />
            <UndoBar />
          </DialogProvider>
        </AppGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Screens(): ReactNode {
  const { notifications } = useApp().platform;
  useEffect(() => notifications.onTap((route) => router.push(route)), [notifications]);
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().ground } }} />
  );
}
