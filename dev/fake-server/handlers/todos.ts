import type { Todo } from '@crewfold/api-client';

import { replyWith, replyWithNoContent, replyWithPage } from '../replies';

export function createTodo(overrides: Partial<Todo> = {}): Todo {
  return { id: 'todo-1', userId: 'user-1', title: 'Call the supplier', done: false, order: 1, due: null, ...overrides };
}

export const todoHandlers = [
  replyWithPage<Todo>('/todos', []),
  replyWith<Todo>('post', '/todos', createTodo()),
  replyWith<Todo>('patch', '/todos/:id', createTodo()),
  replyWithNoContent('delete', '/todos/:id'),
  replyWithNoContent('post', '/todos/reorder'),
];
