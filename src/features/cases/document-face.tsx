import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { serviceDateOf, type Document } from '@/domain/model/document';
import { casesText } from '@/i18n/cases';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Amount } from '@/ui/amount-line';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { MaskBadge } from '../page/mask-badge';
import { Thumbnail } from '../page/thumbnail';
import { TitleAndAmount } from './title-and-amount';
import { useNames } from './use-names';

export function DocumentFace({ document }: { document: Document }): ReactNode {
  const { id, type, category, institutionName, patientPaid, continues } = document;
  const words = useText(terms);
  const text = useText(casesText);
  const details = [
    continues ? text.laterPage : institutionName && words.documentType[type],
    category !== 'general' && words.category[category],
    useNames().day(serviceDateOf(document)),
  ];

  return (
    <Row gap="md" style={styles.face}>
      <Thumbnail id={id} />
      <Stack grow>
        <TitleAndAmount variant="label" title={institutionName || words.documentType[type]}>
          {patientPaid > 0 && <Amount variant="label" won={patientPaid} />}
        </TitleAndAmount>
        <Row wrap gap="xs">
          <Text variant="caption" color="inkSoft">
            {details.filter(Boolean).join(' · ')}
          </Text>
          <MaskBadge id={id} type={type} />
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ face: { paddingLeft: space.lg, paddingVertical: space.sm } });
