import {
  createColleague,
  createLoggedEntry,
  createTimecard,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithNoContent,
  replyWithPage,
} from '@crewfold/fake-server';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const homeRoute = { screen: 'TimesheetHome' } as const;
const formRoute = { screen: 'LogHours', params: { date: '2027-03-08' } } as const;

type User = Awaited<ReturnType<typeof renderRoute>>['user'];

async function logRecentTask(user: User) {
  await user.press(await screen.findByRole('button', { name: 'Fix brackets, Marina Tower' }));
  await user.press(await screen.findByRole('radio', { name: '8 h' }));
  await user.press(screen.getByRole('button', { name: 'Save hours' }));
}

async function submitHours(user: User, text: string) {
  await user.paste(await screen.findByLabelText('Hours'), text);
  await user.press(screen.getByRole('button', { name: 'Save hours' }));
}

describe('Quick timesheet', () => {
  it('logs a recent task in three taps', async () => {
    const requests = recordRequests('post', '/timesheets');
    const { user } = await renderRoute('Timesheets', homeRoute);

    await logRecentTask(user);

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ taskId: 'task-1', hours: 8 }));
  });

  it.each(['7,5', '7:30'])('reads "%s" as 7.5 hours', async (text) => {
    const requests = recordRequests('post', '/timesheets');
    const { user } = await renderRoute('Timesheets', formRoute);

    await submitHours(user, text);

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ hours: 7.5 }));
  });

  it.each([
    ['0.2', 'Enter 0.25 or more'],
    ['25', 'Enter 24 or less'],
    ['17', 'That makes 25 h on this day, and a day holds 24 at most.'],
  ])('refuses %s hours on a day that has 8', async (text, expectedMessage) => {
    fakeServer.use(replyWithPage('/timesheets', [createLoggedEntry()]));
    const { user } = await renderRoute('Timesheets', formRoute);
    await screen.findByText('8 h already logged');

    await submitHours(user, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows an entry made offline as pending', async () => {
    const { user, device } = await renderRoute('Timesheets', homeRoute);
    await screen.findByText('Fix brackets');
    act(() => device.setState({ isOnline: false }));

    await logRecentTask(user);

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('shows why the server rejected an entry', async () => {
    fakeServer.use(replyWithError('post', '/timesheets', 422, { message: '8 March already has 20 hours.' }));
    const { user } = await renderRoute('Timesheets', homeRoute);

    await logRecentTask(user);

    expect(await screen.findByText('8 March already has 20 hours.')).toBeOnTheScreen();
  });

  it('leads from Home to an entry that the server rejected', async () => {
    fakeServer.use(replyWithError('post', '/timesheets', 422, { message: '8 March already has 20 hours.' }));
    const { user } = await renderRoute('Timesheets', formRoute);
    await submitHours(user, '8');

    await user.press(await screen.findByRole('button', { name: /^1 timesheet entry rejected/ }));

    expect(await screen.findByText('8 March already has 20 hours.')).toBeOnTheScreen();
  });

  it('deletes an entry after confirmation', async () => {
    fakeServer.use(replyWithNoContent('delete', '/timesheets/:id'));
    const requests = recordRequests('delete', '/timesheets/entry-1');
    const { user } = await renderRoute('Timesheets', { screen: 'EditEntry', params: { entryId: 'entry-1' } });

    await user.press(await screen.findByRole('button', { name: 'Delete hours' }));
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe('Group timesheet', () => {
  const bilal = createColleague({ id: 'employee-3', name: 'Bilal Khan', department: 'Facade' });
  const suresh = createColleague({ id: 'employee-4', name: 'Suresh Yadav', department: 'Civil' });

  async function renderGroupForm() {
    fakeServer.use(
      replyWithPage('/directory', [bilal, suresh]),
      replyWithPage('/timesheets/team', [{ ...suresh, hours: 20 }]),
    );
    const { user } = await renderRoute('Timesheets', { screen: 'GroupTimesheet' }, { user: { roles: ['manager'] } });
    await screen.findByText('20 h already logged');
    return user;
  }

  it('gives the same hours to the chosen team only', async () => {
    const requests = recordRequests('post', '/timesheets/group');
    const user = await renderGroupForm();

    await user.press(screen.getByRole('radio', { name: /^Facade/ }));
    await user.paste(screen.getByLabelText('Same for all'), '7:30');
    await user.press(screen.getByRole('button', { name: 'Save team hours' }));

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ entries: [{ employeeId: bilal.id, hours: 7.5 }] }));
  });

  it('keeps the hours of one team while another is filled in', async () => {
    const requests = recordRequests('post', '/timesheets/group');
    const user = await renderGroupForm();
    await user.paste(screen.getByLabelText('Hours for Suresh Yadav'), '2');

    await user.press(screen.getByRole('radio', { name: /^Facade/ }));
    await user.press(screen.getByRole('radio', { name: '8 h' }));
    await user.press(screen.getByRole('button', { name: 'Save team hours' }));

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ entries: [{ hours: 8 }, { hours: 2 }] }));
  });

  it('marks the member whose day would exceed 24 hours', async () => {
    const user = await renderGroupForm();

    await user.press(screen.getByRole('radio', { name: '8 h' }));
    await user.press(screen.getByRole('button', { name: 'Save team hours' }));

    expect(await screen.findByText(/^That makes 28 h/)).toBeOnTheScreen();
  });
});

