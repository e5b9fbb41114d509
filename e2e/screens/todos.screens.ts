import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButton } from '../support/preview';

const openTodos = (page: Page) => page.getByRole('tab', { name: 'To-do' }).click();

defineScreen('todos', { username: 'omar', apiPath: '/todos', open: openTodos });

defineScreen('todos-empty', { username: 'admin', open: openTodos });

defineScreen('todo-edit', {
  username: 'omar',
  async open(page) {
    await openTodos(page);
    await pressButton(page, /^Edit Book the crane/);
  },
});
