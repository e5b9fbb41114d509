import type { Page } from '@playwright/test';

import { getDate, type Company, type Person } from './support/Company';
import { expect, test } from './support/fixtures';
import { pressLeaveDates } from './support/leave';
import { findText, pressButton, signInAs } from './support/preview';

async function createTeam(company: Company, annualDays: number) {
  const manager = await company.addPerson({ name: 'Layla Haddad', roles: ['manager'] });
  const worker = await company.addPerson({ name: 'Omar Saleh', managerId: manager.employeeId });
  const adjustment = { employeeId: worker.employeeId, type: 'annual', days: annualDays, reason: 'Opening balance' };
  await company.admin.post('/leave/adjustments', adjustment);
  return { manager, worker };
}

function requestUnpaidLeave(person: Person) {
  return person.post('/leave', { type: 'unpaid', from: getDate(3), to: getDate(3) });
}

async function openLeave(page: Page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, /^Leave,/);
}

async function approveAs(page: Page, manager: Person) {
  await signInAs(page, manager);
  await pressButton(page, /^1 request to approve/);
  await pressButton(page, "Approve Omar Saleh's request");
  await expect(findText(page, 'Nothing to approve')).toBeVisible();
}

test('acceptance 4: Leave over balance', async ({ page, company }) => {
  const { worker } = await createTeam(company, 2);
  await signInAs(page, worker);
  await openLeave(page);
  await pressButton(page, 'Request leave');

  await pressLeaveDates(page, getDate(1), getDate(3));

  await expect(findText(page, 'You have 2 days left, and this request needs 3.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('acceptance 5: Leave approval', async ({ page, company }) => {
  const { manager, worker } = await createTeam(company, 10);
  await signInAs(page, worker);
  await openLeave(page);
  await pressButton(page, 'Request leave');
  await pressLeaveDates(page, getDate(7));
  await pressButton(page, 'Send request');
  await expect(page.getByRole('button', { name: /^Annual leave.* 1\sday, Pending$/ })).toBeVisible();

  await approveAs(page, manager);

  await signInAs(page, worker);
  await expect(page.getByRole('button', { name: 'Leave, 9 days left' })).toBeVisible();
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByRole('button', { name: /^Annual leave.* 1\sday, Approved$/ })).toBeVisible();
});

test('acceptance 6: Self-approval', async ({ page, company }) => {
  const manager = await company.addPerson({ name: 'Layla Haddad', roles: ['manager', 'hr'] });
  await requestUnpaidLeave(manager);
  await signInAs(page, manager);
  await page.getByRole('tab', { name: 'Requests' }).click();

  await page.getByRole('tab', { name: 'Approvals' }).click();
  await expect(findText(page, 'Nothing to approve')).toBeVisible();

  await page.getByRole('tab', { name: 'My requests' }).click();
  await pressButton(page, /^Unpaid leave.*Pending$/);
  await expect(findText(page, 'Waiting for a decision')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Approve/ })).toHaveCount(0);
});

test('acceptance 7: Overtime to leave', async ({ page, company }) => {
  const { manager, worker } = await createTeam(company, 10);
  await signInAs(page, worker);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await pressButton(page, 'New request');
  await pressButton(page, /^Overtime/);
  await page.getByLabel('Extra time').fill('8');
  await page.getByRole('radio', { name: 'Time off' }).click();
  await expect(findText(page, '1 day off')).toBeVisible();
  await pressButton(page, 'Send request');
  await expect(page.getByRole('button', { name: /^Overtime.*Pending$/ })).toBeVisible();

  await approveAs(page, manager);

  await signInAs(page, worker);
  await openLeave(page);
  await expect(page.getByRole('button', { name: /^Time off in lieu.*, 1 day$/ })).toBeVisible();
});

test('the second of two approvers is told who decided', async ({ page, company }) => {
  const { manager, worker } = await createTeam(company, 10);
  const { id } = await requestUnpaidLeave(worker);
  await signInAs(page, manager);
  await pressButton(page, /^1 request to approve/);
  await pressButton(page, "Refuse Omar Saleh's request");
  await page.getByLabel('Reason').fill('Handover week');

  await company.admin.post(`/leave/${id}/approve`);
  await pressButton(page, 'Refuse request');

  await expect(findText(page, 'This request was already approved by Amal Karim.')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Manila']) {
  test.describe(`a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('sends the dates that were picked', async ({ page, company }) => {
      await signInAs(page, company.admin);
      await openLeave(page);
      await pressButton(page, 'Request leave');
      await page.getByRole('radio', { name: 'Unpaid' }).click();
      await pressLeaveDates(page, getDate(7), getDate(9));

      await pressButton(page, 'Send request');

      await expect(findText(page, 'Leave request sent')).toBeVisible();
      const expectedRequest = { from: getDate(7), to: getDate(9), days: 3 };
      expect(await company.admin.get('/leave')).toMatchObject({ results: [expectedRequest] });
    });
  });
}
