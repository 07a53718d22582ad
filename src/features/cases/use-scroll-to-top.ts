import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, type RefObject } from 'react';

/** Goes back to the top whenever the list is of something else, such as another year. */
export function useScrollToTop(list: RefObject<LegendListRef | null>, topic: unknown): void {
  useEffect(() => {
    if (list.current?.getState().scroll) void list.current.scrollToOffset({ offset: 0, animated: false });
  }, [list, topic]);
}
