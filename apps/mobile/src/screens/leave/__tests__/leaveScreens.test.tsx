import {
  ANNUAL_LEAVE_TYPE,
  createColleague,
  createLeaveBalance,
  fakeServer,
  NATIONAL_DAY,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import { fireEvent, screen, type userEvent } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const HR = { user: { roles: ['employee' as const, 'hr' as const] } };

async function pickDate(user: ReturnType<typeof userEvent.setup>, label: RegExp, date: string) {
  await user.press(await screen.findByRole('button', { name: label }));
  fireEvent.changeText(screen.getByLabelText('Picker date'), date);
  await user.press(screen.getByRole('button', { name: 'Confirm' }));
}

async function renderThreeDayRequest() {
  const { user } = await renderRoute('Leave', { screen: 'LeaveForm' });
  await pickDate(user, /^From/, '2027-03-15');
  await pickDate(user, /^To,/, '2027-03-17');
  return user;
}

describe('the leave form', () => {
  it('shows the working days, the balance after and the approver', async () => {
    await renderThreeDayRequest();

    expect(screen.getByText('3 working days')).toBeOnTheScreen();
    expect(screen.getByText('9 days left after this')).toBeOnTheScreen();
    expect(await screen.findByText('Layla Haddad')).toBeOnTheScreen();
  });

  it('disables submit when days exceed the balance', async () => {
    fakeServer.use(replyWithPage('/leave/balances', [createLeaveBalance({ days: 2 })]));

    await renderThreeDayRequest();

    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it('keeps the typed reason when the server refuses', async () => {
    const message = 'You already have a request for leave on these dates.';
    fakeServer.use(replyWithError('post', '/leave', 422, { message }));
    const user = await renderThreeDayRequest();
    await user.paste(screen.getByLabelText('Reason'), 'Family visit');

    await user.press(screen.getByRole('button', { name: 'Send request' }));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Family visit');
  });
});

it('lists the movements behind a balance', async () => {
  const movement = { id: 'movement-1', kind: 'leave', days: -3, reason: 'Leave', createdAt: '2027-03-04T08:00:00Z' };
  fakeServer.use(replyWithPage('/leave/movements', [movement]));
  const { user } = await renderRoute('Leave', { screen: 'LeaveHome' });

  await user.press(await screen.findByRole('button', { name: /^Annual,/ }));

  expect(await screen.findByText('−3 days')).toBeOnTheScreen();
});

it('shows holidays to an employee without the editing controls', async () => {
  await renderRoute('Leave', { screen: 'Holidays' });

  expect(await screen.findByText(NATIONAL_DAY.name)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /holiday|Remove/ })).toBeNull();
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
