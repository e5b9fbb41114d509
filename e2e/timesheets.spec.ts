import { readFile } from 'node:fs/promises';

import type { PaginatedTimesheetEntryList } from '@crewfold/api-client';

import { getDate } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, pressButton, setDevice, signInAs } from './support/preview';

test('hours logged offline reach the shared timecard', async ({ page, company }) => {
  const worker = await company.addPerson({ name: 'Omar Saleh', roles: ['sales'] });
  const project = await worker.post('/projects', { name: 'Marina Tower', customer: 'Marina Heights' });
  await worker.post('/tasks', { projectId: project.id, title: '=SUM(A1)', assigneeId: worker.employeeId });
  await signInAs(page, worker);
  await pressButton(page, /^Timesheet/);
  await page.getByRole('tab', { name: 'Timecard' }).click();
  await pressButton(page, 'Link a spreadsheet');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const buffer = Buffer.from(`Date,Hours\n${getDate(-10)},8\n`);
  await (await chooser).setFiles({ name: 'Timecard.csv', mimeType: 'text/csv', buffer });
  await pressButton(page, 'Link this file');
  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'My hours' }).click();
  await expect(findText(page, '=SUM(A1)')).toBeVisible();

  await setDevice(page, { isOnline: false });
  await pressButton(page, '=SUM(A1)');
  await page.getByRole('textbox', { name: 'Hours' }).fill('7:30');
  await pressButton(page, 'Save hours');
  await expect(findText(page, 'Pending')).toBeVisible();
  await setDevice(page, { isOnline: true });
  await expect(findText(page, 'Pending')).toBeHidden();
  await page.getByRole('tab', { name: 'Timecard' }).click();
  await expect(findText(page, '1 change to sync')).toBeVisible();
  await pressButton(page, /^Sync/);
  await expect(findText(page, 'Up to date')).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, /^Share the file/);

  const rows = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(rows.map((row) => row.split(',').slice(0, 4))).toEqual([
    ['Date', 'Hours', 'Project', 'Task'],
    [getDate(-10), '8', '', ''],
    [getDate(), '7.5', 'Marina Tower', "'=SUM(A1)"],
  ]);
});

test('a team timesheet that is rejected after reconnecting can be corrected', async ({ page, company }) => {
  const manager = await company.addPerson({ name: 'Layla Haddad', roles: ['manager'] });
  const omar = await company.addPerson({ name: 'Omar Saleh', managerId: manager.employeeId });
  await company.addPerson({ name: 'Bilal Khan', managerId: manager.employeeId });
  await signInAs(page, manager);
  await pressButton(page, /^Timesheet/);
  await page.getByRole('tab', { name: 'Team' }).click();
  await pressButton(page, 'Log team hours');
  await expect(findText(page, 'Nothing logged yet')).toBeVisible();
  await setDevice(page, { isOnline: false });
  await omar.post('/timesheets', { date: getDate(), hours: 20 });
  await page.getByRole('radio', { name: '8 h', exact: true }).click();
  await pressButton(page, 'Save team hours');
  await expect(findText(page, 'Pending')).toBeVisible();
  await setDevice(page, { isOnline: true });
  await expect(findText(page, 'Omar Saleh (28 hours)')).toBeVisible();

  await pressButton(page, /^Correct$/);
  await page.getByLabel('Hours for Omar Saleh').fill('4');
  await pressButton(page, 'Save team hours');

  await expect(page.getByRole('button', { name: /^Omar Saleh.*24 h/ })).toBeVisible();
  const { results } = await manager.get<PaginatedTimesheetEntryList>('/timesheets');
  expect(results.map(({ hours }) => hours).sort((first, second) => first - second)).toEqual([4, 8, 20]);
});
