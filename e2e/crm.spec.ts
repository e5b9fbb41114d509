import type { PaginatedLedgerEntryList, PaginatedStockMovementList } from '@crewfold/api-client';

import { expect, test } from './support/fixtures';
import { findText, pressButton, pressButtons, signInAs } from './support/preview';
import { dragByTouch } from './support/touchDrag';

test('a lead is won by touch drag, which moves stock and drafts the sale', async ({ page, company }) => {
  const salesperson = await company.addPerson({ name: 'Daniel Reyes', roles: ['sales', 'accountant'] });
  const item = await salesperson.post('/inventory', { sku: 'GL-6', name: 'Glass panel', qty: 10, unitPrice: 250 });
  await signInAs(page, salesperson);

  await pressButtons(page, /^CRM/, 'Add a lead');
  await page.getByLabel('Customer').fill('Dune Towers');
  await pressButtons(page, 'Save lead', 'Convert to opportunity');
  await expect(findText(page, 'Stage history')).toBeVisible();
  await pressButtons(page, 'Edit', 'Add an item');
  await findText(page, 'Glass panel').click();
  await page.getByLabel('Quantity').fill('4');
  await pressButton(page, 'Save opportunity');
  await expect(findText(page, '4 pcs × 250.00')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Pipeline' }).click();
  for (const stage of ['Proposal', 'Negotiation', 'Won']) {
    const column = page.getByRole('region', { name: new RegExp(`^${stage}`) });
    await dragByTouch(page, page.getByRole('button', { name: /^Dune Towers/ }), column);
    await expect(column.getByText(`${stage} · 1`)).toBeVisible();
    await column.evaluate((element) => element.scrollIntoView({ inline: 'start' }));
  }

  const movements = await salesperson.get<PaginatedStockMovementList>(`/inventory/${item.id}/movements`);
  expect(movements.results[0]).toMatchObject({ qty: -4, qtyAfter: 6 });
  const ledger = await salesperson.get<PaginatedLedgerEntryList>('/ledger');
  expect(ledger.results).toMatchObject([{ kind: 'sale', status: 'draft', amount: 1000 }]);
});

test('a won deal is taxed and posted in Finance, and returns to the board when reversed', async ({ page, company }) => {
  const user = await company.addPerson({ name: 'Daniel Reyes', roles: ['sales', 'accountant'] });
  const lead = await user.post('/leads', { name: 'Dune Towers' });
  await user.post('/opportunities', { leadId: lead.id, value: 2000, stage: 'won' });
  await signInAs(page, user);

  await pressButtons(page, /^Finance/, /^1 draft to post/, /^Dune Towers/, 'Edit draft');
  await page.getByRole('textbox', { name: 'Tax rate' }).fill('5');
  await page.getByRole('switch', { name: 'Post now' }).click();
  await pressButton(page, 'Save and post');
  await expect(findText(page, 'Tax at 5%')).toBeVisible();
  await pressButton(page, 'Reverse entry');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong price');
  await pressButton(page, 'Post reversal');
  await expect(findText(page, /^Reversed$/)).toBeVisible();
  await signInAs(page, user);
  await pressButton(page, /^CRM/);
  await page.getByRole('tab', { name: 'Pipeline' }).click();

  await expect(findText(page, 'Negotiation · 1')).toBeInViewport();
  await pressButton(page, /^Dune Towers/);
  await expect(findText(page, /Finance reversed the sale: Wrong price/)).toBeVisible();
});
