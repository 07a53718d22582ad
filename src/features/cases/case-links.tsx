import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Case } from '@/domain/model/case';
import { Stack } from '@/ui/layout';
import { radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useApp } from '../shell/use-app';
import { CaseFace } from './case-face';
import { useScrollToTop } from './use-scroll-to-top';
import { useWhileFocused } from './use-while-focused';

interface CaseLinksProps {
  cases: readonly Case[];
  /** What was asked for. The list starts from its top when this changes. */
  topic?: string;
  /** Scrolls with the cases. */
  header: ReactNode;
  empty?: ReactElement;
}

const idOf = ({ id }: Case): string => id;
const renderCase = ({ item }: { item: Case }): ReactNode => <CaseLink id={item.id} />;

/** A list of cards that each open their case. Only the years of the cards in view are worked out. */
export function CaseLinks({ cases, topic, header, empty }: CaseLinksProps): ReactNode {
  const list = useRef<LegendListRef>(null);
  useScrollToTop(list, topic);
  return (
    <LegendList
      ref={list}
      data={useWhileFocused(cases)}
      keyExtractor={idOf}
      renderItem={renderCase}
      recycleItems
      estimatedItemSize={112}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <Stack gap="md" style={styles.header}>
          {header}
        </Stack>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={<Stack style={styles.header} />}
    />
  );
}

const CaseLink = observer(function CaseLink({ id }: { id: string }): ReactNode {
  const summary = useApp().claims.summaryOf(id);
  const ground = { backgroundColor: useColors().surface };
  return (
    summary && (
      <Touchable style={[styles.card, ground]} onPress={() => router.navigate(`/case/${id}`)}>
        <CaseFace summary={summary} chevron={ChevronRight} />
      </Touchable>
    )
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { marginHorizontal: space.lg, marginVertical: space.xs, borderRadius: radius.card },
});
