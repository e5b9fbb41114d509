import { createTodo, deleteDoneTodos, deleteTodo, reorderTodos, updateTodo, type Todo } from '@crewfold/api-client';

export type TodoValues = Pick<Todo, 'title' | 'done' | 'due'>;

export type TodoChange =
  | { kind: 'add'; todo: Todo }
  | { kind: 'update'; id: string; values: Partial<TodoValues> }
  | { kind: 'delete'; id: string }
  | { kind: 'deleteDone' }
  | { kind: 'reorder'; ids: string[] };

export function sendChange(change: TodoChange): Promise<unknown> {
  switch (change.kind) {
    case 'add': {
      const { id, title, done, due, order } = change.todo;
      return createTodo({ id, title, done, due, order });
    }
    case 'update':
      return updateTodo(change.id, change.values);
    case 'delete':
      return deleteTodo(change.id);
    case 'deleteDone':
      return deleteDoneTodos();
    case 'reorder':
      return reorderTodos({ ids: change.ids });
  }
}

/** The server's order: by `order`, then by id. */
function sortTodos(todos: Todo[]): Todo[] {
  return todos.sort((first, second) => first.order - second.order || (first.id < second.id ? -1 : 1));
}

/** Returns the list as the server will have it. Applying a change twice gives the same result as once. */
export function applyChange(todos: Todo[], change: TodoChange): Todo[] {
  switch (change.kind) {
    case 'add':
      return sortTodos([...todos.filter(({ id }) => id !== change.todo.id), change.todo]);
    case 'update':
      return todos.map((todo) => (todo.id === change.id ? { ...todo, ...change.values } : todo));
    case 'delete':
      return todos.filter(({ id }) => id !== change.id);
    case 'deleteDone':
      return todos.filter(({ done }) => !done);
    case 'reorder':
      return sortTodos(
        todos.map((todo) =>
          change.ids.includes(todo.id) ? { ...todo, order: change.ids.indexOf(todo.id) + 1 } : todo,
        ),
      );
  }
}

/** Both indexes are in `openTodos`. */
export function buildMoveChange(openTodos: Todo[], fromIndex: number, toIndex: number): TodoChange {
  const ids = openTodos.map(({ id }) => id);
  ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
  return { kind: 'reorder', ids };
}
