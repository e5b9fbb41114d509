import {
  createAuditEntry,
  createHome,
  createHomeFigures,
  createColleague,
  createLogin,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderApp, renderRoute } from '../../../__tests__/renderApp';
import type { Role } from '../../../constants/access';
import { suggestUsername } from '../logins';

const AS_ADMIN = { user: { roles: ['employee', 'admin'] as Role[] } };
const AS_HR = { user: { roles: ['employee', 'hr'] as Role[] } };

async function openAuditEntry(overrides: Parameters<typeof createAuditEntry>[0]) {
  fakeServer.use(replyWithPage('/audit-log', [createAuditEntry(overrides)]));
  const { user } = await renderRoute('Admin', { screen: 'AuditLog' }, AS_ADMIN);
  await user.press(await screen.findByRole('button', { name: /^Changed profile/ }));
}

function replyWithFigures(figures: Parameters<typeof createHomeFigures>[0]) {
  fakeServer.use(replyWith('get', '/home', createHome({ figures: createHomeFigures({ loginCount: 3, ...figures }) })));
}

it('refuses the audit log to HR', async () => {
  await renderRoute('Admin', { screen: 'AuditLog' }, AS_HR);
  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

it("shows audited values in the user's words", async () => {
  await openAuditEntry({
    before: { roles: ['employee'], exitDate: null, jobTitle: '2020-13-45' },
    after: { roles: ['employee', 'hr'], exitDate: '2020-03-09', jobTitle: 'Mason' },
  });
  expect(await screen.findByText('Employee → Employee, HR')).toBeOnTheScreen();
  expect(screen.getByText('None → 9 March 2020')).toBeOnTheScreen();
  expect(screen.getByText('2020-13-45 → Mason')).toBeOnTheScreen();
});

it('says why pay values are missing from an entry', async () => {
  await openAuditEntry({ category: 'pay' });
  expect(await screen.findByText('Only HR can see pay values.')).toBeOnTheScreen();
});

it('locks the currency once money is recorded', async () => {
  fakeServer.use(replyWith('get', '/organisation/options', { isCurrencyFixed: true, currencies: [], timezones: [] }));
  await renderRoute('Admin', { screen: 'Organisation' }, AS_ADMIN);
  expect(await screen.findByRole('button', { name: /^Currency/ })).toBeDisabled();
});

it('offers HR no reset of a login with extra roles', async () => {
  fakeServer.use(replyWith('get', '/users/:id', createLogin({ roles: ['employee', 'manager'] })));
  await renderRoute('Admin', { screen: 'Login', params: { userId: 'user-4' } }, AS_HR);
  await screen.findByText(/^Only an admin/);
  expect(screen.queryByRole('button', { name: 'Reset password' })).toBeNull();
});

it('shows the temporary password that a reset sent', async () => {
  fakeServer.use(replyWith('patch', '/users/:id', createLogin()));
  const requests = recordRequests('patch', '/users/:id');
  const { user } = await renderRoute('Admin', { screen: 'Login', params: { userId: 'user-4' } }, AS_HR);
  await user.press(await screen.findByRole('button', { name: 'Reset password' }));
  await user.press(await screen.findByRole('button', { name: 'Confirm reset' }));
  const shownPassword = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
  expect(requests[0]?.body).toEqual({ password: shownPassword });
});

it('counts only the set-up steps that apply', async () => {
  replyWithFigures({ hasSite: null, hasHolidays: true, hasColleagues: false, hasYearlyLeave: false });
  await renderApp(AS_HR);
  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

it('hides the set-up checklist once it is complete', async () => {
  replyWithFigures({ hasSite: true, hasHolidays: true, hasColleagues: true, hasYearlyLeave: true });
  await renderApp(AS_ADMIN);
  await screen.findByText('3 logins');
  expect(screen.queryByText('Set up your organisation')).toBeNull();
});

it.each([
  ["Zoë Al O'Neil", 'zoe.oneil'],
  ['Bilal', 'bilal'],
  ['ليلى حداد', ''],
])('suggests a username for %s', (name, expectedUsername) => {
  expect(suggestUsername(name)).toBe(expectedUsername);
});

it('offers only employees without a login for a new login', async () => {
  fakeServer.use(replyWithPage('/users/eligible-employees', [createColleague({ name: 'Bilal Khan' })]));
  const { user } = await renderRoute('Admin', { screen: 'NewLogin' }, { user: { roles: ['admin'] } });

  await user.press(await screen.findByRole('button', { name: /^Employee/ }));

  expect(await screen.findByText('Bilal Khan')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Nair')).toBeNull();
});
