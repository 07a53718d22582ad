import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaseSummary } from '@/domain/cases/summary';
import { spendingOf, type Spending } from '@/domain/claims/spending';
import { maxBy, sumBy } from '@/domain/collections';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { searchText } from '@/i18n/search';
import { AmountLine } from '@/ui/amount-line';
import { Card, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { CsvButton } from '../export/csv-button';
import { useApp } from '../shell/use-app';

const TALLEST_BAR = 40;
const SHORTEST_BAR = 4;
/** Every third month is named, which leaves room for large text. */
const NAMED_EVERY = 3;

interface YearOverviewProps {
  /** Of one plan year, oldest first. */
  cases: readonly CaseSummary[];
  /** For the CSV file. */
  name: string;
}

/** A row of monthly bars for each person, all on one scale, so that nobody is told apart by colour. */
export function YearOverview({ cases, name }: YearOverviewProps): ReactNode {
  const text = useText(searchText);
  const spending = spendingOf(cases, useApp().ledger.current.settings.planYearStartMonth);
  const most = Math.max(...spending.flatMap(({ months }) => months.map(({ paid }) => paid)));

  return (
    <Card gap="lg">
      <AmountLine
        variant="heading"
        color="ink"
        label={text.paidByMonth}
        won={sumBy(spending, ({ paid }) => paid)}
      />
      {spending.map((each) => (
        <MonthlyBars key={each.person.id} spending={each} most={most} />
      ))}
      <CsvButton cases={cases} name={name} />
    </Card>
  );
}

function MonthlyBars({ spending, most }: { spending: Spending; most: number }): ReactNode {
  const { person, months } = spending;
  const text = useText(searchText);
  const format = useText(formats);
  const colors = useColors();
  const peak = maxBy(months, ({ paid }) => paid);
  const spoken = months
    .filter(({ paid }) => paid > 0)
    .map(({ month, paid }) => `${format.month(month)} ${format.won(paid)}`);

  return (
    <Stack>
      <AmountLine variant="label" color="ink" label={person.label} won={spending.paid} />
      <Text variant="caption" color="inkSoft">
        {peak && text.peak(format.month(peak.month), format.won(peak.paid))}
      </Text>
      <Stack accessible role="img" aria-label={`${person.label}: ${spoken.join(', ')}`}>
        <Row gap="none" style={styles.bars}>
          {months.map(({ month, paid }) => {
            const height = SHORTEST_BAR + (paid / most) * (TALLEST_BAR - SHORTEST_BAR);
            const look =
              paid > 0
                ? { height, backgroundColor: colors.accent }
                : { height: 1, backgroundColor: colors.line };
            return <View key={month} style={[styles.bar, look]} />;
          })}
        </Row>
        <Row gap="none">
          {months
            .filter((_, index) => index % NAMED_EVERY === 0)
            .map(({ month }) => (
              <Text key={month} variant="caption" color="inkSoft" style={styles.month}>
                {format.month(month)}
              </Text>
            ))}
        </Row>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', paddingTop: space.sm, paddingBottom: 2 },
  bar: { flex: 1, marginHorizontal: 2, borderRadius: SHORTEST_BAR },
  month: { flex: 1, paddingLeft: 2 },
});
