import type { Page } from '@playwright/test';

import { enrolFace } from './support/attendance';
import { PASSWORD } from './support/Company';
import { chooseCsvFile } from './support/files';
import { expect, test } from './support/fixtures';
import { findText, openPreview, pressButton } from './support/preview';

function createPeopleFile(managerJoinDate: string): string[] {
  return [
    'Staff list',
    'Name;Employee number;Department;Join date;Monthly basic;Manager',
    'Omar Saleh;A1;Civil;2025-03-18;3100,50;A2',
    `Layla Haddad;A2;Projects;${managerJoinDate};9000;`,
  ];
}

async function submitCredentials(page: Page, username: string, password: string) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

test('a new organisation reaches its first check-in through screens alone', async ({ page, company }) => {
  await test.step('the admin signs in', async () => {
    await openPreview(page);
    await page.getByLabel('Organisation code').fill(company.code);
    await pressButton(page, 'Sign in');
    await submitCredentials(page, 'admin', PASSWORD);
  });

  await test.step('adds a site', async () => {
    await pressButton(page, /^Add a site/);
    await page.getByLabel('Name', { exact: true }).fill('Marina site');
    await pressButton(page, 'Use my position');
    await expect(page.getByLabel('Latitude')).not.toBeEmpty();
    await pressButton(page, 'Save site');
  });

  await test.step('imports people, after correcting an ambiguous date', async () => {
    await pressButton(page, /^Import your people/);
    await chooseCsvFile(page, 'people.csv', createPeopleFile('03/04/2024'));
    await expect(findText(page, 'Row 4 · Join date')).toBeVisible();
    await chooseCsvFile(page, 'people.csv', createPeopleFile('2024-04-03'));
    await pressButton(page, 'Import 2 rows');
  });

  const oneTimePassword = await test.step('creates logins and signs out', async () => {
    await pressButton(page, /^Issue logins/);
    await pressButton(page, 'Create 2 logins');
    await pressButton(page, /^Omar Saleh/);
    const password = await findText(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
    await page
      .getByRole('dialog', { name: 'Omar Saleh' })
      .getByRole('button', { name: /^Close/ })
      .click();
    await pressButton(page, 'Back');
    await pressButton(page, /^Settings/);
    await pressButton(page, 'Sign out');
    return password;
  });

  await test.step('the employee signs in and chooses a password', async () => {
    await submitCredentials(page, 'A1', oneTimePassword);
    await page.getByLabel('New password', { exact: true }).fill(PASSWORD);
    await page.getByLabel('Repeat new password', { exact: true }).fill(PASSWORD);
    await pressButton(page, 'Save and continue');
  });

  await enrolFace(page);
  await pressButton(page, 'Take selfie');

  await expect(findText(page, 'Accepted')).toBeVisible();
});
