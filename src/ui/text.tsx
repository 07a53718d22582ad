import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useColors, type ColorName } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'ink', align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}

/** The title of a section or a sheet. */
export function Heading(props: TextProps): ReactNode {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
