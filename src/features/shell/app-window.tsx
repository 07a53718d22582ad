import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LanguageContext, useDeviceLanguage } from '@/i18n/language';
import { platform } from '@/platform';
import { useColors } from '@/ui/theme';

import { useBrowserTab } from './use-browser-tab';

/** What any screen needs around it, whether or not the app has started. */
export function AppWindow({ children }: PropsWithChildren): ReactNode {
  useBrowserTab();
  useEffect(() => platform.screenGuard.protect(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().ground }}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <LanguageContext value={useDeviceLanguage()}>{children}</LanguageContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