describe('Group timesheet of 500 people', () => {
  const roster = Array.from({ length: 500 }, (_, index) =>
    createColleague({ id: `member-${index}`, name: `Member ${index}` }),
  );

  async function renderLargeForm() {
    fakeServer.use(
      replyWithPage('/directory', roster),
      replyWithPage('/timesheets/team', [{ ...roster.at(-1), hours: 20 }]),
    );
    const { user } = await renderRoute('Timesheets', { screen: 'GroupTimesheet' }, { user: { roles: ['manager'] } });
    await screen.findAllByText('Nothing logged yet');
    return user;
  }

  it('mounts only the first rows', async () => {
    await renderLargeForm();
    expect(screen.getAllByLabelText(/^Hours for/).length).toBeLessThan(30);
  });

  it('does not re-render the other rows while hours are typed', async () => {
    const user = await renderLargeForm();
    const expectedProps = screen.getByLabelText('Hours for Member 1').props;

    await user.type(screen.getByLabelText('Hours for Member 0'), '7.5');

    expect(screen.getByLabelText('Hours for Member 1').props).toBe(expectedProps);
  });

  it('saves the shared hours for members whose rows were never mounted', async () => {
    const requests = recordRequests('post', '/timesheets/group');
    const user = await renderLargeForm();

    await user.press(screen.getByRole('radio', { name: '4 h' }));
    await user.press(screen.getByRole('button', { name: 'Save team hours' }));

    const expectedEntries = roster.map(({ id }) => ({ employeeId: id, hours: 4 }));
    await waitFor(() => expect(requests[0]?.body).toMatchObject({ entries: expectedEntries }));
  });

  it('keeps the hours of a member whom a search hides', async () => {
    const requests = recordRequests('post', '/timesheets/group');
    const user = await renderLargeForm();
    await user.paste(screen.getByLabelText('Hours for Member 0'), '8');

    await user.paste(screen.getByLabelText('Search your team'), 'member 321');
    await user.paste(await screen.findByLabelText('Hours for Member 321'), '6');
    await user.press(screen.getByRole('button', { name: 'Save team hours' }));

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ entries: [{ hours: 8 }, { hours: 6 }] }));
  });

  it("brings the last member's error to the top", async () => {
    const user = await renderLargeForm();

    await user.press(screen.getByRole('radio', { name: '8 h' }));
    await user.press(screen.getByRole('button', { name: 'Save team hours' }));

    await screen.findByText(/^That makes 28 h/);
    expect(screen.getAllByLabelText(/^Hours for/)[0]).toHaveAccessibleName('Hours for Member 499');
  });
});

describe('Timecard', () => {
  it('retries a failed sync', async () => {
    const state = { timecard: createTimecard({ syncStatus: 'failed', unsyncedEntryCount: 2 }) };
    fakeServer.use(replyWith('get', '/timesheets/timecard', state), replyWith('post', '/timesheets/sync', state));
    const requests = recordRequests('post', '/timesheets/sync');
    const { user } = await renderRoute('Timesheets', homeRoute);
    await user.press(await screen.findByRole('tab', { name: 'Timecard' }));

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});
