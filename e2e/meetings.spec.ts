import { getDate } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, pickDateTime, pressButton, signInAs } from './support/preview';

// The organisation is in Dubai.
test.use({ timezoneId: 'America/Los_Angeles' });

test('a meeting that overlaps another is saved, and its invitee opens it from the inbox', async ({ page, company }) => {
  const date = getDate(2);
  const invitee = await company.addPerson({ name: 'Omar Saleh' });
  await company.admin.post('/meetings', { title: 'Tender', start: `${date}T14:00+04:00`, end: `${date}T15:00+04:00` });
  await signInAs(page, company.admin);
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await pressButton(page, 'Schedule a meeting');
  await page.getByRole('textbox', { name: 'Title' }).fill('Handover review');
  await pickDateTime(page, /^Date/, date);
  await pickDateTime(page, /^Start/, '14:30');
  await pickDateTime(page, /^End/, '15:30');
  await expect(findText(page, 'This overlaps Tender, 14:00 to 15:00')).toBeVisible();
  await pressButton(page, /^Invitees/);
  await page.getByRole('checkbox', { name: /Omar Saleh/ }).click();
  await pressButton(page, /^Done/);
  await pressButton(page, 'Schedule meeting');
  await expect(page.getByRole('button', { name: 'Handover review, 14:30 to 15:30' })).toBeVisible();

  await signInAs(page, invitee);
  await pressButton(page, 'Inbox, 1 unread');
  await pressButton(page, /Amal Karim invited you to Handover review/);
  await expect(findText(page, /^14:30 to 15:30$/)).toBeVisible();
});
