import { LegendList } from '@legendapp/list/react-native';
import { compareStructural, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Subject } from '@/domain/cases/transfer';

import { useApp } from '../shell/use-app';
import { CaseCard } from './case-card';
import type { CaseDrag } from './drag/case-drag';
import { useBrowserGestures } from './drag/use-browser-gestures';
import { ListFooter, ListHeader, ListHeading } from './list-parts';
import { keyOf, listItemsOf, typeOf, type ListItem } from './list-items';
import { useScrollToArrival } from './use-scroll-to-arrival';
import { useScrollToTop } from './use-scroll-to-top';
import { useWhileFocused } from './use-while-focused';

interface CaseListProps {
  drag: CaseDrag;
  onMenu(subject: Subject): void;
}

export const CaseList = observer(function CaseList({ drag, onMenu }: CaseListProps): ReactNode {
  const { estimate, dueSoon } = useApp().claims;
  const { list, view, onMetricsChange, onItemSizeChanged } = drag.surface;
  const [expanded] = useState(() => observable.set<string>());
  const items = useWhileFocused(useMemo(() => listItemsOf(estimate.cases, dueSoon), [estimate, dueSoon]));
  // The gesture belongs to the card that it began on, so that card must outlast any scrolling.
  const heldId = drag.held?.summary.id;
  const alwaysRender = useMemo(() => ({ keys: heldId ? [heldId] : [] }), [heldId]);
  useScrollToTop(list, estimate.year);
  const onLoad = useScrollToArrival(list, items);
  useBrowserGestures(drag);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      typeof item === 'string' ? (
        <ListHeading of={item} />
      ) : (
        <CaseCard summary={item} drag={drag} expanded={expanded} onMenu={onMenu} />
      ),
    [drag, expanded, onMenu],
  );

  return (
    <View ref={view} collapsable={false} style={styles.frame}>
      <LegendList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        itemsAreEqual={compareStructural}
        recycleItems
        alwaysRender={alwaysRender}
        estimatedItemSize={112}
        estimatedHeaderSize={240}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={ListFooter}
        onMetricsChange={onMetricsChange}
        onItemSizeChanged={onItemSizeChanged}
        onLoad={onLoad}
      />
    </View>
  );
});

const styles = StyleSheet.create({ frame: { flex: 1 } });
