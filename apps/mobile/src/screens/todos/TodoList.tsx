import type { Todo } from '@crewfold/api-client';
import { useState, type Ref } from 'react';
import { I18nManager, RefreshControl, StyleSheet, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { MemoisedRow, Notice, Section } from '../../components';
import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { useIsOnline, usePullToRefresh } from '../../hooks';
import { TodoCell } from './TodoCell';
import { TodoRow } from './TodoRow';
import { useReorderEvents } from './useReorderEvents';

const DONE_HEADING = 'doneHeading';
/** In screen heights, the visible one included. */
const WINDOW_SIZE = 5;
/** Fills a tall phone. */
const INITIAL_ROW_COUNT = 13;
const DRAGGED_ROW_STYLE = { opacity: 1 };

/** Covers only the column of handles, because on Android it takes the touch from pull to refresh. */
function createPanGesture() {
  const width = spacing.gutter + MIN_TARGET_SIZE + spacing.sm;
  return Gesture.Pan().hitSlop(I18nManager.isRTL ? { left: 0, width } : { right: 0, width });
}

interface TodoListProps {
  openTodos: Todo[];
  doneTodos: Todo[];
  onToggle: (todo: Todo) => void;
  onOpen: (todo: Todo) => void;
  /** Both indexes are in `openTodos`. */
  onMove: (fromIndex: number, toIndex: number) => void;
  onClearDone: () => void;
  onRefresh: () => Promise<unknown>;
  ref: Ref<FlatList>;
}

export function TodoList({ openTodos, doneTodos, onMove, onClearDone, onRefresh, ref, ...rowProps }: TodoListProps) {
  const isOnline = useIsOnline();
  const refreshControlProps = usePullToRefresh(onRefresh);
  const [panGesture] = useState(createPanGesture);
  // A task that is dropped among the finished ones becomes the last open one.
  const drag = useReorderEvents(({ from, to }) => onMove(from, Math.min(to, openTodos.length - 1)));
  const items: (Todo | typeof DONE_HEADING)[] =
    doneTodos.length > 0 ? [...openTodos, DONE_HEADING, ...doneTodos] : openTodos;

  function renderItem({ item }: { item: (typeof items)[number] }) {
    return item === DONE_HEADING ? (
      <View style={styles.heading}>
        <Section title={`Done · ${doneTodos.length}`} action={{ label: 'Clear', onPress: onClearDone }} />
      </View>
    ) : (
      <TodoCell>
        <MemoisedRow>
          <TodoRow todo={item} isDraggable={isOnline && !item.done} {...rowProps} />
        </MemoisedRow>
      </TodoCell>
    );
  }

  return (
    <ReorderableList
      {...drag.eventProps}
      ref={ref}
      testID="todo-list"
      data={items}
      keyExtractor={(item) => `${item === DONE_HEADING ? item : item.id}:${drag.keySuffix}`}
      renderItem={renderItem}
      ListHeaderComponent={
        openTodos.length === 0 ? (
          <View style={styles.notice}>
            <Notice tone="success" message="Everything is done." />
          </View>
        ) : null
      }
      panGesture={panGesture}
      cellAnimations={DRAGGED_ROW_STYLE}
      shouldUpdateActiveItem
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      refreshControl={<RefreshControl {...refreshControlProps} enabled={!drag.isDragging} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  notice: { paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
