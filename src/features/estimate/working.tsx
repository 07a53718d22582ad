import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CaseSummary } from '@/domain/cases/summary';
import { totalsOf, type Exclusion } from '@/domain/claims/figures';
import { unique } from '@/domain/collections';
import type { Rules } from '@/domain/model/plan';
import { reasonOf } from '@/domain/report/reasons';
import { estimateText } from '@/i18n/estimate';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { AmountLine } from '@/ui/amount-line';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { useNames } from '../cases/use-names';
import { sumLinesOf, type SumLine } from './sum-lines';

interface WorkingProps {
  /** One case, or all of a plan year's. */
  cases: readonly CaseSummary[];
  rules: Rules;
}

/** From what was paid to what can be claimed, with the reason for each line and for each excluded amount. */
export function Working({ cases, rules }: WorkingProps): ReactNode {
  const { why } = useText(estimateText);
  const { figure } = useText(terms);
  const { won } = useText(formats);

  // Today's rules explain only the cases that are still open.
  const openWith = (line: SumLine): CaseSummary[] =>
    cases.filter((each) => !each.submitted && each.figures[line] > 0);
  const paidFor = cases.flatMap((each) => each.documents).filter((document) => document.patientPaid > 0);
  const reasons: Record<SumLine, string[]> = {
    paid: paidFor.length > 1 ? [why.paid(paidFor.length)] : [],
    excluded: [],
    deductible: [
      ...openWith('deductible').map(() => why.deductible(won(rules.deductiblePerCase))),
      ...cases.filter((each) => each.supplementOf && rules.deductiblePerCase > 0).map(() => why.supplement),
    ],
    ownShare: openWith('ownShare').map(({ person }) => why.ownShare(person.label, person.sharePercent)),
    overLimit: openWith('overLimit').map(() => why.overLimit(won(rules.annualLimit))),
  };

  return sumLinesOf(totalsOf(cases.map((each) => each.figures))).map(({ line, amount }) => (
    <Stack key={line}>
      <AmountLine color="ink" label={figure[line]} won={amount} />
      {unique(reasons[line]).map((reason) => (
        <Text key={reason} variant="caption" color="inkSoft">
          {reason}
        </Text>
      ))}
      {line === 'excluded' &&
        cases.flatMap((summary) =>
          summary.figures.exclusions.map((exclusion, index) => (
            <ExcludedAmount key={`${summary.id}/${index}`} summary={summary} exclusion={exclusion} />
          )),
        )}
    </Stack>
  ));
}

function ExcludedAmount({ summary, exclusion }: { summary: CaseSummary; exclusion: Exclusion }): ReactNode {
  const { amount, documentId } = exclusion;
  const why = reasonOf(exclusion, useText(terms).exclusion);
  const document = summary.documents.find(({ id }) => id === documentId);
  return (
    <Stack style={[styles.excluded, { borderColor: useColors().line }]}>
      <AmountLine variant="caption" color="ink" label={why} won={-amount} />
      <Text variant="caption" color="inkSoft" numberOfLines={2}>
        {[useNames().visit(summary), document?.institutionName].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  excluded: { marginTop: space.sm, paddingLeft: space.md, borderLeftWidth: 2 },
});
