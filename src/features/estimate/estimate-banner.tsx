import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Estimate } from '@/domain/claims/estimate';
import { estimateText } from '@/i18n/estimate';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Amount, AmountLine } from '@/ui/amount-line';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { sumLinesOf } from './sum-lines';
import { WorkingSheet } from './working-sheet';

/** The year's one big figure, and the sum that leads to it. A tap shows the working. */
export function EstimateBanner({ estimate }: { estimate: Estimate }): ReactNode {
  const { expected, expired, submitted, remaining, claim, rules } = estimate;
  const text = useText(estimateText);
  const { figure } = useText(terms);
  const { won } = useText(formats);
  const [showsWorking, setShowsWorking] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint={text.showWorking}
        style={[styles.banner, { backgroundColor: useColors().surface }]}
        onPress={() => setShowsWorking(true)}
      >
        <Stack>
          <Row spread>
            <Text variant="label" color="inkSoft">
              {text.expected}
            </Text>
            <Icon glyph={ChevronRight} color="inkSoft" size={18} />
          </Row>
          <Amount variant="figure" color="accent" won={expected} />
          {expired > 0 && (
            <Text variant="caption" color="danger">
              {text.expired(won(expired))}
            </Text>
          )}
        </Stack>
        <Stack gap="xs">
          {sumLinesOf(estimate).map(({ line, amount }) => (
            <AmountLine key={line} variant="caption" label={figure[line]} won={amount} />
          ))}
          {submitted > 0 && <AmountLine variant="caption" label={text.submitted} won={-submitted} />}
        </Stack>
        {remaining !== null && (
          <Stack gap="sm">
            <ProgressBar label={text.limitUsed} fraction={claim / rules.annualLimit} />
            <AmountLine variant="caption" label={text.remaining} won={remaining} />
          </Stack>
        )}
      </Touchable>
      {showsWorking && <WorkingSheet estimate={estimate} onClose={() => setShowsWorking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { gap: space.md, padding: space.lg, borderRadius: radius.card } });
