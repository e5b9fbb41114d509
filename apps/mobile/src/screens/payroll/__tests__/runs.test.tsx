import {
  createPayrollRun,
  createPayslip,
  createRequest,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithNetworkError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderRoute } from '../../../__tests__/renderApp';
import { getDateInTimezone } from '../../../utils/dates';
import { RunPayslipList } from '../runs/RunPayslipList';

function renderRun() {
  return renderRoute('Payroll', { screen: 'RunDetail', params: { id: 'run-1' } }, { user: { roles: ['hr'] } });
}

async function postRun() {
  const { user } = await renderRun();
  await user.press(await screen.findByRole('button', { name: 'Post draft entry' }));
  await user.press(await screen.findByRole('button', { name: 'Post' }));
  return user;
}

it('opens the draft that month end calculated', async () => {
  fakeServer.use(replyWithPage('/payroll/runs', []));
  const { user } = await renderRoute('Payroll', { screen: 'RunList' }, { user: { roles: ['hr'] } });

  await user.press(await screen.findByRole('button', { name: 'Run month end' }));
  await user.press(await screen.findByRole('button', { name: 'Calculate draft' }));

  expect(await screen.findByRole('button', { name: 'Omar Saleh, 4 h overtime, 30,625.00' })).toBeOnTheScreen();
});

it('does not show runs to an accountant', async () => {
  await renderRoute('Payroll', { screen: 'RunList' }, { user: { roles: ['accountant'] } });

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

it('names each reason in the review list', async () => {
  const payslip = createPayslip({ reviewReasons: ['absence', 'net_change'], absentDays: [4, 8], previousNet: 24500 });
  fakeServer.use(replyWithPage('/payroll/runs/:id/payslips', [payslip]));
  const { user } = await renderRun();

  await user.press(await screen.findByRole('tab', { name: 'To review' }));

  expect(await screen.findByText('2 days absent · Up 25% on February')).toBeOnTheScreen();
});

it('posts the revision that was on screen', async () => {
  fakeServer.use(replyWith('get', '/payroll/runs/:id', createPayrollRun({ revision: 7 })));
  const requests = recordRequests('post', '/payroll/runs/:id/post');

  await postRun();

  expect(await screen.findByText('March 2027 posted')).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([{ revision: 7 }]);
});

it('posts nothing when the confirmation is cancelled', async () => {
  const requests = recordRequests('post', '/payroll/runs/:id/post');
  const { user } = await renderRun();

  await user.press(await screen.findByRole('button', { name: 'Post draft entry' }));
  await user.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(requests).toEqual([]);
});

it('offers to recalculate when the inputs changed', async () => {
  fakeServer.use(replyWithError('post', '/payroll/runs/:id/post', 409, { code: 'inputs_changed' }));
  const requests = recordRequests('post', '/payroll/runs');
  const user = await postRun();

  await user.press(await screen.findByRole('button', { name: 'Recalculate' }));

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ month: '2027-03' }]));
});

it('says that posting needs a connection', async () => {
  fakeServer.use(replyWithNetworkError('post', '/payroll/runs/:id/post'));

  await postRun();

  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});

it('says that a draft lacks the cash overtime that is still undecided', async () => {
  const overtime = { unit: 'hours', amount: 4, compensation: 'cash', leaveDays: 0.5, isPaid: false } as const;
  fakeServer.use(replyWithPage('/requests', [createRequest({ kind: 'overtime', leave: null, overtime })]));

  await renderRun();

  expect(await screen.findByText('Overtime that is waiting for a decision is not in this draft.')).toBeOnTheScreen();
});

it('warns before posting a month that is not over', async () => {
  const tomorrow = getDateInTimezone(Date.now() + 24 * 60 * 60 * 1000, 'Asia/Dubai');
  fakeServer.use(replyWith('get', '/payroll/runs/:id', createPayrollRun({ month: tomorrow.slice(0, 7) })));
  const { user } = await renderRun();

  await user.press(await screen.findByRole('button', { name: 'Post draft entry' }));

  expect(await screen.findByText(/isn't over yet/)).toBeOnTheScreen();
});

it.each([
  { height: 640, expectedScrollingCount: 1 },
  { height: 844, expectedScrollingCount: 0 },
])("shows a run's totals once on a phone of $height dp", async ({ height, expectedScrollingCount }) => {
  Dimensions.set({ window: { width: 360, height, scale: 2, fontScale: 1 } });
  await renderRun();
  await screen.findByRole('button', { name: /^Omar Saleh/ });

  const list = within(screen.UNSAFE_getByType(RunPayslipList));

  expect(screen.getAllByText(/^Net pay · /)).toHaveLength(1);
  expect(list.queryAllByText(/^Net pay · /)).toHaveLength(expectedScrollingCount);
});
