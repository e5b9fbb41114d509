import type { LedgerEntry, PayrollRun } from '@crewfold/api-client';
import type { Page } from '@playwright/test';

import { getDate, type Company, type Person } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, pickDateTime, pressButton, pressButtons, signInAs } from './support/preview';

async function runMonthEnd(page: Page, company: Company) {
  await signInAs(page, company.admin);
  await pressButton(page, /^Payroll/);
  await pressButton(page, 'Run month end');
  await pressButton(page, 'Calculate draft');
  await expect(page.getByRole('button', { name: 'Post draft entry' })).toBeVisible();
}

async function approveCashOvertime(company: Company, person: Person) {
  const body = { date: getDate(), unit: 'hours', amount: 4, compensation: 'cash', reason: 'Slab pour' };
  const { id } = await person.post('/overtime', body);
  await company.admin.post(`/overtime/${id}/approve`);
}

async function postDraft(page: Page) {
  await pressButton(page, 'Post draft entry');
  await pressButton(page, /^Post$/);
}

test('acceptance 8: Overtime to cash', async ({ page, company }) => {
  await approveCashOvertime(company, await company.addPerson({ name: 'Omar Saleh', monthlyBasic: 30000 }));

  await runMonthEnd(page, company);
  await pressButton(page, 'Omar Saleh, 4 h overtime, 30,625.00');

  await expect(findText(page, '4 h × 125.00 × 1.25')).toBeVisible();
  await expect(findText(page, /^625\.00$/)).toBeVisible();
});

test('overtime that HR approves while recording an exit is paid', async ({ page, company }) => {
  const leaver = await company.addPerson({ name: 'Omar Saleh', monthlyBasic: 30000 });
  await leaver.post('/overtime', { date: getDate(-1), unit: 'hours', amount: 4, compensation: 'cash' });
  await signInAs(page, company.admin);
  await pressButtons(page, /^People,/, /^Omar Saleh/, 'More actions', /^Record exit/);

  await pressButton(page, "Approve Omar Saleh's request");
  await expect(findText(page, 'Still to decide')).toBeHidden();
  await page.getByRole('radio', { name: 'Resignation' }).click();
  await pickDateTime(page, /^Last working day/, getDate(-1));
  await pressButton(page, 'Confirm exit');

  await expect(findText(page, /^Left$/)).toBeVisible();
  const run = await company.admin.post<PayrollRun>('/payroll/runs', { month: getDate(-1).slice(0, 7) });
  expect(run.overtimePay).toBe(625);
});

test('acceptance 9: Gratuity draft', async ({ page, company }) => {
  const accountant = await company.addPerson({ name: 'Meera Pillai', monthlyBasic: 30000, roles: ['accountant'] });

  await runMonthEnd(page, company);
  await page.getByRole('tab', { name: 'Gratuity' }).click();

  await expect(page.getByRole('button', { name: /^Meera Pillai, 2 years .*, 1,750\.00$/ })).toBeVisible();
  const { results } = await accountant.get<{ results: LedgerEntry[] }>('/ledger');
  expect(results).toMatchObject([{ kind: 'journal', status: 'draft', amount: 1750 }]);
});

test('HR adds a deduction, recalculates a stale draft and posts it, and the employee shares the payslip', async ({
  page,
  company,
}) => {
  const omar = await company.addPerson({ name: 'Omar Saleh', monthlyBasic: 30000 });
  await runMonthEnd(page, company);
  await pressButton(page, /^Omar Saleh/);
  await pressButton(page, 'Add deduction or adjustment');
  await page.getByLabel('Description').fill('Salary advance');
  await page.getByLabel('Amount').fill('500');
  await pressButton(page, 'Add to payslip');
  await expect(findText(page, /AED\s29,500\.00/)).toBeVisible();
  await pressButton(page, 'Back');

  await approveCashOvertime(company, omar);
  await postDraft(page);
  await pressButton(page, 'Recalculate');
  await expect(findText(page, /AED\s30,125\.00/)).toBeVisible();
  await postDraft(page);
  const transferList = page.waitForEvent('download');
  await pressButton(page, 'Export bank transfers');
  const { results: runs } = await company.admin.get<{ results: PayrollRun[] }>('/payroll/runs');
  expect((await transferList).suggestedFilename()).toBe(`bank-transfers-${runs[0]?.month}.xlsx`);

  await signInAs(page, omar);
  await pressButton(page, /^Payslips/);
  await pressButton(page, /30,125\.00$/);
  const payslip = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  expect((await payslip).suggestedFilename()).toContain('omar-saleh.pdf');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('30125');
});
