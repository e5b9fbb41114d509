import { getDate } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, pickDateTime, pressButton, signInAs } from './support/preview';

test('a manager records a shift for a worker without a phone', async ({ page, company }) => {
  const manager = await company.addPerson({ name: 'Layla Haddad', roles: ['manager'] });
  await company.addPerson({ name: 'Omar Saleh', managerId: manager.employeeId });
  await signInAs(page, manager);

  await pressButton(page, /^Team/);
  await pressButton(page, 'Previous day');
  await pressButton(page, /^Omar Saleh.*Not in/);
  await pressButton(page, /Not in$/);
  await pickDateTime(page, /^Date/, getDate(-1));
  await pickDateTime(page, /^Check-in/, '07:00');
  await pickDateTime(page, /^Check-out/, '15:30');
  await page.getByLabel('Reason').fill('No phone on site');
  await pressButton(page, 'Save attendance');

  await expect(findText(page, '07:00 to 15:30')).toBeVisible();
});
