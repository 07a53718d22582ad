import type { ReactNode } from 'react';

import type { CaseSummary } from '@/domain/cases/summary';
import { localDay } from '@/domain/dates';
import { caseDetailText } from '@/i18n/case-detail';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Amount } from '@/ui/amount-line';
import { Card, Divider, Row, Stack } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';

import { CaseBadges } from '../cases/case-badges';
import { useNames } from '../cases/use-names';

/** How much, for whom and by when, and what the badges ask of the user. */
export function CaseOverview({ summary }: { summary: CaseSummary }): ReactNode {
  const { figures, person, serviceDate, deadline, submitted, lacks, missingPapers } = summary;
  const text = useText(caseDetailText);
  const { fullDate } = useText(formats);
  const advice = [
    submitted && text.advice.submitted,
    summary.urgency === 'expired' && text.advice.expired,
    summary.supplementOf && text.advice.supplement,
    lacks && text.advice[lacks],
    ...missingPapers.map((paper) => text.advice[paper]),
  ].filter(Boolean);

  return (
    <Card>
      <Heading>{useNames().ofCase(summary)}</Heading>
      <Stack accessible>
        <Text variant="label" color="inkSoft">
          {useText(terms).figure.claim}
        </Text>
        <Amount variant="figure" color="accent" won={figures.claim} />
      </Stack>
      <Row wrap gap="xs">
        <CaseBadges summary={summary} />
      </Row>
      {advice.length > 0 && (
        <Text variant="caption" color="inkSoft">
          {advice.join(' ')}
        </Text>
      )}
      <Divider />
      <Fact label={text.patient} value={person.label} />
      <Fact label={text.serviceDate} value={fullDate(serviceDate)} />
      <Fact label={text.deadline} value={deadline ? fullDate(deadline) : text.noDeadline} />
      {submitted && <Fact label={text.submittedOn} value={fullDate(localDay(submitted.at))} />}
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible wrap spread>
      <Text color="inkSoft">{label}</Text>
      <Text>{value}</Text>
    </Row>
  );
}
