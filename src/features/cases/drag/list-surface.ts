import type { LegendListRef } from '@legendapp/list/react-native';
import { createRef } from 'react';
import type { View } from 'react-native';

import type { Destination } from '@/domain/cases/transfer';
import { clamp, type Point, type Rect } from '@/domain/geometry';

import type { ListItem } from '../list-items';

/** How deep the bands are, at the top and the bottom of the list, in which a drag scrolls it. */
const EDGE = 64;
const TOP_SPEED_PER_MS = 1.2;

/** The list as a finger meets it. Points are in the window's coordinates. */
export class ListSurface {
  readonly list = createRef<LegendListRef>();
  /** The view that the list fills. */
  readonly view = createRef<View>();
  private headerHeight = 0;
  private openingId: string | null = null;

  readonly onMetricsChange = ({ headerSize }: { headerSize: number }): void => {
    this.headerHeight = headerSize;
  };

  readonly onItemSizeChanged = ({ itemKey, index }: { itemKey: string; index: number }): void => {
    if (itemKey !== this.openingId) return;
    this.openingId = null;
    requestAnimationFrame(() => void this.list.current?.scrollIndexIntoView({ index, animated: false }));
  };

  /** Brings the rows of a card that is being expanded into view, once they have been laid out. */
  showOnceOpen(caseId: string): void {
    this.openingId = caseId;
  }

  measure(onMeasured: (frame: Rect) => void): void {
    this.view.current?.measure((_left, _top, width, height, x, y) => onMeasured({ x, y, width, height }));
  }

  /** The card at a point, or a new case for the empty space beside and below the cards. Null above them. */
  destinationAt({ x, y }: Point, frame: Rect): Destination | null {
    const state = this.list.current?.getState();
    if (!state || y < frame.y) return null;
    if (y > frame.y + frame.height || x < frame.x || x > frame.x + frame.width) return 'newCase';

    const offset = y - frame.y + state.scroll - this.headerHeight;
    if (offset < 0) return null;
    const items = state.data as readonly ListItem[];
    const item = items.find(
      (_, index) => index >= state.start && offset < state.positionAtIndex(index) + state.sizeAtIndex(index),
    );
    return typeof item === 'string' ? null : (item ?? 'newCase');
  }

  /** Points a millisecond, negative upwards. It grows with the finger's depth in an edge. */
  edgeSpeedAt({ y }: Point, frame: Rect): number {
    const depth = (distance: number): number => clamp(1 - distance / EDGE, 0, 1) ** 2;
    return (depth(frame.y + frame.height - y) - depth(y - frame.y)) * TOP_SPEED_PER_MS;
  }

  scrollBy(distance: number): void {
    const list = this.list.current;
    if (!list) return;
    const { scroll, contentLength, scrollLength } = list.getState();
    const offset = clamp(scroll + distance, 0, Math.max(0, contentLength - scrollLength));
    if (Math.abs(offset - scroll) >= 1) void list.scrollToOffset({ offset, animated: false });
  }
}
