import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { casesText } from '@/i18n/cases';
import { dueText } from '@/i18n/due';
import { useText } from '@/i18n/language';
import { Card, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Heading, Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { BackupNotice } from '../backup/backup-notice';
import { QueueNotice } from '../capture/queue-notice';
import { EstimateBanner } from '../estimate/estimate-banner';
import { RulesNotice } from '../estimate/rules-notice';
import { useApp } from '../shell/use-app';
import type { ListItem } from './list-items';

/** The undo bar floats over the end of the list. */
export const UNDO_BAR_ROOM = 80;

export const ListHeader = observer(function ListHeader(): ReactNode {
  const { estimate, dueSoon } = useApp().claims;
  const text = useText(dueText);
  const { warningSoft } = useColors();
  return (
    <Stack gap="sm" style={styles.header}>
      <QueueNotice />
      <EstimateBanner estimate={estimate} />
      {dueSoon.length > 0 && (
        <Card list style={{ backgroundColor: warningSoft }}>
          <ListRow icon={Clock} title={text.count(dueSoon.length)} onPress={() => router.navigate('/due')} />
        </Card>
      )}
      <RulesNotice estimate={estimate} />
      <BackupNotice />
    </Stack>
  );
});

export const ListHeading = observer(function ListHeading({ of }: { of: ListItem & string }): ReactNode {
  const { year, cases } = useApp().claims.estimate;
  const text = useText(casesText);
  return (
    <Heading variant="label" color="inkSoft" style={styles.heading}>
      {of === 'year' ? text.casesInYear(cases.length, year) : text.dueInOtherYears}
    </Heading>
  );
});

export const ListFooter = observer(function ListFooter(): ReactNode {
  const { cases } = useApp().claims.estimate;
  const text = useText(casesText);
  return (
    <View style={styles.footer}>
      {cases.length !== 1 && (
        <Text variant="caption" color="inkSoft" align="center">
          {cases.length === 0 ? text.emptyYear : text.gestures}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.xs },
  heading: { paddingHorizontal: space.lg + space.xs, paddingTop: space.lg, paddingBottom: space.xs },
  footer: { minHeight: UNDO_BAR_ROOM, paddingHorizontal: space.xl, paddingVertical: space.lg },
});
