import { Portal, PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Stack } from './layout';

export interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose(): void;
}

const OpenCount = createContext<Dispatch<SetStateAction<number>>>(() => {});

/**
 * Draws overlays above its children. They are ordinary views, because a native modal would show through the
 * lock and the app switcher's cover, and on iOS would block a picker or share sheet opened from it.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCount value={setOpenCount}>
      <Stack grow aria-hidden={openCount > 0} collapsable={false}>
        {children}
      </Stack>
      <PortalHost />
    </OpenCount>
  );
}

/** Its children see the host's contexts, not the screen's: hand them a form's `control` as a prop. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const setOpenCount = use(OpenCount);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <Portal name={useId()}>
      <View role="dialog" aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
