import {
  createLeaveBalance,
  createRequest,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';
import { startClockAt } from '../../../__tests__/startClockAt';

startClockAt('2027-03-08T09:00:00+04:00');

/** Opens the form, and presses each day of March in `days`. */
async function renderForm(...days: number[]) {
  const { user } = await renderRoute('Leave', { screen: 'LeaveForm' });
  for (const day of days) {
    await user.press(await screen.findByRole('checkbox', { name: new RegExp(`day ${day} March`) }));
  }
  return user;
}

it('shows the available days before a date is chosen', async () => {
  await renderForm();

  expect(await screen.findByText('12 days available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

it('shows the working days, the balance after and the approver', async () => {
  await renderForm(15, 17);

  expect(screen.getByText('3 working days')).toBeOnTheScreen();
  expect(screen.getByText('9 days left after this')).toBeOnTheScreen();
  expect(await screen.findByText('Layla Haddad')).toBeOnTheScreen();
});

it.each([
  ['one date selects that day', [15], '15 March'],
  ['a later date ends the range', [15, 17], '15 to 17 March'],
  ['an earlier date starts again', [15, 10], '10 March'],
  ['a date after a complete range starts again', [15, 17, 22], '22 March'],
  ['the same date clears the selection', [15, 15], 'Choose your dates'],
])('pressing %s', async (_name, days, expectedText) => {
  await renderForm(...days);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('sends a range that ends in the next month', async () => {
  fakeServer.use(replyWith('post', '/leave', {}));
  const requests = recordRequests('post', '/leave');
  const user = await renderForm(30);
  await user.press(screen.getByRole('button', { name: 'Next month' }));
  await user.press(screen.getByRole('checkbox', { name: 'Friday 2 April' }));

  await user.press(screen.getByRole('button', { name: 'Send request' }));

  await screen.findByText('Leave request sent');
  expect(requests[0]?.body).toMatchObject({ from: '2027-03-30', to: '2027-04-02' });
});

it('turns the half day off when the date becomes a range', async () => {
  const user = await renderForm(15);
  await user.press(screen.getByRole('switch', { name: 'Half day' }));

  await user.press(screen.getByRole('checkbox', { name: 'Tuesday 16 March' }));

  expect(screen.getByText('2 working days')).toBeOnTheScreen();
});

it('marks days off, holidays and requested leave', async () => {
  const holidays = [{ id: 'holiday-1', date: '2027-03-10', name: 'Eid al-Fitr' }];
  fakeServer.use(
    replyWith('get', '/leave/calendar', { workingDays: [1, 2, 3, 4, 5], holidays }),
    replyWithPage('/requests', [createRequest()]),
  );

  await renderForm();

  expect(await screen.findByRole('checkbox', { name: 'Tuesday 16 March, Requested' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Wednesday 10 March, Eid al-Fitr' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Saturday 13 March, Day off' })).toBeOnTheScreen();
});

it('disables submit when days exceed the balance', async () => {
  fakeServer.use(replyWithPage('/leave/balances', [createLeaveBalance({ days: 2 })]));

  await renderForm(15, 17);

  expect(screen.getByRole('alert')).toHaveTextContent(/You have 2 days left, and this request needs 3/);
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

it('keeps the typed reason when the server refuses', async () => {
  const message = 'You already have a request for leave on these dates.';
  fakeServer.use(replyWithError('post', '/leave', 422, { message }));
  const user = await renderForm(15, 17);
  await user.paste(screen.getByLabelText('Reason'), 'Family visit');

  await user.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Family visit');
});
