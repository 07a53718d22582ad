import { useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET } from './theme';
import { useAttempt } from './use-attempt';

/** It may be async: further presses are ignored until it settles, and a failure is shown. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  ref?: Ref<View>;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** What everything that can be tapped is made of. */
export function Touchable({
  onPress,
  role = 'button',
  disabled,
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const attempt = useAttempt();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  const press = async (): Promise<void> => {
    if (isRunning.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    setBusy((isRunning.current = true));
    await work.finally(() => setBusy((isRunning.current = false)));
  };

  // React Native for Web presses only buttons on Space, though keyboards also use it to tick and choose.
  const keyboard = role !== 'button' && {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      void attempt(press);
    },
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      aria-busy={isBusy}
      onPress={() => void attempt(press)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...keyboard}
      {...props}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
