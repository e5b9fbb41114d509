import { getListTodosQueryKey, listTodos, type Todo } from '@crewfold/api-client';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getNextCursor } from '../../hooks/usePagedQuery';
import { applyChange, sendChange, type TodoChange } from './todoChanges';

const QUERY_KEY = [...getListTodosQueryKey(), 'all'];
const MUTATION_KEY = ['changeTodos'];

async function listAllTodos(signal: AbortSignal): Promise<Todo[]> {
  const todos: Todo[] = [];
  let cursor: string | undefined;
  do {
    const page = await listTodos({ cursor }, signal);
    todos.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor);
  return todos;
}

/**
 * `todos` is the cached list with the pending changes applied. The cache holds only what the server confirmed, so a
 * failed change rolls back by itself and leaves the other pending ones in place.
 */
export function useTodos() {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: ({ signal }) => listAllTodos(signal) });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as TodoChange,
  });
  const { mutateAsync: saveChange } = useMutation({
    mutationKey: MUTATION_KEY,
    // A shared scope sends the changes one at a time, in order.
    scope: { id: 'todos' },
    mutationFn: sendChange,
    onSuccess: async (_, change) => {
      // A fetch that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData<Todo[]>(QUERY_KEY, (todos) => todos && applyChange(todos, change));
    },
    // The server may have applied a change whose reply was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  const todos = useMemo(() => pendingChanges.reduce(applyChange, query.data ?? []), [pendingChanges, query.data]);
  return { query, todos, saveChange };
}
