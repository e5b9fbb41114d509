import type * as api from '@crewfold/api-client';
import type { Page } from '@playwright/test';

import { getDate, type Company, type Person } from './support/Company';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { findText, pickDateTime, pressButton, pressButtons, signInAs } from './support/preview';

type BundleKey = api.BundleItem['bundle'];

async function addOperator(company: Company, bundle: BundleKey): Promise<Person> {
  await company.admin.patch('/organisation', { enabledModules: ['hr', 'projects', bundle] });
  return company.addPerson({ name: 'Yusuf Demir', roles: ['operator', 'sales'] });
}

async function getQty(operator: Person, item: { id: string }): Promise<number> {
  return (await operator.get<api.InventoryItem>(`/inventory/${item.id}`)).qty;
}

async function pickOption(page: Page, fieldName: RegExp, optionName: RegExp): Promise<void> {
  await pressButton(page, fieldName);
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('radio', { name: optionName })).toBeHidden();
}

async function closeItem(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click();
  await expect(findText(page, /It cannot be changed afterwards/)).toBeVisible();
  await page.getByRole('button', { name: label, exact: true }).last().click();
}

test('manufacturing: completing a work order turns materials into products', async ({ page, company }) => {
  const operator = await addOperator(company, 'factory');
  const glass = await operator.post('/inventory', { sku: 'G', name: 'Glass', qty: 10, unitPrice: 50 });
  const window = await operator.post('/inventory', { sku: 'W', name: 'Window', qty: 0, unitPrice: 400 });
  const data = {
    materials: [{ inventoryItemId: glass.id, qty: 6 }],
    products: [{ inventoryItemId: window.id, qty: 2 }],
  };
  await operator.post('/bundle-items', { bundle: 'factory', kind: 'work_order', title: 'Villa windows', data });
  await signInAs(page, operator);
  await expect(page.getByRole('button', { name: /^Retail/ })).toHaveCount(0);

  await pressButtons(page, /^Manufacturing/, /^Work orders/, /^Villa windows/);
  await closeItem(page, 'Complete');

  await expect(findText(page, 'WO-0001: completed')).toBeVisible();
  expect([await getQty(operator, glass), await getQty(operator, window)]).toEqual([4, 2]);
});

test('devices: a registered device shows its readings without a refresh', async ({ page, company, request }) => {
  await company.admin.patch('/organisation', { enabledModules: ['factory'] });
  await signInAs(page, company.admin);
  await pressButtons(page, /^Devices/, /^Register a device/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Curing oven');
  await pressButton(page, 'Register device');
  const key = await findText(page, /^cfd_/).innerText();
  await pressButton(page, 'Done');
  await expect(findText(page, /Measurements appear here/)).toBeVisible();

  await request.post(`${API_URL}/api/v1/device-readings`, {
    headers: { Authorization: `Bearer ${key}` },
    data: { readings: [{ metric: 'temperature', value: 188.5, at: new Date().toISOString() }] },
  });

  await expect(findText(page, '188.5')).toBeVisible({ timeout: 15_000 });
  await pressButton(page, /^History/);
  await expect(findText(page, 'Average')).toBeVisible();
});

test('retail: a counter bill reduces stock and offers a receipt', async ({ page, company }) => {
  const operator = await addOperator(company, 'retail');
  const helmet = await operator.post('/inventory', {
    sku: 'H',
    name: 'Helmet',
    barcode: '6291',
    qty: 5,
    unitPrice: 22,
  });
  await operator.post('/inventory', { sku: 'C', name: 'Cement', qty: 5, unitPrice: 17.5 });
  await signInAs(page, operator);

  await pressButtons(page, /^Retail/, /^New bill/, /^Cement/, /^Scan a barcode/);
  await page.getByLabel('Barcode', { exact: true }).fill('6291');
  await page.keyboard.press('Enter');
  await pressButton(page, 'One more Helmet');
  await pressButton(page, /^Charge AED.61\.50/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share receipt');

  expect((await download).suggestedFilename()).toContain('receipt-b-0001.pdf');
  expect(await getQty(operator, helmet)).toBe(3);
});

test('hospitality: check-out bills the nights and opens a housekeeping job', async ({ page, company }) => {
  const operator = await addOperator(company, 'hospitality');
  await operator.post('/bundle-items', { bundle: 'hospitality', kind: 'room', title: 'Room 101', data: { rate: 450 } });
  await signInAs(page, operator);

  await pressButtons(page, /^Hospitality/, /^Bookings/, /^Add a booking/);
  await page.getByRole('textbox', { name: 'Guest' }).fill('Amira Said');
  await pickOption(page, /^Room\b/, /^Room 101/);
  await pickDateTime(page, /^Check-out/, getDate(3));
  await pressButton(page, 'Add booking');
  await closeItem(page, 'Check out');

  await expect(page.getByRole('button', { name: /^Clean Room 101/ })).toBeVisible();
  await expect(findText(page, /AED.1,350\.00/)).toBeVisible();
});

test('education: ticking off a lesson moves the progress of an enrolment', async ({ page, company }) => {
  const operator = await addOperator(company, 'education');
  const addItem = (kind: string, title: string, data: object) =>
    operator.post('/bundle-items', { bundle: 'education', kind, title, data });
  const course = await addItem('course', 'Welding', { capacity: 1 });
  await addItem('student', 'Hana Ito', {});
  await addItem('lesson', 'Safety', { course: course.id });
  await addItem('lesson', 'Seams', { course: course.id });
  await signInAs(page, operator);

  await pressButtons(page, /^Education/, /^Courses/, /^Welding/, /^Add an enrolment/);
  await pickOption(page, /^Student\b/, /^Hana Ito/);
  await pressButton(page, 'Add enrolment');
  await page.getByRole('checkbox', { name: 'Safety' }).click();

  await expect(page.getByRole('progressbar', { name: '1 of 2 lessons done' })).toBeVisible();
});

test('construction: a failed inspection opens a snag', async ({ page, company }) => {
  const operator = await addOperator(company, 'construction');
  const project = await operator.post('/projects', { name: 'Marina Tower', customer: 'Marina Heights' });
  const data = { project: project.id, trade: 'facade' };
  await operator.post('/bundle-items', { bundle: 'construction', kind: 'inspection', title: 'Brackets', data });
  await signInAs(page, operator);

  await pressButtons(page, /^Construction/, /^Inspections/, /^Brackets/, /^Sign off/);
  await page.getByRole('radio', { name: 'Failed' }).click();
  await pressButton(page, 'Sign off');

  await expect(page.getByRole('button', { name: /^Rectify: Brackets.*Marina Tower/ })).toBeVisible();
});
