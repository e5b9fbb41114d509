import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { chooseCsvFile } from '../support/files';
import { findText, pressButton } from '../support/preview';

const HEADER = 'Employee number,Name,Department,Join date,Monthly basic,Manager,Nationality';

async function openImport(page: Page) {
  await pressButton(page, /^People/);
  await pressButton(page, 'Import or export');
}

async function previewRows(page: Page, rows: string[]) {
  await openImport(page);
  await chooseCsvFile(page, 'Site staff.csv', [HEADER, ...rows]);
  await findText(page, `${rows.length} rows`).waitFor();
}

async function openLogins(page: Page) {
  await openImport(page);
  await pressButton(page, /^Issue logins/);
}

defineScreen('people-import', { username: 'noor', open: openImport });

defineScreen('people-import-preview', {
  username: 'noor',
  open: (page) =>
    previewRows(page, [
      'C201,Binod Tamang,Facade,2026-11-01,3000,,Nepal',
      'C301,Hamza Idris,Civil,2026-11-16,2600,Layla Haddad,Sudan',
      'C302,Venkata Naga Sai Lakshmi Narasimha Chandrasekhar,MEP,2026-11-16,13400.50,C301,India',
    ]),
});

defineScreen('people-import-errors', {
  username: 'noor',
  open: (page) => previewRows(page, ['C301,Hamza Idris,Civil,03/04/2026,2600,C9,', 'C301,Anita Roy,,2026-11-16,TBC,,']),
});

defineScreen('one-time-logins', { username: 'noor', apiPath: '/one-time-logins/progress', open: openLogins });

defineScreen('one-time-logins-none', { username: 'admin', open: openLogins });

defineScreen('one-time-password', {
  username: 'noor',
  async open(page) {
    await openLogins(page);
    await pressButton(page, /^Chidi Nwosu/);
  },
});
