import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { sumBy } from '@/domain/collections';
import { casesText } from '@/i18n/cases';
import { dueText } from '@/i18n/due';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { Amount } from '@/ui/amount-line';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Card } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useApp } from '../shell/use-app';
import { CaseLinks } from './case-links';

/** What must go in now, from every plan year. A reminder for several cases opens it. */
export const DueScreen = observer(function DueScreen(): ReactNode {
  const { dueSoon } = useApp().claims;
  const text = useText(dueText);
  const format = useText(formats);
  const exportLabel = useText(casesText).export;
  const nearest = dueSoon[0]?.deadline;

  if (!nearest) {
    return (
      <Screen title={text.title}>
        <EmptyState icon={CalendarCheck} tone="accent" {...text.empty}>
          <Button kind="secondary" label={text.allCases} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }

  const readyIds = dueSoon.filter(({ status }) => status === 'ready').map(({ id }) => id);
  const footer = readyIds.length > 0 && (
    <Button label={exportLabel} onPress={() => router.navigate(`/export?cases=${readyIds.join()}`)} />
  );
  return (
    <Screen title={text.title} scroll={false} footer={footer}>
      <CaseLinks
        cases={dueSoon}
        header={
          <Card gap="none">
            <Text variant="label" color="inkSoft">
              {text.count(dueSoon.length)}
            </Text>
            <Amount variant="figure" color="accent" won={sumBy(dueSoon, (each) => each.figures.claim)} />
            <Text color="inkSoft">{text.first(format.day(nearest))}</Text>
          </Card>
        }
      />
    </Screen>
  );
});
