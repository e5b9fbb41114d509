import { createReportRow, recordRequests } from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';
import { listBarGroups, listCostSlices } from '../reports/chartData';
import { getPresetPeriod } from '../reports/periods';

function renderReports() {
  return renderRoute('Finance', { screen: 'Reports' }, { user: { roles: ['accountant'] } });
}

it('calls a negative profit a loss', async () => {
  await renderReports();

  expect(await screen.findByText('Net loss')).toBeOnTheScreen();
});

it("opens an account's posted entries for the report's period", async () => {
  const reportRequests = recordRequests('get', '/reports/profit-and-loss');
  const ledgerRequests = recordRequests('get', '/ledger');
  const { user } = await renderReports();

  await user.press(await screen.findByRole('button', { name: 'Rent, 200.00' }));

  const expectedQuery = { ...reportRequests[0]?.query, accountId: 'account-2', status: 'posted' };
  await waitFor(() => expect(ledgerRequests[0]?.query).toEqual(expectedQuery));
});

it('takes last month from the end of a longer month', () => {
  expect(getPresetPeriod('lastMonth', '2027-03-31')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

it('charts a period of over two years by year', () => {
  const months = Array.from({ length: 25 }, (_, index) => ({
    month: `${2025 + Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`,
    income: 10,
    costs: 1,
  }));

  expect(listBarGroups(months).map(({ title, income }) => [title, income])).toEqual([
    ['2025', 120],
    ['2026', 120],
    ['2027', 10],
  ]);
});

it('joins the smallest cost accounts into one slice', () => {
  const rows = [5, 40, 20, 15, 10, 10].map((amount) => createReportRow({ amount }));

  expect(listCostSlices(rows).at(-1)).toEqual({ name: 'Other', share: expect.closeTo(0.15) });
});
