import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CaseSummary } from '@/domain/cases/summary';
import { casesText } from '@/i18n/cases';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { Amount } from '@/ui/amount-line';
import { Icon, type Glyph } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { CaseBadges } from './case-badges';
import { TitleAndAmount } from './title-and-amount';
import { useNames } from './use-names';

interface CaseFaceProps {
  summary: CaseSummary;
  /** Shows what a tap does. */
  chevron: Glyph;
}

/** A case at a glance, the same in every list. */
export function CaseFace({ summary, chevron }: CaseFaceProps): ReactNode {
  const names = useNames();
  const text = useText(casesText);
  const { won } = useText(formats);
  const { paid, claim } = summary.figures;

  return (
    <Stack gap="sm" style={styles.face}>
      <Stack>
        <TitleAndAmount variant="strong" title={names.ofCase(summary)}>
          <Amount won={paid} />
        </TitleAndAmount>
        <TitleAndAmount variant="caption" color="inkSoft" title={names.visit(summary)}>
          {claim !== paid && (
            <Text variant="caption" color="inkSoft">
              {text.claim(won(claim))}
            </Text>
          )}
        </TitleAndAmount>
      </Stack>
      <Row wrap gap="xs">
        <CaseBadges summary={summary} />
        <Row gap="xs" style={styles.count}>
          <Text variant="caption" color="inkSoft">
            {text.documentCount(summary.documents.length)}
          </Text>
          <Icon glyph={chevron} color="inkSoft" size={16} />
        </Row>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  face: { padding: space.lg },
  count: { marginLeft: 'auto' },
});
