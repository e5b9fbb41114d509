import { toApiError, type Todo } from '@crewfold/api-client';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { EmptyState, IconButton, QueryView, Screen, useConfirm, useToast } from '../../components';
import { useDisclosure } from '../../hooks';
import { useServices } from '../../services';
import { useCurrentUser } from '../../store/sessionStore';
import { createId } from '../../utils/createId';
import { formatCount } from '../../utils/numbers';
import { TodoActions } from './TodoActions';
import { buildMoveChange, type TodoChange, type TodoValues } from './todoChanges';
import { TodoList } from './TodoList';
import { TodoSheet } from './TodoSheet';
import { useTodos } from './useTodos';

export function TodoScreen() {
  const userId = useCurrentUser().id;
  const { haptics } = useServices();
  const showToast = useToast();
  const confirm = useConfirm();
  const sheet = useDisclosure();
  const [editedTodo, setEditedTodo] = useState<Todo>();
  const listRef = useRef<FlatList>(null);
  const { query, todos, saveChange } = useTodos();
  const openTodos = todos.filter(({ done }) => !done);
  const doneTodos = todos.filter(({ done }) => done);

  function showFailure(error: unknown) {
    showToast(`Not saved. ${toApiError(error).message}`, { isError: true });
  }

  function submitChange(change: TodoChange) {
    saveChange(change).catch(showFailure);
  }

  function openSheet(todo?: Todo) {
    setEditedTodo(todo);
    sheet.open();
  }

  function toggleTodo({ id, done }: Todo) {
    haptics.playSelection();
    submitChange({ kind: 'update', id, values: { done: !done } });
    if (!done) {
      // In a long list the task moves out of view.
      const reopenTodo = () => submitChange({ kind: 'update', id, values: { done: false } });
      showToast('Task done', { action: { label: 'Undo', onPress: reopenTodo } });
    }
  }

  function moveTodo(fromIndex: number, toIndex: number) {
    submitChange(buildMoveChange(openTodos, fromIndex, toIndex));
  }

  function saveSheet(values: Omit<TodoValues, 'done'>, newId: string) {
    if (editedTodo) {
      return saveChange({ kind: 'update', id: editedTodo.id, values });
    }
    // The order leaves out a first attempt that the server kept, so that a retry sends the same values.
    const order = (todos.find(({ id }) => id !== newId)?.order ?? 1) - 1;
    listRef.current?.scrollToOffset({ offset: 0 });
    return saveChange({ kind: 'add', todo: { ...values, id: newId, userId, done: false, order } });
  }

  function deleteTodo(todo: Todo) {
    sheet.close();
    // The server does not create a record again under an id that it has seen.
    const restoreTodo = () => submitChange({ kind: 'add', todo: { ...todo, id: createId() } });
    saveChange({ kind: 'delete', id: todo.id }).then(
      () => showToast('Task deleted', { action: { label: 'Undo', onPress: restoreTodo } }),
      showFailure,
    );
  }

  async function clearDoneTodos() {
    const isConfirmed = await confirm({
      title: `Delete ${formatCount(doneTodos.length, 'finished task')}?`,
      message: "You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      submitChange({ kind: 'deleteDone' });
    }
  }

  const savedTodo = todos.find(({ id }) => id === editedTodo?.id);
  return (
    <>
      <Screen
        title="To-do"
        subtitle={openTodos.length > 0 ? `${formatCount(openTodos.length, 'task')} left` : undefined}
        actions={
          todos.length > 0 && <IconButton icon="plus" label="Add a task" variant="solid" onPress={() => openSheet()} />
        }
        isScrollable={todos.length === 0}
        onRefresh={query.refetch}
      >
        {todos.length > 0 ? (
          <TodoList
            ref={listRef}
            openTodos={openTodos}
            doneTodos={doneTodos}
            onToggle={toggleTodo}
            onOpen={openSheet}
            onMove={moveTodo}
            onClearDone={() => void clearDoneTodos()}
            onRefresh={query.refetch}
          />
        ) : (
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="checkbox-marked-circle-plus-outline"
                title="No tasks yet"
                message="Add what you need to get done. Only you can see this list."
                action={{ label: 'Add a task', icon: 'plus', onPress: () => openSheet() }}
              />
            )}
          </QueryView>
        )}
      </Screen>
      <TodoSheet isOpen={sheet.isOpen} onClose={sheet.close} todo={editedTodo} onSave={saveSheet}>
        {savedTodo && (
          <TodoActions
            index={openTodos.indexOf(savedTodo)}
            openCount={openTodos.length}
            onMove={moveTodo}
            onDelete={() => deleteTodo(savedTodo)}
          />
        )}
      </TodoSheet>
    </>
  );
}
