import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { CaseSummary } from '@/domain/cases/summary';
import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import type { ExportStore } from '@/stores/export-store';
import { Amount } from '@/ui/amount-line';
import { Button } from '@/ui/button';
import { Card, Row, Stack } from '@/ui/layout';
import { CheckRow } from '@/ui/list-row';
import { Heading } from '@/ui/text';
import { space } from '@/ui/theme';

import { CaseBadges } from '../cases/case-badges';
import { useNames } from '../cases/use-names';

interface CaseChoicesProps {
  store: ExportStore;
  /** What scrolls along above the cases. */
  children: ReactNode;
}

export const CaseChoices = observer(function CaseChoices({ store, children }: CaseChoicesProps): ReactNode {
  const text = useText(exportText);
  const { offered, chosen } = store;
  const hasAll = chosen.length === offered.length;
  return (
    <FlatList
      data={offered}
      renderItem={({ item }) => <CaseChoice store={store} summary={item} />}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Stack gap="md">
          {children}
          <Row spread wrap>
            <Heading>{text.cases}</Heading>
            <Button
              small
              kind="plain"
              label={hasAll ? text.chooseNone : text.chooseAll}
              onPress={() => store.choose(offered, !hasAll)}
            />
          </Row>
        </Stack>
      }
    />
  );
});

/** A ticked case shows its claim in this PDF, which can depend on the others that are ticked. */
const CaseChoice = observer(function CaseChoice({
  store,
  summary,
}: {
  store: ExportStore;
  summary: CaseSummary;
}): ReactNode {
  const names = useNames();
  const claim = store.claimByCase.get(summary.id);
  return (
    <Card list style={styles.choice}>
      <CheckRow
        title={names.ofCase(summary)}
        detail={names.visit(summary)}
        value={store.isChosen(summary.id)}
        onChange={(isChosen) => store.choose([summary], isChosen)}
      >
        <Row wrap gap="xs">
          <CaseBadges summary={summary} />
          {claim !== undefined && <Amount won={claim} style={styles.claim} />}
        </Row>
      </CheckRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  choice: { marginBottom: space.sm },
  claim: { marginLeft: 'auto' },
});
