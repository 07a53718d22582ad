import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, space, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { ink: 'onAccent', ground: 'accent' },
  tinted: { ink: 'accent', ground: 'accentSoft' },
  secondary: { ink: 'ink', ground: 'fill' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  plain: { ink: 'accent', ground: null },
} satisfies Record<string, { ink: ColorName; ground: ColorName | null }>;

export type ButtonKind = keyof typeof KINDS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: Glyph;
  small?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  grow,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ink, ground } = KINDS[kind];
  const look = [
    styles.button,
    small ? styles.small : styles.large,
    ground && { backgroundColor: colors[ground] },
  ];
  return (
    <Touchable aria-label={label} style={[look, grow && styles.grow, style]} {...props}>
      {(isBusy) => (
        <>
          {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
          {!isBusy && icon && <Icon glyph={icon} color={ink} size={small ? 18 : 20} />}
          <Text variant={small ? 'label' : 'strong'} color={ink} align="center">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Read out by screen readers. */
  label: string;
  icon: Glyph;
  color?: ColorName;
}

export function IconButton({ label, icon, color, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    borderRadius: radius.control,
  },
  large: { minHeight: 54, paddingHorizontal: space.lg, paddingVertical: space.sm },
  small: { paddingHorizontal: space.md, paddingVertical: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
});
