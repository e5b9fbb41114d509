import {
  createHome,
  createHomeFigures,
  createOrganisation,
  fakeServer,
  replyWith,
  replyWithError,
} from '@crewfold/fake-server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, renderApp } from '../../../__tests__/renderApp';

function replyWithApprovals(count: number) {
  fakeServer.use(replyWith('get', '/home', createHome({ approvals: { count, oldestAt: '2027-03-04T08:00:00Z' } })));
}

it('greets the user by first name', async () => {
  await renderApp();
  expect(await screen.findByRole('heading', { name: /, Omar$/ })).toBeOnTheScreen();
});

it('shows how many requests wait for a decision', async () => {
  replyWithApprovals(3);
  await renderApp({ user: { roles: ['employee', 'manager'] } });
  expect(await screen.findByText('3 requests to approve')).toBeOnTheScreen();
});

it('offers a retry when Home fails to load', async () => {
  fakeServer.use(replyWithError('get', '/home', 429));
  const { user } = await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  replyWithApprovals(1);
  await user.press(retryButton);
  expect(await screen.findByText('1 request to approve')).toBeOnTheScreen();
});

it('opens offline from the stored cache', async () => {
  replyWithApprovals(3);
  const phone = await renderApp();
  await waitFor(async () => expect(await AsyncStorage.getItem('crewfold.queryCache')).toContain('approvals'));
  screen.unmount();
  phone.device.setState({ isOnline: false });

  await launchApp(phone);

  expect(await screen.findByText('3 requests to approve')).toBeOnTheScreen();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

it('opens Settings from its row', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: /^Settings/ }));
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('hides the tile of a disabled module', async () => {
  await renderApp({ user: { organisation: createOrganisation({ enabledModules: [] }) } });
  await screen.findByText('Your modules');
  expect(screen.queryByRole('button', { name: /^Attendance/ })).toBeNull();
});

it('keeps the set-up checklist until someone besides the admin has a login', async () => {
  const doneSteps = { hasSite: true, hasHolidays: true, hasColleagues: true, hasYearlyLeave: true };
  fakeServer.use(
    replyWith('get', '/home', createHome({ figures: createHomeFigures({ ...doneSteps, loginCount: 1 }) })),
  );

  await renderApp({ user: { roles: ['hr', 'admin'] } });

  expect(await screen.findByRole('button', { name: /^Hand out logins/ })).toBeOnTheScreen();
});
