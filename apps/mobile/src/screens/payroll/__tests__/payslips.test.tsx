import { createPayslipDetail, fakeServer, recordRequests, replyWith, replyWithPage } from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const ADVANCE = {
  section: 'deductions',
  description: 'Salary advance',
  explanation: '',
  amount: -500,
  itemId: 'item-1',
} as const;

function renderPayslip(overrides: Parameters<typeof createPayslipDetail>[0] = {}) {
  fakeServer.use(replyWith('get', '/payslips/:id', createPayslipDetail(overrides)));
  return renderRoute('Payroll', { screen: 'PayslipDetail', params: { id: 'payslip-1' } });
}

it('shows the gratuity to date above the payslips', async () => {
  await renderRoute('Payroll', { screen: 'PayslipList' });

  expect(await screen.findByText('AED 43,750.00')).toBeOnTheScreen();
});

it('shows no net pay before the first payslip', async () => {
  fakeServer.use(replyWithPage('/payslips', []));

  await renderRoute('Payroll', { screen: 'PayslipList' });

  await screen.findByText('No payslips yet');
  expect(screen.queryByText('Net pay')).toBeNull();
});

it('shows how an amount was reached', async () => {
  await renderPayslip();

  expect(await screen.findByText('4 h × 125.00 × 1.25')).toBeOnTheScreen();
});

it('sends a reduction as a negative adjustment', async () => {
  const requests = recordRequests('post', '/payroll/items');
  const { user } = await renderPayslip();

  await user.press(await screen.findByRole('button', { name: 'Add deduction or adjustment' }));
  await user.press(await screen.findByRole('radio', { name: 'Reduce pay' }));
  await user.paste(screen.getByLabelText('Description'), 'Absent 4 March');
  await user.paste(screen.getByLabelText('Amount'), '120.50');
  await user.press(screen.getByRole('button', { name: 'Add to payslip' }));

  await screen.findByText('Added to the payslip');
  expect(requests[0]?.body).toMatchObject({ runId: 'run-1', kind: 'adjustment', amount: -120.5 });
});

it('removes a line that HR entered from a draft', async () => {
  const requests = recordRequests('delete', '/payroll/items/item-1');
  const { user } = await renderPayslip({ lines: [ADVANCE] });

  await user.press(await screen.findByRole('button', { name: 'Remove Salary advance' }));
  await user.press(await screen.findByRole('button', { name: 'Remove' }));

  await screen.findByText('Removed from the payslip');
  expect(requests).toHaveLength(1);
});

it('offers no changes on a posted payslip', async () => {
  await renderPayslip({ status: 'posted', lines: [ADVANCE] });

  await screen.findByText('Salary advance');

  expect(screen.queryByRole('button', { name: /^(Remove|Add deduction)/ })).toBeNull();
});

it('shares a posted payslip as a PDF', async () => {
  const { user, services } = await renderPayslip({ status: 'posted' });
  const shareFile = jest.spyOn(services.documents, 'shareFile');

  await user.press(await screen.findByRole('button', { name: 'Share PDF' }));

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'payslip.pdf' })));
});

it("opens the employee's pay from a missing bank account", async () => {
  fakeServer.use(replyWith('get', '/payslips/:id', createPayslipDetail({ reviewReasons: ['no_bank_account'] })));
  const route = { screen: 'PayslipDetail', params: { id: 'payslip-1' } } as const;
  const { user } = await renderRoute('Payroll', route, { user: { roles: ['hr'] } });

  await user.press(await screen.findByRole('button', { name: /^No bank account/ }));

  expect(await screen.findByText('Bank and gratuity')).toBeOnTheScreen();
});
