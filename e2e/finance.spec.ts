import type * as api from '@crewfold/api-client';
import type { Page } from '@playwright/test';

import { getDate, type Company } from './support/Company';
import { chooseCsvFile } from './support/files';
import { expect, test } from './support/fixtures';
import { findText, pressButton, signInAs } from './support/preview';

function addAccountant(company: Company) {
  return company.addPerson({ name: 'Meera Pillai', roles: ['accountant'] });
}

async function fillSaleOfFanCoilUnits(page: Page, qty: string) {
  await pressButton(page, /^Finance/);
  await pressButton(page, /^Sales/);
  await pressButton(page, 'New sale');
  await page.getByLabel('Customer').fill('Dune Towers');
  await pressButton(page, 'Add an item');
  await page.getByRole('radio', { name: /^Fan coil unit/ }).click();
  await page.getByLabel('Quantity').fill(qty);
}

const FAN_COIL_UNIT = { sku: 'FCU-2T', name: 'Fan coil unit', qty: 2, unitPrice: 500 };

test('acceptance 11: stock guard', async ({ page, company }) => {
  const accountant = await addAccountant(company);
  const item = await accountant.post('/inventory', FAN_COIL_UNIT);
  await signInAs(page, accountant);

  await fillSaleOfFanCoilUnits(page, '3');
  await pressButton(page, 'Save draft');

  await expect(findText(page, 'Not enough Fan coil unit: 2 pcs left, and this needs 3.')).toBeInViewport();
  expect(await accountant.get(`/inventory/${item.id}`)).toMatchObject({ qty: 2 });
  expect(await accountant.get('/ledger')).toMatchObject({ results: [] });
});

test('a sale is posted, paid and shown in the bank balance', async ({ page, company }) => {
  const accountant = await addAccountant(company);
  await accountant.post('/inventory', FAN_COIL_UNIT);
  await signInAs(page, accountant);

  await fillSaleOfFanCoilUnits(page, '2');
  await page.getByLabel('Tax rate').fill('5');
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Post entry');
  await pressButton(page, /^Post$/);
  await pressButton(page, 'Record a payment');
  await page.getByRole('radio', { name: 'Bank' }).click();
  await pressButton(page, 'Save payment');

  await expect(findText(page, /^Paid$/)).toBeVisible();
  expect(await accountant.get<api.FinanceSummary>('/reports/summary')).toMatchObject({ cash: 1050, receivable: 0 });
});

test('a report exports, and leads to its entries', async ({ page, company }) => {
  const accountant = await addAccountant(company);
  const posted = { date: getDate(), status: 'posted' };
  await accountant.post('/ledger', { ...posted, kind: 'sale', amount: 1000 });
  await accountant.post('/ledger', {
    ...posted,
    kind: 'expense',
    amount: 200,
    account: 'Rent',
    party: 'Al Quoz Properties',
  });
  await signInAs(page, accountant);

  await pressButton(page, /^Finance/);
  await pressButton(page, /^Reports/);
  await expect(findText(page, /AED\s800\.00/)).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export to Excel')]);
  await pressButton(page, /^Rent, 200/);

  expect(download.suggestedFilename()).toMatch(/^profit-and-loss-.*\.xlsx$/);
  await expect(page.getByRole('button', { name: /^Al Quoz Properties.*200\.00/ })).toBeVisible();
});

test('imported items appear with their low-stock mark', async ({ page, company }) => {
  await signInAs(page, await addAccountant(company));

  await pressButton(page, /^Inventory/);
  await pressButton(page, 'Import or export items');
  await chooseCsvFile(page, 'items.csv', ['Item code;Name;Qty;Reorder level', 'REB-16;Rebar;2,5;10']);
  await pressButton(page, 'Import 1 row');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Rebar.*2\.5 pcs, Low stock/ })).toBeVisible();
});
