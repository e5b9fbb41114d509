import {
  createTodo,
  fakeServer,
  getApiUrl,
  recordRequests,
  replyWithError,
  replyWithNetworkError,
  replyWithPage,
} from '@crewfold/fake-server';
import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { AppState } from 'react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const FIRST = createTodo({ id: 'todo-1', title: 'Book the crane', order: 1, due: '2020-03-02' });
const SECOND = createTodo({ id: 'todo-2', title: 'Call the supplier', order: 2 });

const realNow = Date.now;
afterEach(() => {
  Date.now = realNow;
});

function renderTodos(todos = [FIRST, SECOND]) {
  fakeServer.use(replyWithPage('/todos', todos));
  return renderRoute('Tabs', { screen: 'Todo' });
}

/** Holds the reply to a PATCH until the returned function is called, and then fails it. */
function holdUpdate(): () => void {
  let failUpdate = () => {};
  const reply = new Promise<Response>((resolve) => (failUpdate = () => resolve(HttpResponse.error())));
  fakeServer.use(http.patch(getApiUrl('/todos/:id'), () => reply));
  return failUpdate;
}

it('lists a task that is added to an empty list', async () => {
  const { user } = await renderTodos([]);
  await screen.findByText('No tasks yet');
  await user.press(screen.getByRole('button', { name: 'Add a task' }));
  await user.paste(await screen.findByLabelText('Task'), 'Order sealant');
  await user.press(screen.getByRole('button', { name: 'Add task' }));
  expect(await screen.findByRole('checkbox', { name: 'Order sealant' })).toBeOnTheScreen();
});

it('keeps the typed task when it cannot be saved', async () => {
  fakeServer.use(replyWithNetworkError('post', '/todos'));
  const { user } = await renderTodos();
  await user.press(await screen.findByRole('button', { name: 'Add a task' }));
  await user.paste(await screen.findByLabelText('Task'), 'Order sealant');
  await user.press(screen.getByRole('button', { name: 'Add task' }));
  await screen.findByText('Connection needed');
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Order sealant');
});

it('shows a tick at once, and rolls it back with a message when saving fails', async () => {
  const failUpdate = holdUpdate();
  const { user } = await renderTodos();
  await user.press(await screen.findByRole('checkbox', { name: FIRST.title }));
  await screen.findByRole('checkbox', { name: FIRST.title, checked: true });

  failUpdate();

  await screen.findByText('Not saved. Connection needed');
  expect(await screen.findByRole('checkbox', { name: FIRST.title, checked: false })).toBeOnTheScreen();
});

it('restores a deleted task with its order and due date on undo', async () => {
  const requests = recordRequests('post', '/todos');
  const { user } = await renderTodos();
  await user.press(await screen.findByRole('button', { name: /^Edit Book the crane/ }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));
  await user.press(await screen.findByRole('button', { name: 'Undo' }));
  await waitFor(() => expect(requests[0]?.body).toMatchObject({ title: FIRST.title, order: 1, due: FIRST.due }));
});

it('moves a task without dragging', async () => {
  const requests = recordRequests('post', '/todos/reorder');
  const { user } = await renderTodos();
  await user.press(await screen.findByRole('button', { name: /^Edit Book the crane/ }));
  await user.press(await screen.findByRole('button', { name: 'Move down' }));
  await waitFor(() => expect(requests[0]?.body).toEqual({ ids: [SECOND.id, FIRST.id] }));
});

it('moves a task to the top without dragging', async () => {
  const requests = recordRequests('post', '/todos/reorder');
  const { user } = await renderTodos([FIRST, SECOND, createTodo({ id: 'todo-3', title: 'Order sealant', order: 3 })]);
  await user.press(await screen.findByRole('button', { name: /^Edit Order sealant/ }));
  await user.press(await screen.findByRole('button', { name: 'Move to top' }));
  await waitFor(() => expect(requests[0]?.body).toEqual({ ids: ['todo-3', FIRST.id, SECOND.id] }));
});

it('reopens a ticked task on undo', async () => {
  const requests = recordRequests('patch', '/todos/:id');
  const { user } = await renderTodos();
  await user.press(await screen.findByRole('checkbox', { name: FIRST.title }));
  await user.press(await screen.findByRole('button', { name: 'Undo' }));
  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ done: true }, { done: false }]));
});

it('marks a task as overdue after its due date', async () => {
  await renderTodos();
  expect(await screen.findByText('Overdue · Mon 2 Mar 2020')).toBeOnTheScreen();
});

it('loads every page of a long list', async () => {
  fakeServer.use(
    http.get(getApiUrl('/todos'), ({ request }) =>
      HttpResponse.json(
        request.url.includes('cursor')
          ? { results: [SECOND], next: null }
          : { results: [FIRST], next: getApiUrl('/todos?cursor=second') },
      ),
    ),
  );
  await renderRoute('Tabs', { screen: 'Todo' });
  expect(await screen.findByText('2 tasks left')).toBeOnTheScreen();
});

it('shows an error rather than an empty list when loading fails', async () => {
  fakeServer.use(replyWithError('get', '/todos', 429));
  await renderRoute('Tabs', { screen: 'Todo' });
  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});

it('does not re-render the other rows when one task is ticked off', async () => {
  const { user } = await renderTodos();
  const getOtherRowProps = () => screen.getByText('Call the supplier').props;
  await screen.findByText('Call the supplier');
  const expectedProps = getOtherRowProps();

  await user.press(screen.getByRole('checkbox', { name: 'Book the crane' }));

  await screen.findByText('Done · 1');
  expect(getOtherRowProps()).toBe(expectedProps);
});

it('mounts only the first rows of 300 tasks', async () => {
  await renderTodos(
    Array.from({ length: 300 }, (_, index) =>
      createTodo({ id: `todo-${index}`, title: `Task ${index}`, order: index, done: index >= 5 }),
    ),
  );
  await screen.findByText('Done · 295');
  expect(screen.getAllByText(/^Task \d+$/).length).toBeLessThan(30);
});

it('marks a task as overdue when the app returns to the foreground on a later day', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2020-03-02T08:00:00Z'));
  jest.mocked(AppState.addEventListener).mockClear();
  await renderTodos();
  await screen.findByText('Today');

  now.mockReturnValue(Date.parse('2020-03-03T08:00:00Z'));
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Overdue · Yesterday')).toBeOnTheScreen();
});
