import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useText } from '@/i18n/language';
import { lockText } from '@/i18n/lock';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';

import { MessageScreen } from '../shell/message-screen';
import { useApp } from '../shell/use-app';

/** Covers the screens and sheets while the app is locked. They stay mounted, so nothing typed is lost. */
export const LockGate = observer(function LockGate({ children }: PropsWithChildren): ReactNode {
  const { isLocked } = useApp().lock;
  return (
    <>
      <Stack grow aria-hidden={isLocked} collapsable={false} style={isLocked && styles.hidden}>
        {children}
      </Stack>
      {isLocked && <LockScreen />}
    </>
  );
});

function LockScreen(): ReactNode {
  const { lock } = useApp();
  const text = useText(lockText);

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button would otherwise work on the screens underneath.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <MessageScreen icon={Lock} title={text.locked}>
        <Button label={text.unlock} onPress={() => lock.unlock()} />
      </MessageScreen>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
