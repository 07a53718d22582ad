import type { LegendListRef } from '@legendapp/list/react-native';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type RefObject } from 'react';

import { useApp } from '../shell/use-app';
import { UNDO_BAR_ROOM } from './list-parts';

const OUTLINED_FOR_MS = 2000;

/**
 * Brings the card that papers have just come into on screen, once the user is back at the list. Call it in an
 * `observer`, and hand its result to the list as `onReady`.
 */
export function useScrollToArrival(list: RefObject<LegendListRef | null>): () => void {
  const { claims } = useApp();
  const { arrival, year } = claims;
  const [readyYear, setReadyYear] = useState<number>();
  const isReady = readyYear === year;

  useFocusEffect(
    useCallback(() => {
      if (!arrival || !isReady) return;
      const index = list.current?.getState().indexByKey(arrival.caseId);
      if (index !== undefined)
        void list.current?.scrollIndexIntoView({ index, viewportMargin: { end: UNDO_BAR_ROOM } });
      const timer = setTimeout(() => claims.forgetArrival(), OUTLINED_FOR_MS);
      return () => clearTimeout(timer);
    }, [arrival, claims, isReady, list]),
  );
  return () => setReadyYear(year);
}
