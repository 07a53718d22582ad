import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { Submission } from '@/domain/model/submission';
import { useText } from '@/i18n/language';
import { submissionsText } from '@/i18n/submissions';
import { terms } from '@/i18n/terms';
import { Amount, AmountLine } from '@/ui/amount-line';
import { Card } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { TitleAndAmount } from '../cases/title-and-amount';
import { useNames } from '../cases/use-names';
import { useApp } from '../shell/use-app';

/** A submission's cases, each with what it claimed at the time. */
export const ClaimedCases = observer(function ClaimedCases({
  submission,
}: {
  submission: Submission;
}): ReactNode {
  const { claims } = useApp();
  const text = useText(submissionsText);
  const { caseCount } = useText(terms);
  const names = useNames();
  return (
    <Card gap="lg">
      <Heading>{caseCount(submission.claims.length)}</Heading>
      {submission.claims.map(({ caseId, claim }) => {
        const summary = claims.summaryOf(caseId);
        if (!summary) return <AmountLine key={caseId} label={text.caseGone} won={claim} />;
        return (
          <Touchable key={caseId} onPress={() => router.navigate(`/case/${caseId}`)}>
            <TitleAndAmount variant="strong" title={names.ofCase(summary)}>
              <Amount won={claim} />
            </TitleAndAmount>
            <Text variant="caption" color="inkSoft">
              {names.visit(summary)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
});
