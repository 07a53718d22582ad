import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/layout';
import { Text, type TextProps } from '@/ui/text';

interface TitleAndAmountProps extends Pick<TextProps, 'variant' | 'color'> {
  title: string;
  /** The amount. */
  children: ReactNode;
}

/** A title of two lines at most. The amount drops below it where large text would leave it too little room. */
export function TitleAndAmount({ title, children, ...look }: TitleAndAmountProps): ReactNode {
  return (
    <Row wrap style={styles.line}>
      <Text numberOfLines={2} style={styles.title} {...look}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 0 },
  title: { flexGrow: 1, flexBasis: '50%' },
});
