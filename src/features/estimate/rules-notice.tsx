import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Estimate } from '@/domain/claims/estimate';
import { estimateText } from '@/i18n/estimate';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

/** Asks for the rules that the year's figures need and do not have. */
export function RulesNotice({ estimate: { year, unsetRules } }: { estimate: Estimate }): ReactNode {
  const text = useText(estimateText);
  const { rule } = useText(terms);
  if (unsetRules.length === 0) return null;
  return (
    <Notice {...text.unsetRules(unsetRules.map((name) => rule[name]))}>
      <Button
        small
        kind="tinted"
        label={text.setRules}
        onPress={() => router.navigate(`/settings/rules?year=${year}`)}
      />
    </Notice>
  );
}
