import type { EmployeeImportReport, LoginProgress, OneTimeLogin } from '@crewfold/api-client';
import {
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithNetworkError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const FILE = { uri: 'data:text/csv;base64,YQ==', name: 'people.csv', mimeType: 'text/csv' };
const OMAR: OneTimeLogin = { id: '1', name: 'Omar Saleh', department: 'MEP', username: 'a1', password: 'abcd-efgh' };

function replyWithReport(overrides: Partial<EmployeeImportReport> = {}) {
  return replyWith<EmployeeImportReport>('post', '/imports/employees', {
    rowCount: 2,
    createdCount: 2,
    updatedCount: 0,
    unchangedCount: 0,
    errorCount: 0,
    cellErrors: [],
    ignoredColumns: [],
    sampleRows: [],
    ...overrides,
  });
}

async function chooseFile() {
  const { user, services } = await renderRoute('PeopleImport', { screen: 'ImportPeople' }, { user: { roles: ['hr'] } });
  jest.spyOn(services.documents, 'pickSpreadsheet').mockResolvedValue(FILE);
  await user.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return user;
}

function renderLogins(counts: Partial<LoginProgress>) {
  const progress = { withoutLoginCount: 0, queuedCount: 0, readyCount: 0, ...counts };
  fakeServer.use(replyWith('get', '/one-time-logins/progress', progress), replyWithPage('/one-time-logins', [OMAR]));
  return renderRoute('PeopleImport', { screen: 'OneTimeLogins' }, { user: { roles: ['hr'] } });
}

it('imports a file after its preview', async () => {
  fakeServer.use(replyWithReport());
  const requests = recordRequests('post', '/imports/employees');
  const user = await chooseFile();

  await user.press(await screen.findByRole('button', { name: 'Import 2 rows' }));

  expect(await screen.findByText('2 added')).toBeOnTheScreen();
  expect(requests).toHaveLength(2);
});

it('lists errors by row and column, and offers no import', async () => {
  const cellErrors = [{ row: 3, column: 'Join date', message: '03/04/2027 could be 3 April or 4 March.' }];
  fakeServer.use(replyWithReport({ createdCount: 0, errorCount: 1, cellErrors }));
  await chooseFile();
  expect(await screen.findByText('Row 3 · Join date')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

it('says when a file changes nothing', async () => {
  fakeServer.use(replyWithReport({ createdCount: 0, unchangedCount: 2 }));
  await chooseFile();
  expect(await screen.findByText('Everything in this file is already up to date.')).toBeOnTheScreen();
});

it('shows why a file cannot be read', async () => {
  fakeServer.use(replyWithError('post', '/imports/employees', 422, { message: 'This workbook has a password.' }));
  await chooseFile();
  expect(await screen.findByText('This workbook has a password.')).toBeOnTheScreen();
});

it('retries a preview that failed on the network', async () => {
  fakeServer.use(replyWithNetworkError('post', '/imports/employees'));
  const user = await chooseFile();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeServer.use(replyWithReport());

  await user.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Import 2 rows' })).toBeOnTheScreen();
});

it('shows the progress of logins that are being created', async () => {
  await renderLogins({ queuedCount: 30, readyCount: 10 });
  expect(await screen.findByText('10 of 40')).toBeOnTheScreen();
});

it('shows a password only after its person is chosen', async () => {
  const { user } = await renderLogins({ readyCount: 1 });
  const row = await screen.findByRole('button', { name: /^Omar Saleh/ });
  expect(screen.queryByText(/abcd-efgh/)).toBeNull();

  await user.press(row);

  expect(await screen.findByText(/abcd-efgh/)).toBeOnTheScreen();
});
