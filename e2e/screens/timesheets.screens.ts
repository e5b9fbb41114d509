import type { Page } from '@playwright/test';

import { getDate } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { pressButton } from '../support/preview';

const openTimesheet = (page: Page) => pressButton(page, /^Timesheet/);

async function openSegment(page: Page, name: string) {
  await openTimesheet(page);
  await page.getByRole('tab', { name }).click();
}

defineScreen('timesheet', { username: 'omar', apiPath: '/timesheets', open: openTimesheet });

defineScreen('log-hours', {
  username: 'omar',
  async open(page) {
    await openTimesheet(page);
    await pressButton(page, 'Boundary wall');
    await page.getByRole('radio', { name: '2 h', exact: true }).click();
  },
});

defineScreen('team-timesheets', { username: 'layla', open: (page) => openSegment(page, 'Team') });

defineScreen('member-timesheet', {
  username: 'layla',
  async open(page) {
    await openSegment(page, 'Team');
    await pressButton(page, /^Anil Perera/);
  },
});

defineScreen('group-timesheet', {
  username: 'layla',
  async open(page) {
    await openSegment(page, 'Team');
    await pressButton(page, 'Log team hours');
    await page.getByRole('radio', { name: /^Facade/ }).click();
    await page.getByRole('radio', { name: '8 h', exact: true }).click();
  },
});

defineScreen('group-timesheet-errors', {
  username: 'layla',
  async open(page) {
    await openSegment(page, 'Team');
    await pressButton(page, 'Log team hours');
    await page
      .getByLabel(/^Hours for/)
      .nth(3)
      .fill('25');
    await pressButton(page, 'Save team hours');
  },
});

defineScreen('timecard', { username: 'omar', open: (page) => openSegment(page, 'Timecard') });

defineScreen('timecard-empty', { username: 'layla', open: (page) => openSegment(page, 'Timecard') });

defineScreen('timecard-preview', {
  username: 'layla',
  async open(page) {
    await openSegment(page, 'Timecard');
    await pressButton(page, 'Link a spreadsheet');
    const chooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose a file');
    const content = `Date,Hours,Project\n${getDate(-30)},7:30,Marina Tower facade\n${getDate(-29)},8,Site office\n`;
    await (await chooser).setFiles({ name: 'Timecard.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  },
});

defineScreen('timesheet-empty', { username: 'admin', open: openTimesheet });

defineScreen('edit-hours', {
  username: 'omar',
  async open(page) {
    await openTimesheet(page);
    await pressButton(page, 'Previous week');
    await page.getByRole('radio', { name: /^Mon/ }).click();
    await pressButton(page, /, [\d.]+ h$/);
  },
});
