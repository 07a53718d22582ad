import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Estimate } from '@/domain/claims/estimate';
import { estimateText } from '@/i18n/estimate';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { AmountLine } from '@/ui/amount-line';
import { Button } from '@/ui/button';
import { Divider, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { Working } from './working';

export function WorkingSheet({ estimate, onClose }: { estimate: Estimate; onClose(): void }): ReactNode {
  const { year, cases, rules, submitted, expected, remaining } = estimate;
  const text = useText(estimateText);
  const { rule } = useText(terms);
  const openRules = (): void => {
    onClose();
    router.navigate(`/settings/rules?year=${year}`);
  };

  return (
    <Sheet
      title={text.working(year)}
      onClose={onClose}
      footer={<Button kind="secondary" label={text.changeRules} onPress={openRules} />}
    >
      <Working cases={cases} rules={rules} />
      {submitted > 0 && (
        <Stack>
          <AmountLine color="ink" label={text.submitted} won={-submitted} />
          <Text variant="caption" color="inkSoft">
            {text.why.frozen}
          </Text>
        </Stack>
      )}
      <Divider />
      <AmountLine variant="heading" color="accent" label={text.expected} won={expected} />
      {remaining !== null && (
        <Stack gap="xs">
          <AmountLine variant="caption" label={rule.annualLimit} won={rules.annualLimit} />
          <AmountLine variant="caption" label={text.remaining} won={remaining} />
        </Stack>
      )}
    </Sheet>
  );
}
