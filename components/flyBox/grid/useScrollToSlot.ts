import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';

import { getRowIndex, type Slot } from '@/lib/domain/flyBox/slot';

import { ROW_LABEL_WIDTH } from './gridLayout';

interface ScrollBindings {
  /** For the horizontal scroll view. */
  scrollViewProps: {
    ref: RefObject<Animated.ScrollView | null>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  /** For the vertical list of rows. */
  listProps: {
    ref: RefObject<FlashListRef<Slot[]> | null>;
    onLoad: () => void;
  };
}

/** Centers `slot` once the list has loaded, and again when the viewport's size changes. */
export function useScrollToSlot(
  slot: Slot | undefined,
  columnWidth: number
): ScrollBindings {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const listRef = useRef<FlashListRef<Slot[]>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { row, col } = slot ?? {};

  useEffect(() => {
    if (row === undefined || col === undefined || !isListLoaded) return;
    const centerX = ROW_LABEL_WIDTH + (col - 0.5) * columnWidth;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, centerX - viewport.width / 2),
      animated: false,
    });
    void listRef.current?.scrollToIndex({
      index: getRowIndex(row),
      viewPosition: 0.5,
      animated: false,
    });
  }, [col, columnWidth, isListLoaded, row, viewport.height, viewport.width]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout),
    },
    listProps: { ref: listRef, onLoad: () => setIsListLoaded(true) },
  };
}
