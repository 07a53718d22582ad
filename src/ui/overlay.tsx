import { Portal, PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Stack } from './layout';

export interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose(): void;
}

const SetOpenIds = createContext<Dispatch<SetStateAction<string[]>>>(() => {});
const TopId = createContext<string | undefined>(undefined);

/**
 * Draws overlays above its children. They are ordinary views, because a native modal would show through the
 * lock and the app switcher's cover, and on iOS would block a picker or share sheet opened from it.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [[topId], setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenIds value={setOpenIds}>
      <TopId value={topId}>
        <Stack grow aria-hidden={topId !== undefined} collapsable={false}>
          {children}
        </Stack>
        <PortalHost />
      </TopId>
    </SetOpenIds>
  );
}

/** Its children see the host's contexts, not the screen's: hand them a form's `control` as a prop. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const setOpenIds = use(SetOpenIds);
  const isOnTop = use(TopId) === id;
  const close = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds((ids) => [id, ...ids]);
    // The listener that was added last is asked first, so it is added only once.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      listener.remove();
      setOpenIds((ids) => ids.filter((each) => each !== id));
    };
  }, [id, setOpenIds]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <Portal name={id}>
      <View
        // The host draws its portals as a list, and gives them no keys.
        key={id}
        role="dialog"
        aria-label={label}
        aria-hidden={!isOnTop}
        onAccessibilityEscape={onClose}
        // A view that draws nothing is otherwise left out, and VoiceOver's escape gesture with it.
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
