import type { ReactNode } from 'react';

import { outcomeOf } from '@/domain/claims/submission-outcome';
import { localDay } from '@/domain/dates';
import type { Submission } from '@/domain/model/submission';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { submissionsText } from '@/i18n/submissions';
import { Amount, AmountLine } from '@/ui/amount-line';
import { Card, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

import { OutcomeBadge } from './outcome-badge';

/** What a submission claimed, and what came of it. */
export function OutcomeCard({
  submission,
  children,
}: {
  submission: Submission;
  children?: ReactNode;
}): ReactNode {
  const text = useText(submissionsText);
  const format = useText(formats);
  const outcome = outcomeOf(submission);
  const { claimed, shortfall } = outcome;
  const { submittedAt, amountReceived } = submission;
  return (
    <Card>
      <Stack accessible>
        <Row spread wrap>
          <Text variant="label" color="inkSoft">
            {text.submittedOn(format.date(localDay(submittedAt)))}
          </Text>
          <OutcomeBadge {...outcome} />
        </Row>
        <Amount variant="figure" won={claimed} />
      </Stack>
      {amountReceived !== null && <AmountLine label={text.received} won={amountReceived} />}
      {shortfall > 0 && (
        <AmountLine variant="strong" color="warning" label={text.shortfall} won={shortfall} />
      )}
      {shortfall < 0 && <AmountLine label={text.surplus} won={-shortfall} />}
      {children}
    </Card>
  );
}
