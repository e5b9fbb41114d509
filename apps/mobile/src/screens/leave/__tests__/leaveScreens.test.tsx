import {
  ANNUAL_LEAVE_TYPE,
  createColleague,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const HR = { user: { roles: ['employee' as const, 'hr' as const] } };

it('lists the movements behind a balance', async () => {
  const movement = { id: 'movement-1', kind: 'leave', days: -3, reason: 'Leave', createdAt: '2027-03-04T08:00:00Z' };
  fakeServer.use(replyWithPage('/leave/movements', [movement]));
  const { user } = await renderRoute('Leave', { screen: 'LeaveHome' });

  await user.press(await screen.findByRole('button', { name: /^Annual,/ }));

  expect(await screen.findByText('−3 days')).toBeOnTheScreen();
});

it('tells HR what changed yearly days do to the balances', async () => {
  const { user } = await renderRoute('Leave', { screen: 'LeaveTypeForm', params: { id: ANNUAL_LEAVE_TYPE.id } }, HR);

  await user.paste(await screen.findByLabelText('Days a year'), '22');

  expect(screen.getByText('−8 days')).toBeOnTheScreen();
});

it('sends removed days as a negative adjustment', async () => {
  fakeServer.use(replyWith('get', '/employees/:id', createColleague()), replyWith('post', '/leave/adjustments', {}));
  const adjustments = recordRequests('post', '/leave/adjustments');
  const { user } = await renderRoute('Leave', { screen: 'EmployeeBalances', params: { employeeId: 'employee-2' } }, HR);
  await user.press(await screen.findByRole('button', { name: 'Adjust balance' }));
  await user.press(screen.getByRole('radio', { name: 'Remove days' }));
  await user.paste(screen.getByLabelText('Days'), '1,5');
  await user.paste(screen.getByLabelText('Reason'), 'Granted twice');

  await user.press(screen.getByRole('button', { name: 'Save adjustment' }));

  await screen.findByText('Balance adjusted');
  expect(adjustments[0]?.body).toMatchObject({ employeeId: 'employee-2', type: 'annual', days: -1.5 });
});
