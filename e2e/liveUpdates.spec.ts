import type { Page } from '@playwright/test';

import { getDate, type Person } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, signInAs } from './support/preview';

/** Resolves once the app's socket is subscribed. */
async function signInWithSocket(page: Page, person: Person): Promise<void> {
  const socketReady = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await signInAs(page, person);
  await socketReady;
}

test('a new request raises the approval count without a refresh', async ({ page, company }) => {
  const employee = await company.addPerson({ name: 'Omar Saleh' });
  await signInWithSocket(page, company.admin);

  await employee.post('/leave', { type: 'unpaid', from: getDate(7), to: getDate(7), reason: 'Visa renewal' });

  await expect(findText(page, '1 request to approve')).toBeVisible();
});

test('an exited employee is returned to sign-in', async ({ page, company }) => {
  const employee = await company.addPerson({ name: 'Omar Saleh' });
  await signInWithSocket(page, employee);

  await company.admin.patch(`/employees/${employee.employeeId}`, { status: 'exited', exitDate: getDate(-1) });

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
