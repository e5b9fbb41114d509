import {
  createColleague,
  createEmployeeRecord,
  createRequest,
  fakeServer,
  getApiUrl,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithNetworkError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';
import { delay, http, HttpResponse } from 'msw';

import { renderRoute } from '../../../__tests__/renderApp';
import type { Role } from '../../../constants/access';

const AS_HR = { user: { roles: ['employee', 'hr'] as Role[] } };
const params = { employeeId: 'employee-4' };

it('refuses the people list to a manager', async () => {
  await renderRoute('People', { screen: 'PeopleHome' }, { user: { roles: ['manager'] } });
  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

it('asks the server for the people who are leaving', async () => {
  const requests = recordRequests('get', '/employees');
  const { user } = await renderRoute('People', { screen: 'PeopleHome' }, AS_HR);
  await user.press(await screen.findByRole('radio', { name: /^Leaving/ }));
  await waitFor(() => expect(requests.at(-1)?.query).toEqual({ status: 'active', hasExitDate: 'true' }));
});

it('invites HR to add the first candidate', async () => {
  const stageCounts = { applied: 0, interview: 0, offer: 0, hired: 0 };
  fakeServer.use(replyWith('get', '/employees/summary', { candidateCount: 0, stageCounts, departments: [] }));
  const { user } = await renderRoute('People', { screen: 'PeopleHome' }, AS_HR);
  await user.press(await screen.findByRole('tab', { name: 'Recruitment' }));
  expect(await screen.findByText('No candidates yet')).toBeOnTheScreen();
});

it('adds a candidate without a join date or pay', async () => {
  const requests = recordRequests('post', '/employees');
  const { user } = await renderRoute('People', { screen: 'NewPerson', params: { status: 'candidate' } }, AS_HR);
  await user.paste(await screen.findByLabelText('Full name'), 'Chen Wei');
  await user.press(await screen.findByRole('radio', { name: 'Facade' }));
  await user.press(screen.getByRole('button', { name: 'Add candidate' }));
  const expected = { name: 'Chen Wei', department: 'Facade', jobTitle: '', phone: '', email: '', status: 'candidate' };
  await waitFor(() => expect(requests[0]?.body).toEqual({ ...expected, id: expect.any(String) }));
});

it('saves a profile without touching pay', async () => {
  const requests = recordRequests('patch', '/employees/:id');
  const { user } = await renderRoute('People', { screen: 'EditPerson', params }, AS_HR);
  await user.press(await screen.findByRole('button', { name: 'Save changes' }));
  await screen.findByText('Profile saved');
  expect(requests[0]?.body).toMatchObject({ managerId: 'employee-2', workingDays: null });
  expect(requests[0]?.body).not.toHaveProperty('monthlyBasic');
});

it('keeps a refused IBAN beside its error', async () => {
  fakeServer.use(replyWithError('patch', '/employees/:id', 422, { fields: { iban: ['This is not a valid IBAN.'] } }));
  const { user } = await renderRoute('People', { screen: 'Person', params }, AS_HR);
  await user.press(await screen.findByRole('tab', { name: 'Pay' }));
  await user.press(screen.getByRole('button', { name: 'Edit' }));
  await user.paste(await screen.findByLabelText('IBAN'), 'AE00 1234');
  await user.press(screen.getByRole('button', { name: 'Save details' }));
  expect(await screen.findByText('This is not a valid IBAN.')).toBeOnTheScreen();
  expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('AE00 1234');
});

it('offers a login to an employee who has none', async () => {
  fakeServer.use(replyWithPage('/users', []));
  await renderRoute('People', { screen: 'Person', params }, AS_HR);
  expect(await screen.findByRole('button', { name: /^Issue a login/ })).toBeOnTheScreen();
});

it('moves a candidate to the next stage from their page', async () => {
  const candidate = createEmployeeRecord({ status: 'candidate', recruitStage: 'interview' });
  fakeServer.use(replyWith('get', '/employees/:id', candidate));
  const requests = recordRequests('patch', '/employees/:id');
  const { user } = await renderRoute('People', { screen: 'Person', params }, AS_HR);
  await user.press(await screen.findByRole('button', { name: 'Move to offer' }));
  await screen.findByText('Candidate moved');
  expect(requests[0]?.body).toEqual({ recruitStage: 'offer' });
});

it('shows a hired candidate as an employee before their record is refetched', async () => {
  fakeServer.use(
    replyWith('get', '/employees/:id', createEmployeeRecord({ status: 'candidate', recruitStage: 'offer' })),
    replyWith('post', '/employees/:id/hire', createEmployeeRecord()),
  );
  const { user } = await renderRoute('People', { screen: 'Hire', params }, AS_HR);
  const confirmButton = await screen.findByRole('button', { name: 'Confirm hire' });
  fakeServer.use(http.get(getApiUrl('/employees/:id'), () => delay('infinite')));

  await user.press(confirmButton);

  expect(await screen.findByRole('heading', { name: 'Employee' })).toBeOnTheScreen();
});

it("says when a manager's login lacks the Manager role", async () => {
  fakeServer.use(replyWithPage('/directory', [createColleague()]));

  await renderRoute('People', { screen: 'Person', params }, AS_HR);

  expect(await screen.findByText(/until an admin adds the Manager role/)).toBeOnTheScreen();
});

it('warns that an exit with a past date applies at once', async () => {
  fakeServer.use(replyWith('get', '/employees/:id', createEmployeeRecord({ exitDate: '2024-06-30' })));
  await renderRoute('People', { screen: 'Exit', params }, AS_HR);
  expect(await screen.findByText('As soon as you confirm')).toBeOnTheScreen();
});

it.each([
  ['2027-03-16', 1],
  ['2027-03-17', 0],
])('with a last day of %s, lists %i approved requests that end after it', async (exitDate, expectedCount) => {
  const approvedLeave = createRequest({ status: 'approved', endDate: '2027-03-17' });
  fakeServer.use(
    replyWith('get', '/employees/:id', createEmployeeRecord({ exitDate })),
    http.get(getApiUrl('/requests'), ({ request }) =>
      HttpResponse.json({ results: request.url.includes('status=approved') ? [approvedLeave] : [] }),
    ),
  );

  await renderRoute('People', { screen: 'Exit', params }, AS_HR);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm exit' })).toBeEnabled());
  await waitFor(() => expect(screen.queryAllByRole('button', { name: /Approved$/ })).toHaveLength(expectedCount));
});

describe("a leaver's pending requests", () => {
  beforeEach(() => fakeServer.use(replyWithPage('/requests', [createRequest()])));

  it('can be approved before the exit is confirmed', async () => {
    fakeServer.use(replyWith('post', '/leave/request-1/approve', {}));
    const { user } = await renderRoute('People', { screen: 'Exit', params }, AS_HR);

    await user.press(await screen.findByRole('button', { name: "Approve Priya Nair's request" }));

    expect(await screen.findByText('Request approved')).toBeOnTheScreen();
  });

  it('block the exit while they cannot be loaded', async () => {
    fakeServer.use(replyWithNetworkError('get', '/requests'));

    await renderRoute('People', { screen: 'Exit', params }, AS_HR);

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByRole('button', { name: 'Confirm exit' })).toBeDisabled();
  });

  it('stay on their page until the last day', async () => {
    fakeServer.use(replyWith('get', '/employees/:id', createEmployeeRecord({ exitDate: '2099-06-30' })));

    await renderRoute('People', { screen: 'Person', params }, AS_HR);

    expect(await screen.findByRole('button', { name: "Approve Priya Nair's request" })).toBeOnTheScreen();
  });
});
