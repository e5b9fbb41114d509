import {
  createHome,
  createOrganisation,
  createRequest,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithNetworkError,
  replyWithPage,
} from '@crewfold/fake-server';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp, renderRoute } from '../../../__tests__/renderApp';

const MANAGER = { user: { roles: ['employee' as const, 'manager' as const] } };
const APPROVE = { name: "Approve Priya Nair's request" };

function renderApprovals(requests = [createRequest()]) {
  fakeServer.use(replyWithPage('/requests', requests));
  return renderRoute('Tabs', { screen: 'Requests', params: { scope: 'team' } }, MANAGER);
}

it('has no Approvals segment for an employee', async () => {
  await renderRoute('Tabs', { screen: 'Requests', params: { scope: 'team' } });

  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /^Approvals/ })).toBeNull();
});

it('opens Approvals, with its count, from Home', async () => {
  fakeServer.use(replyWith('get', '/home', createHome({ approvals: { count: 3, oldestAt: '2027-03-04T08:00:00Z' } })));
  const { user } = await renderApp(MANAGER);

  await user.press(await screen.findByRole('button', { name: /^3 requests to approve/ }));

  expect(await screen.findByRole('tab', { name: 'Approvals · 3', selected: true })).toBeOnTheScreen();
});

it('shows the approver the balance after and who else is away', async () => {
  await renderApprovals([createRequest({ awayNames: ['Bilal Khan'] })]);

  expect(await screen.findByText('9 days left after this · Bilal Khan is also away')).toBeOnTheScreen();
});

it("approves in one tap, through the kind's own route", async () => {
  const overtime = { unit: 'hours', amount: 4, compensation: 'cash', leaveDays: 0.5, isPaid: false } as const;
  fakeServer.use(replyWith('post', '/overtime/request-1/approve', {}));
  const { user } = await renderApprovals([createRequest({ kind: 'overtime', leave: null, overtime })]);

  await user.press(await screen.findByRole('button', APPROVE));

  expect(await screen.findByText('Request approved')).toBeOnTheScreen();
});

it('does not re-render the other cards when one request is approved', async () => {
  fakeServer.use(replyWith('post', '/leave/request-1/approve', {}));
  const otherRequest = createRequest({ id: 'request-2', employeeName: 'Bilal Khan' });
  const { user } = await renderApprovals([createRequest(), otherRequest]);
  const expectedProps = (await screen.findByText('Bilal Khan')).props;

  await user.press(screen.getByRole('button', APPROVE));

  await screen.findByText('Request approved');
  expect(screen.getByText('Bilal Khan').props).toBe(expectedProps);
});

it('lists an attendance correction with its times', async () => {
  const correction = { checkInTime: '07:00', checkOutTime: '16:30' };
  await renderApprovals([createRequest({ kind: 'correction', leave: null, correction })]);

  expect(await screen.findByText(/07:00 to 16:30/)).toBeOnTheScreen();
});

it('needs a reason to refuse', async () => {
  const { user } = await renderApprovals();
  await user.press(await screen.findByRole('button', { name: "Refuse Priya Nair's request" }));

  await user.press(await screen.findByRole('button', { name: 'Refuse request' }));

  expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
});

it('says "Connection needed" offline, and sends nothing on reconnect', async () => {
  fakeServer.use(replyWithNetworkError('post', '/leave/request-1/approve'));
  const { user, device } = await renderApprovals();
  const approveButton = await screen.findByRole('button', APPROVE);
  act(() => device.setState({ isOnline: false }));

  await user.press(approveButton);
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();

  const approvals = recordRequests('post', '/leave/request-1/approve');
  act(() => device.setState({ isOnline: true }));
  await user.press(screen.getByRole('tab', { name: 'My requests' }));
  await screen.findByRole('button', { name: /^Annual leave/ });
  expect(approvals).toEqual([]);
});

it('tells the second approver, and drops the decided request', async () => {
  const message = 'This request was already approved by Noor Farouk.';
  fakeServer.use(replyWithError('post', '/leave/request-1/approve', 409, { message }));
  const { user } = await renderApprovals();
  const approveButton = await screen.findByRole('button', APPROVE);
  fakeServer.use(replyWithPage('/requests', []));

  await user.press(approveButton);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
});

it('filters on the server', async () => {
  const requests = recordRequests('get', '/requests');
  const { user } = await renderRoute('Tabs', { screen: 'Requests' });

  await user.press(await screen.findByRole('radio', { name: 'Refused' }));

  await waitFor(() => expect(requests.at(-1)?.query).toEqual({ scope: 'own', status: 'refused' }));
});

it('cancels a request after asking', async () => {
  fakeServer.use(
    replyWith('get', '/requests/request-1', createRequest({ canDecide: false, canCancel: true })),
    replyWith('post', '/leave/request-1/cancel', {}),
  );
  const { user } = await renderRoute('Request', { screen: 'RequestDetail', params: { id: 'request-1' } });

  await user.press(await screen.findByRole('button', { name: 'Cancel request' }));
  await user.press(await screen.findByRole('button', { name: 'Yes, cancel it' }));

  expect(await screen.findByText('Request cancelled')).toBeOnTheScreen();
});

it('opens the form directly when only one kind of request is enabled', async () => {
  const organisation = createOrganisation({ enabledModules: ['attendance'] });
  const { user } = await renderRoute('Tabs', { screen: 'Requests' }, { user: { organisation } });

  await user.press(await screen.findByRole('button', { name: 'New request' }));

  expect(await screen.findByRole('heading', { name: 'Correct attendance' })).toBeOnTheScreen();
});
