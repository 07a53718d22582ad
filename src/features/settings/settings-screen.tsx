import Constants from 'expo-constants';
import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UsersRound from 'lucide-react-native/icons/users-round';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { planFor } from '@/domain/claims/plan-year';
import { peopleOf } from '@/domain/model/ledger';
import { common } from '@/i18n/common';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { peopleText } from '@/i18n/people';
import { rulesText } from '@/i18n/rules';
import { settingsText } from '@/i18n/settings';
import { terms } from '@/i18n/terms';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { DataSection } from '../data/data-section';
import { useApp } from '../shell/use-app';
import { ReminderStatus } from './reminder-status';

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const { ledger, claims } = useApp();
  const text = useText(settingsText);
  const { won } = useText(formats);
  const { rule } = useText(terms);
  const plan = planFor(ledger.current, claims.year);
  const mainRules = plan && [
    `${rule.deductiblePerCase} ${won(plan.deductiblePerCase)}`,
    plan.annualLimit > 0 && `${rule.annualLimit} ${won(plan.annualLimit)}`,
    plan.claimWindowMonths > 0 && `${rule.claimWindowMonths} ${text.months(plan.claimWindowMonths)}`,
  ];
  const names = peopleOf(ledger.current).map((person) => person.label);

  return (
    <Screen title={text.title}>
      <Card list>
        <ListRow
          icon={SlidersHorizontal}
          title={useText(rulesText).title}
          detail={mainRules?.filter(Boolean).join(' · ') ?? text.notSet}
          onPress={() => router.navigate('/settings/rules')}
        />
        <ListRow
          icon={UsersRound}
          title={useText(peopleText).title}
          detail={names.join(', ')}
          onPress={() => router.navigate('/settings/people')}
        />
      </Card>
      <ReminderStatus />
      <DataSection />
      <Text variant="caption" color="inkSoft" align="center">
        {`${text.promise}\n${useText(common).appName} ${Constants.expoConfig?.version ?? ''}`}
      </Text>
    </Screen>
  );
});
