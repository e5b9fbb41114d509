import { useEffect, useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  measure,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../services';
import { getColumnIndex, getScrollDirection, type ScrollDirection } from './geometry';

/** A shorter touch is a tap or a scroll. */
export const HOLD_DURATION_MS = 250;
const EDGE_SCROLL_INTERVAL_MS = 700;
const NO_COLUMN = -1;

interface BoardDragOptions<Entry> {
  boardWidth: number;
  /** The distance between the starts of two neighbouring columns. */
  columnStride: number;
  columnCount: number;
  onDrop: (entry: Entry, columnIndex: number) => void;
}

/** Tracks one dragged card on the UI thread. React renders only when the card enters another column or an edge. */
export function useBoardDrag<Entry>({ boardWidth, columnStride, columnCount, onDrop }: BoardDragOptions<Entry>) {
  const { haptics } = useServices();
  const boardRef = useAnimatedRef<View>();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  // Both are relative to the board: where the card and the pointer were at the start, and how far they have moved.
  const origin = useSharedValue({ x: 0, y: 0, pointerX: 0 });
  const translation = useSharedValue<{ x: number; y: number } | null>(null);
  const [draggedEntry, setDraggedEntry] = useState<Entry | null>(null);
  const [hoveredIndex, setHoveredIndex] = useState(NO_COLUMN);
  const [scrollDirection, setScrollDirection] = useState<ScrollDirection>(0);

  useAnimatedReaction(
    () => {
      const offset = translation.get();
      if (!offset) {
        return { index: NO_COLUMN, direction: 0 as ScrollDirection };
      }
      const pointerX = origin.get().pointerX + offset.x;
      const index = getColumnIndex(pointerX + scrollX.get(), columnStride, columnCount);
      return { index, direction: getScrollDirection(pointerX, boardWidth) };
    },
    (current, previous) => {
      if (current.index !== previous?.index) {
        scheduleOnRN(setHoveredIndex, current.index);
      }
      if (current.direction !== previous?.direction) {
        scheduleOnRN(setScrollDirection, current.direction);
      }
    },
  );

  useEffect(() => {
    if (scrollDirection === 0) {
      return;
    }
    const timer = setInterval(() => {
      const columnIndex = Math.round(scrollX.get() / columnStride) + scrollDirection;
      scrollRef.current?.scrollTo({ x: Math.max(columnIndex, 0) * columnStride });
    }, EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scrollDirection, columnStride, scrollRef, scrollX]);

  function createGesture(entry: Entry, cardRef: AnimatedRef<View>) {
    const startDrag = () => {
      haptics.playImpact();
      setDraggedEntry(entry);
    };
    const endDrag = (columnIndex: number) => {
      setDraggedEntry(null);
      if (columnIndex !== NO_COLUMN) {
        haptics.playImpact();
        onDrop(entry, columnIndex);
      }
    };
    return Gesture.Pan()
      .activateAfterLongPress(HOLD_DURATION_MS)
      .onStart((event) => {
        const board = measure(boardRef);
        const card = measure(cardRef);
        if (board && card) {
          const x = card.pageX - board.pageX;
          origin.set({ x, y: card.pageY - board.pageY, pointerX: x + event.x });
          translation.set({ x: 0, y: 0 });
          scheduleOnRN(startDrag);
        }
      })
      .onUpdate((event) => translation.set({ x: event.translationX, y: event.translationY }))
      .onEnd((event, isCompleted) => {
        const contentX = origin.get().pointerX + event.translationX + scrollX.get();
        translation.set(null);
        scheduleOnRN(endDrag, isCompleted ? getColumnIndex(contentX, columnStride, columnCount) : NO_COLUMN);
      });
  }

  const overlayStyle = useAnimatedStyle(() => {
    const offset = translation.get();
    const translateX = origin.get().x + (offset?.x ?? 0);
    const translateY = origin.get().y + (offset?.y ?? 0);
    return { opacity: offset ? 1 : 0, transform: [{ translateX }, { translateY }, { rotate: '3deg' }] };
  });
  const scrollHandler = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  return { boardRef, scrollRef, scrollHandler, createGesture, draggedEntry, hoveredIndex, overlayStyle };
}

export type CreateDragGesture<Entry> = ReturnType<typeof useBoardDrag<Entry>>['createGesture'];
