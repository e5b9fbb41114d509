import type { Page } from '@playwright/test';

import { getDate, type Person } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, pressButton, signInAs } from './support/preview';

/** Resolves once the app's socket is subscribed. */
async function signInWithSocket(page: Page, person: Person): Promise<void> {
  const socketReady = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await signInAs(page, person);
  await socketReady;
}

function requestLeave(employee: Person) {
  return employee.post('/leave', { type: 'unpaid', from: getDate(7), to: getDate(7), reason: 'Visa renewal' });
}

test("a decision in one browser arrives in the employee's without a refresh", async ({ page, browser, company }) => {
  const manager = await company.addPerson({ name: 'Layla Haddad', roles: ['manager'] });
  const employee = await company.addPerson({ name: 'Omar Saleh', managerId: manager.employeeId });
  await requestLeave(employee);
  await signInWithSocket(page, employee);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByRole('button', { name: /, Pending$/ })).toBeVisible();
  const managerPage = await browser.newPage();
  await signInAs(managerPage, manager);

  await pressButton(managerPage, 'Inbox, 1 unread');
  await pressButton(managerPage, /Omar Saleh sent a new leave request/);
  await pressButton(managerPage, /^Approve/);

  await expect(page.getByRole('button', { name: /, Approved$/ })).toBeVisible();
  await managerPage.close();
});

test('a new request raises the approval count without a refresh', async ({ page, company }) => {
  const employee = await company.addPerson({ name: 'Omar Saleh' });
  await signInWithSocket(page, company.admin);

  await requestLeave(employee);

  await expect(findText(page, '1 request to approve')).toBeVisible();
});

test('an exited employee is returned to sign-in', async ({ page, company }) => {
  const employee = await company.addPerson({ name: 'Omar Saleh' });
  await signInWithSocket(page, employee);

  await company.admin.patch(`/employees/${employee.employeeId}`, { status: 'exited', exitDate: getDate(-1) });

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
