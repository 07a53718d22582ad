import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';

import { fitOnOneLine } from './font';
import { Row } from './layout';
import { Text, type TextProps } from './text';
import { typography } from './theme';

/** An amount in won, in even-width digits. */
export function Amount({ won, style, ...props }: TextProps & { won: number }): ReactNode {
  const text = useText(formats).won(won);
  // With large text the big figure would break between two digits, and read as another amount.
  const fit = props.variant === 'figure' ? fitOnOneLine(text, typography.figure) : {};
  return (
    <Text variant="strong" {...fit} style={[styles.digits, fit.style, style]} {...props}>
      {text}
    </Text>
  );
}

interface AmountLineProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  won: number;
}

/** One line of a sum. The amount drops below its label where both do not fit. */
export function AmountLine({ label, won, variant = 'body', color }: AmountLineProps): ReactNode {
  return (
    <Row accessible wrap style={styles.line}>
      <Text variant={variant} color={color ?? 'inkSoft'}>
        {label}
      </Text>
      <Amount won={won} variant={variant} color={color} style={styles.atEnd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  line: { rowGap: 0 },
  atEnd: { marginLeft: 'auto' },
});
