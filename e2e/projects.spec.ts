import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Company } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, pressButton, signInAs } from './support/preview';

async function createTask(company: Company) {
  const salesperson = await company.addPerson({ name: 'Daniel Reyes', roles: ['sales'] });
  const project = await salesperson.post('/projects', { name: 'Creek Hotel', customer: 'Creek Group' });
  const task = await salesperson.post('/tasks', { projectId: project.id, title: 'Glass partitions' });
  return { salesperson, taskId: task.id };
}

async function openTask(page: Page) {
  await pressButton(page, /^Projects/);
  await pressButton(page, /^Creek Hotel/);
  await pressButton(page, /^Glass partitions/);
}

async function addLine(page: Page, kind: string, { desc, qty, rate }: Record<'desc' | 'qty' | 'rate', string>) {
  await pressButton(page, `Add ${kind}`);
  await page.getByLabel('Description').fill(desc);
  await page.getByLabel('Quantity').fill(qty);
  await page.getByLabel('Rate').fill(rate);
  await pressButton(page, 'Add line');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 10: estimation total', async ({ page, company }) => {
  await signInAs(page, (await createTask(company)).salesperson);
  await openTask(page);
  await pressButton(page, /^New estimation/);
  await addLine(page, 'material', { desc: 'Glass panel', qty: '10', rate: '50' });
  await addLine(page, 'labour', { desc: 'Glazier', qty: '5', rate: '100' });
  await page.getByLabel('Overhead percentage').fill('10');

  await pressButton(page, 'Save draft');

  await expect(page.getByRole('heading', { name: 'EST-0001' })).toBeVisible();
  await expect(findText(page, /^AED\s1,100\.00$/)).toBeVisible();
});

test('a sent estimation is revised through a copy', async ({ page, company }) => {
  const { salesperson, taskId } = await createTask(company);
  await salesperson.post('/estimations', { taskId, lines: [{ kind: 'labour', desc: 'Glazier', qty: 5, rate: 100 }] });
  await signInAs(page, salesperson);
  await openTask(page);
  await pressButton(page, /^EST-0001/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Send');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Creek Group');
  await pressButton(page, 'Mark as sent');

  await pressButton(page, 'Make a copy');
  await pressButton(page, 'Save draft');

  await expect(page.getByRole('heading', { name: 'EST-0002' })).toBeVisible();
});

test('an assigned task reaches its assignee', async ({ page, company }) => {
  const manager = await company.addPerson({ name: 'Layla Haddad', roles: ['manager'] });
  const worker = await company.addPerson({ name: 'Omar Saleh' });
  await signInAs(page, manager);
  await pressButton(page, /^Projects/);
  await pressButton(page, 'Add a project');
  await page.getByRole('textbox', { name: 'Name' }).fill('Marina Tower');
  await page.getByRole('textbox', { name: 'Customer' }).fill('Marina Heights');
  await pressButton(page, 'Add project');
  await pressButton(page, 'Add a task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Fix brackets');
  await pressButton(page, /^Assignee/);
  await page.getByRole('radio', { name: /Omar Saleh/ }).click();
  await pressButton(page, 'Add task');
  await expect(page.getByRole('button', { name: /^Fix brackets, Omar Saleh/ })).toBeVisible();

  await signInAs(page, worker);
  await pressButton(page, /^Projects, 1 open task/);

  await expect(page.getByRole('button', { name: /^Fix brackets, Marina Tower/ })).toBeVisible();
});
