import { readFile } from 'node:fs/promises';

import type { PaginatedLetterList } from '@crewfold/api-client';

import { expect, test } from './support/fixtures';
import { findText, pressButton, signInAs } from './support/preview';

test('HR issues a letter, and the employee shares it', async ({ page, company }) => {
  const worker = await company.addPerson({ name: 'Omar Saleh' });
  await signInAs(page, company.admin);

  await pressButton(page, /^Letters/);
  await pressButton(page, 'Write a letter');
  await page.getByRole('radio', { name: /^Experience certificate/ }).click();
  await pressButton(page, /^Employee/);
  await page.getByRole('radio', { name: /^Omar Saleh/ }).click();
  await pressButton(page, 'Preview');
  await pressButton(page, 'Issue letter');
  await expect(findText(page, /^LTR-\d{4}-0001$/)).toBeVisible();
  await expect.poll(async () => (await worker.get<PaginatedLetterList>('/letters')).results[0]?.pdfPath).toBeTruthy();

  await signInAs(page, worker);
  await pressButton(page, /^Letters/);
  await pressButton(page, /^Experience certificate/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('certify that Omar Saleh has been employed');
});
