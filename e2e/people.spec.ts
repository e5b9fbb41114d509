import type * as api from '@crewfold/api-client';
import type { Page } from '@playwright/test';

import { getDate, type Company } from './support/Company';
import { expect, test } from './support/fixtures';
import { findText, pickDateTime, pressButton, pressButtons, signInAs } from './support/preview';
import { dragByTouch, startTouchDrag } from './support/touchDrag';

const CANDIDATE = { name: 'Rania Khoury', department: 'Sales', status: 'candidate' };

const getColumn = (page: Page, name: string) => page.getByRole('region', { name });
const getCard = (page: Page, column: string) =>
  getColumn(page, column).getByRole('button', { name: CANDIDATE.name, exact: true });

async function openRecruitment(page: Page, company: Company): Promise<void> {
  await signInAs(page, company.admin);
  await pressButton(page, /^People,/);
  await page.getByRole('tab', { name: /^Recruitment/ }).click();
}

test('a candidate goes through hiring, a letter and exit', async ({ page, company }) => {
  await openRecruitment(page, company);
  await pressButton(page, 'Add a candidate');
  await page.getByRole('textbox', { name: 'Full name' }).fill(CANDIDATE.name);
  await page.getByRole('textbox', { name: 'Department' }).fill(CANDIDATE.department);
  await pressButton(page, 'Add candidate');

  await dragByTouch(page, getCard(page, 'Applied'), getColumn(page, 'Interview'));
  await expect(findText(page, 'Interview · 1')).toBeVisible();
  await pressButton(page, `Move ${CANDIDATE.name}`);
  await page.getByRole('radio', { name: 'Hired' }).click();
  await pickDateTime(page, /^Join date/, getDate(-40));
  await page.getByRole('textbox', { name: 'Monthly basic' }).fill('12000');
  await pressButton(page, /^Manager/);
  await page.getByRole('radio', { name: /^Amal Karim/ }).click();
  await pressButton(page, 'Confirm hire');
  await expect(findText(page, /^Active$/)).toBeVisible();

  await page.getByRole('tab', { name: 'Records' }).click();
  await pressButton(page, /^Letters,/);
  await pressButton(page, 'New letter');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Issue letter');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'New letter' }).first()).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'More actions');
  await pressButton(page, /^Record exit/);
  await page.getByRole('radio', { name: 'Resignation' }).click();
  await pickDateTime(page, /^Last working day/, getDate(-1));
  await pressButton(page, 'Confirm exit');
  await expect(findText(page, /^Left$/)).toBeVisible();

  const { results } = await company.admin.get<api.PaginatedEmployeeList>('/employees?status=exited');
  expect(results).toMatchObject([{ monthlyBasic: 12000, managerName: 'Amal Karim', exitDate: getDate(-1) }]);
  expect((await company.admin.get<api.PaginatedLetterList>('/letters')).results).toHaveLength(1);
});

test('a card held at the edge scrolls the board to a later stage', async ({ page, company }) => {
  await company.admin.post('/employees', CANDIDATE);
  await openRecruitment(page, company);

  const finger = await startTouchDrag(page, getCard(page, 'Applied'));
  await finger.moveTo({ x: 380, y: 400 });
  await expect(getColumn(page, 'Hired')).toBeInViewport({ ratio: 0.9 });
  await finger.moveTo(getColumn(page, 'Offer'));
  await finger.lift();

  await expect(findText(page, 'Moved to Offer')).toBeVisible();
});

test('HR issues a login, and the person signs in with it', async ({ page, company }) => {
  await company.admin.post('/employees', { name: 'Bilal Khan', department: 'Facade', joinDate: getDate() });
  await signInAs(page, company.admin);
  await pressButton(page, /^People,/);
  await pressButton(page, /^Bilal Khan/);
  await pressButton(page, /^Issue a login/);
  const password = await page.getByRole('textbox', { name: 'Temporary password' }).inputValue();
  await pressButton(page, 'Issue login');
  await expect(findText(page, 'Login issued')).toBeVisible();

  const login = { organisationCode: company.code, username: 'bilal.khan', password };
  await page.evaluate((credentials) => window.crewfoldPreview.signIn(credentials), login);

  await expect(findText(page, 'Choose your own password')).toBeVisible();
});

test('HR schedules a raise for next year', async ({ page, company }) => {
  await company.addPerson({ name: 'Omar Saleh', monthlyBasic: 14500 });
  await signInAs(page, company.admin);
  await pressButtons(page, /^People,/, /^Omar Saleh/);
  await page.getByRole('tab', { name: 'Pay' }).click();
  await pressButton(page, 'Change pay');
  await page.getByRole('textbox', { name: 'Monthly basic' }).fill('16000');
  await pressButtons(page, /^From,/, 'Next year');
  await page.getByRole('radio', { name: /^June/ }).click();
  await pressButton(page, 'Save pay');

  await expect(findText(page, 'Scheduled')).toBeVisible();
  await expect(findText(page, /^16,000\.00$/)).toBeVisible();
  await expect(findText(page, /AED.14,500\.00/)).toBeVisible();
});
