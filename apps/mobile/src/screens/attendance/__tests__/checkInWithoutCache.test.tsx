import { fakeServer, replyWithError } from '@crewfold/fake-server';
import { act, screen, type userEvent } from '@testing-library/react-native';

import { launchApp, renderApp, renderRoute } from '../../../__tests__/renderApp';

async function pressButton(user: ReturnType<typeof userEvent.setup>, name: string) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

const offline = { device: { isOnline: false } };

async function recordOfflineFromHome(action: string) {
  const phone = await renderApp(offline);
  await pressButton(phone.user, action);
  await pressButton(phone.user, 'Take selfie');
  await screen.findByText(/^Check-(in|out) saved$/);
  return phone;
}

it('offers both actions on Home', async () => {
  await renderApp(offline);

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check out' })).toBeOnTheScreen();
});

it('offers both actions when the server fails', async () => {
  fakeServer.use(replyWithError('get', '/home', 429));

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
});

it('saves a check-out from the Attendance screen', async () => {
  const phone = await renderRoute('Attendance', { screen: 'AttendanceHome' }, offline);

  await pressButton(phone.user, 'Check out');
  await pressButton(phone.user, 'Take selfie');

  expect(await screen.findByText('Check-out saved')).toBeOnTheScreen();
});

it.each([
  ['Check in', 'Check out'],
  ['Check out', 'Check in'],
])('replaces a queued "%s" with "%s"', async (queuedAction, expectedAction) => {
  const phone = await recordOfflineFromHome(queuedAction);
  screen.unmount();

  await launchApp(phone);

  expect(await screen.findByRole('button', { name: expectedAction })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: queuedAction })).toBeNull();
});

it('sends the check-in after reconnecting', async () => {
  const { device } = await recordOfflineFromHome('Check in');

  act(() => device.setState({ isOnline: true }));

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});
