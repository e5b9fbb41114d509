/** Drives the browser preview's fakes. */
import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/app/src/fakes/deviceState';
import type { TestLogin } from '../../dev/app/src/previewControls';
import { API_URL } from './environment';

export async function openPreview(page: Page, apiUrl = API_URL): Promise<void> {
  await page.goto(`/?panel=hidden&api=${apiUrl}`);
  await page.waitForFunction(() => Boolean(window.crewfoldPreview));
}

/** Opens the app on Home as `login`. On an open page it switches the user. */
export async function signInAs(page: Page, { organisationCode, username, password }: TestLogin): Promise<void> {
  if (page.url() === 'about:blank') {
    await openPreview(page);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  }
  await page.evaluate((login) => window.crewfoldPreview.signIn(login), { organisationCode, username, password });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function setDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  await page.evaluate((deviceChanges) => window.crewfoldPreview.setDevice(deviceChanges), changes);
}

/** Finds `text` on the top screen only: the screens below it stay mounted, but hidden. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressButton(page, name);
  }
}

/** Opens the date or time field `label` and picks `value`: 2027-03-08 or 14:30. */
export async function pickDateTime(page: Page, label: string | RegExp, value: string): Promise<void> {
  await pressButton(page, label);
  await page.getByLabel(/^Picker (date|time)$/).fill(value);
  await pressButton(page, /^Confirm$/);
}
