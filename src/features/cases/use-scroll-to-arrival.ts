import type { LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type RefObject } from 'react';

import { useApp } from '../shell/use-app';
import { keyOf, type ListItem } from './list-items';
import { UNDO_BAR_ROOM } from './list-parts';

const OUTLINED_FOR_MS = 2000;

/**
 * Brings the card that papers have just come into on screen, once the user is back at the list. Call it in an
 * `observer`, and hand its result to the list as `onLoad`.
 */
export function useScrollToArrival(
  list: RefObject<LegendListRef | null>,
  items: readonly ListItem[],
): () => void {
  const { claims } = useApp();
  const { arrival } = claims;
  const [isLoaded, setLoaded] = useState(false);
  const isInView = useIsFocused() && isLoaded;

  useEffect(() => {
    if (!arrival || !isInView) return;
    const index = items.findIndex((item) => keyOf(item) === arrival.caseId);
    // The list leaves a gap above its rows if one of them is measured during an animated scroll.
    void list.current?.scrollIndexIntoView({
      index,
      animated: false,
      viewportMargin: { end: UNDO_BAR_ROOM },
    });
    const timer = setTimeout(() => claims.forgetArrival(), OUTLINED_FOR_MS);
    return () => clearTimeout(timer);
  }, [arrival, claims, isInView, items, list]);

  return () => setLoaded(true);
}
