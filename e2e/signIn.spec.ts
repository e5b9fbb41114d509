import type { Page } from '@playwright/test';

import { getDate } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, openPreview, pressButton, setDevice, signInAs } from './support/preview';

async function submitOrganisationCode(page: Page, code: string) {
  await openPreview(page);
  await page.getByLabel('Organisation code').fill(code);
  await pressButton(page, 'Sign in');
}

test('an unknown organisation code shows "Organisation not found"', async ({ page }) => {
  await submitOrganisationCode(page, 'no-such-company');

  await expect(findText(page, 'Organisation not found')).toBeVisible();
});

test('a new employee replaces the first password and reaches Home', async ({ page, company }) => {
  const employee = await company.admin.post('/employees', {
    name: 'Omar Saleh',
    department: 'Civil',
    joinDate: getDate(),
  });
  await company.admin.post('/users', { employeeId: employee.id, username: 'omar', password: 'issued-by-hr-7' });

  await submitOrganisationCode(page, company.code.toUpperCase());
  await page.getByLabel('Username').fill('Omar');
  await page.getByLabel('Password', { exact: true }).fill('issued-by-hr-7');
  await pressButton(page, 'Sign in');
  await page.getByLabel('New password', { exact: true }).fill('my-own-password-8');
  await page.getByLabel('Repeat new password', { exact: true }).fill('my-own-password-8');
  await pressButton(page, 'Save and continue');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the app opens offline from cached data', async ({ page, company }) => {
  await signInAs(page, company.admin);
  await expect(findText(page, 'Your modules')).toBeVisible();

  await setDevice(page, { isOnline: false });
  await page.reload();

  await expect(findText(page, /You.re offline/)).toBeVisible();
  await expect(findText(page, 'Amal')).toBeVisible();
});

test('a password reset by HR returns the app to Sign-in', async ({ page, company }) => {
  const worker = await company.addPerson({ name: 'Omar Saleh' });
  const { id } = await worker.get<{ id: string }>('/me');
  await signInAs(page, worker);

  await company.admin.patch(`/users/${id}`, { password: 'issued-by-hr-7' });
  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
