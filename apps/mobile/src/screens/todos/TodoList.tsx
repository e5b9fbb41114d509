import type { Todo } from '@crewfold/api-client';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Notice, Section } from '../../components';
import { spacing } from '../../constants/theme';
import { useIsOnline, usePullToRefresh } from '../../hooks';
import { useServices } from '../../services';
import { TodoRow } from './TodoRow';

interface TodoListProps {
  openTodos: Todo[];
  doneTodos: Todo[];
  onToggle: (todo: Todo) => void;
  onOpen: (todo: Todo) => void;
  onReorder: (todos: Todo[]) => void;
  onClearDone: () => void;
  onRefresh: () => Promise<unknown>;
}

export function TodoList({ openTodos, doneTodos, onReorder, onClearDone, onRefresh, ...rowProps }: TodoListProps) {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const refreshControlProps = usePullToRefresh(onRefresh);
  return (
    <Animated.ScrollView
      ref={scrollRef}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={styles.content}
    >
      {openTodos.length === 0 ? (
        <Notice tone="success" message="Everything is done." />
      ) : (
        <Sortable.Grid
          data={openTodos}
          keyExtractor={(todo) => todo.id}
          renderItem={({ item }) => <TodoRow todo={item} isDraggable={isOnline} {...rowProps} />}
          rowGap={spacing.sm}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.02}
          scrollableRef={scrollRef}
          onDragStart={() => haptics.playImpact()}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            haptics.playImpact();
            if (fromIndex !== toIndex) {
              onReorder(data);
            }
          }}
        />
      )}
      {doneTodos.length > 0 && (
        <Section title={`Done · ${doneTodos.length}`} action={{ label: 'Clear', onPress: onClearDone }}>
          <View style={styles.doneRows}>
            {doneTodos.map((todo) => (
              <TodoRow key={todo.id} todo={todo} {...rowProps} />
            ))}
          </View>
        </Section>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  doneRows: { gap: spacing.sm },
});
