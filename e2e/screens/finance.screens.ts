import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButtons } from '../support/preview';

function defineFinanceScreen(
  name: string,
  buttons: RegExp[],
  options: { apiPath?: string; finish?: (page: Page) => Promise<unknown> } = {},
) {
  defineScreen(name, {
    username: 'meera',
    apiPath: options.apiPath,
    async open(page) {
      await pressButtons(page, /^Finance/, ...buttons);
      await options.finish?.(page);
    },
  });
}

async function addCementLine(page: Page) {
  await page.getByRole('radio', { name: /^Cement/ }).click();
  await page.getByLabel('Tax rate').fill('5');
}

defineFinanceScreen('finance', [], { apiPath: '/reports/summary' });
defineFinanceScreen('finance-sales', [/^Sales/], { apiPath: '/ledger' });
defineFinanceScreen('finance-sale', [/^Sales/, /^Creek Villas/]);
defineFinanceScreen('finance-payment', [/^Sales/, /^Creek Villas/, /^Record a payment/]);
defineFinanceScreen('finance-sale-form', [/^Sales/, /^New sale/, /^Add an item/], { finish: addCementLine });
defineFinanceScreen('finance-journal-form', [/^Journals/, /^New journal/]);
defineFinanceScreen('finance-profit-and-loss', [/^Reports/], { apiPath: '/reports/profit-and-loss' });
defineFinanceScreen('finance-costs', [/^Reports/], {
  finish: (page) => page.getByText('Total income').scrollIntoViewIfNeeded(),
});
defineFinanceScreen('finance-trial-balance', [/^Reports/], {
  finish: (page) => page.getByRole('tab', { name: 'Trial balance' }).click(),
});
defineFinanceScreen('finance-accounts', [/^Accounts/]);
defineFinanceScreen('finance-account-entries', [/^Accounts/, /^Bank/]);
defineFinanceScreen('finance-account-form', [/^Accounts/, /^New account/]);
