import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { awaitedOf, outcomeOf } from '@/domain/claims/submission-outcome';
import { sortBy } from '@/domain/collections';
import { localDay } from '@/domain/dates';
import type { Submission } from '@/domain/model/submission';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { submissionsText } from '@/i18n/submissions';
import { terms } from '@/i18n/terms';
import { Amount } from '@/ui/amount-line';
import { EmptyState } from '@/ui/empty-state';
import { Card, Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { TitleAndAmount } from '../cases/title-and-amount';
import { UnmarkedNotices } from '../export/unmarked-notices';
import { useApp } from '../shell/use-app';
import { OutcomeBadge } from './outcome-badge';

export const SubmissionsScreen = observer(function SubmissionsScreen(): ReactNode {
  const text = useText(submissionsText);
  const submissions = sortBy(useApp().ledger.current.submissions.values(), (each) => -each.submittedAt);
  return (
    <Screen title={text.title} scroll={false}>
      <FlatList
        data={submissions}
        renderItem={({ item }) => <SubmissionCard submission={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            {submissions.length > 0 && (
              <Stack accessible>
                <Text variant="label" color="inkSoft">
                  {text.awaited}
                </Text>
                <Amount variant="figure" won={awaitedOf(submissions)} />
              </Stack>
            )}
            <UnmarkedNotices />
          </Stack>
        }
        ListEmptyComponent={<EmptyState icon={Send} {...text.empty} />}
      />
    </Screen>
  );
});

function SubmissionCard({ submission }: { submission: Submission }): ReactNode {
  const { caseCount } = useText(terms);
  const format = useText(formats);
  const outcome = outcomeOf(submission);
  return (
    <Touchable style={styles.card} onPress={() => router.navigate(`/submissions/${submission.id}`)}>
      <Card gap="sm">
        <TitleAndAmount variant="strong" title={format.date(localDay(submission.submittedAt))}>
          <Amount won={outcome.claimed} />
        </TitleAndAmount>
        <Row spread wrap>
          <Text variant="caption" color="inkSoft">
            {caseCount(submission.claims.length)}
          </Text>
          <OutcomeBadge {...outcome} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  header: { marginBottom: space.lg },
  card: { marginBottom: space.sm },
});
