import { createProjectTask, fakeServer, recordRequests, replyWith, replyWithPage } from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const taskRoute = { screen: 'TaskDetail', params: { taskId: 'task-1' } } as const;

describe('Projects', () => {
  it('shows an employee their tasks and no project list', async () => {
    await renderRoute('Projects', { screen: 'ProjectsHome' });

    expect(await screen.findByText('Fix brackets')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Projects' })).toBeNull();
  });

  it('marks a task whose due date has passed', async () => {
    fakeServer.use(replyWithPage('/tasks', [createProjectTask({ dueDate: '2020-01-01' })]));

    await renderRoute('Projects', { screen: 'ProjectsHome' });

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it('lets the assignee change the status', async () => {
    fakeServer.use(replyWith('patch', '/tasks/:id', createProjectTask({ status: 'done' })));
    const requests = recordRequests('patch', '/tasks/:id');
    const { user } = await renderRoute('Projects', taskRoute);

    await user.press(await screen.findByRole('tab', { name: 'Done' }));

    await waitFor(() => expect(requests[0]?.body).toEqual({ status: 'done' }));
  });

  it('hides editing and estimations from an assignee', async () => {
    await renderRoute('Projects', taskRoute);
    await screen.findByText('No hours yet');

    expect(screen.queryByRole('button', { name: /Edit task|New estimation/ })).toBeNull();
  });
});
