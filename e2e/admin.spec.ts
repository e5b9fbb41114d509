import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type * as api from '@crewfold/api-client';

import { MAIL_DIRECTORY } from './support/environment';
import { expect, test } from './support/fixtures';
import { findText, openPreview, pressButton, signInAs } from './support/preview';

function findMailedCode(recipient: string): string | undefined {
  const messages = readdirSync(MAIL_DIRECTORY).map((name) => readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8'));
  return messages.find((message) => message.includes(recipient))?.match(/^\d{8}$/m)?.[0];
}

test('an admin changes the timezone and modules, and finds both in the audit log', async ({ page, company }) => {
  await signInAs(page, company.admin);
  await pressButton(page, /^Admin,/);
  await pressButton(page, /^Organisation,/);
  await pressButton(page, /^Timezone/);
  await page.getByRole('searchbox').fill('riyadh');
  await page.getByRole('radio', { name: 'Asia/Riyadh' }).click();
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('button', { name: /^Organisation, Asia\/Riyadh/ })).toBeVisible();

  await pressButton(page, /^Modules,/);
  await page.getByRole('switch', { name: 'Letters' }).click();
  await pressButton(page, 'Save modules');
  await expect(findText(page, '7 of 13')).toBeVisible();

  await pressButton(page, /^Audit log,/);
  await page
    .getByRole('button', { name: /^Changed settings/ })
    .nth(1)
    .click();
  await expect(findText(page, 'Asia/Dubai → Asia/Riyadh')).toBeVisible();
});

test('an admin gives a colleague the manager role', async ({ page, company }) => {
  const layla = await company.addPerson({ name: 'Layla Haddad' });
  await signInAs(page, company.admin);
  await pressButton(page, /^Admin,/);
  await pressButton(page, /^Logins and roles/);
  await pressButton(page, /^Layla Haddad/);
  await pressButton(page, 'Change roles or username');
  await page.getByRole('checkbox', { name: /^Manager/ }).click();
  await pressButton(page, 'Save login');

  await expect(findText(page, /^Employee, Manager$/)).toBeVisible();
  const { results } = await company.admin.get<api.PaginatedUserList>('/users?role=manager');
  expect(results).toMatchObject([{ username: layla.username }]);
});

test('a user resets a forgotten password with a mailed code', async ({ page, company }) => {
  const email = `omar@${company.code}.example`;
  const newPassword = 'a-remembered-password-2';
  const { username } = await company.addPerson({ name: 'Omar Saleh', email });
  await openPreview(page);
  await page.getByLabel('Organisation code').fill(company.code);
  await pressButton(page, 'Sign in');
  await page.getByLabel('Username').fill(username);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Email me a code');

  await expect(async () => {
    const code = findMailedCode(email);
    expect(code).toBeDefined();
    await page.getByRole('textbox', { name: 'Code' }).fill(code ?? '');
  }).toPass();
  await page.getByLabel('New password', { exact: true }).fill(newPassword);
  await page.getByLabel('Repeat new password').fill(newPassword);
  await pressButton(page, 'Save password');
  await page.getByLabel('Password', { exact: true }).fill(newPassword);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
