import type { Page } from '@playwright/test';
import { addMonths, format, parseISO } from 'date-fns';

import { addMarinaSite, enrolFace } from './support/attendance';
import { getDate, type Company } from './support/Company';
import { expect, test } from './support/fixtures';
import { pressLeaveDates } from './support/leave';
import { findText, pickDateTime, pressButton, pressButtons, signInAs } from './support/preview';

/**
 * Returns the taps that `performTask` would take on a phone: one per click, and one per value picked in the date
 * picker. To count the tap on a text field, click it and use `page.keyboard`, because `fill` focuses without a click.
 */
async function countTaps(page: Page, performTask: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('click', () => state.tapCount++, true);
    window.addEventListener(
      'input',
      ({ target }) => {
        if (target instanceof HTMLElement && target.ariaLabel?.startsWith('Picker')) {
          state.tapCount++;
        }
      },
      true,
    );
    return state;
  });
  await performTask();
  return counter.evaluate(({ tapCount }) => tapCount);
}

test('a native date picker counts as three taps', async ({ page, company }) => {
  await signInAs(page, company.admin);
  await pressButtons(page, /^Add holidays/, 'Add a holiday');

  expect(await countTaps(page, () => pickDateTime(page, /^Date,/, getDate(7)))).toBe(3);
});

test('a check-in from Home takes at most two taps', async ({ page, company }) => {
  await addMarinaSite(company);
  await signInAs(page, company.admin);
  await enrolFace(page);
  await page.reload();

  await page.getByRole('tab', { name: 'Home' }).waitFor();
  const tapCount = await countTaps(page, () => pressButtons(page, /^Check in$/, 'Take selfie'));

  await expect(findText(page, 'Accepted')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(2);
});

async function signInAsApprover(page: Page, company: Company) {
  const worker = await company.addPerson({ name: 'Omar Saleh' });
  await worker.post('/leave', { type: 'unpaid', from: getDate(3), to: getDate(3) });
  await signInAs(page, company.admin);
}

test('an approval from Home takes at most two taps', async ({ page, company }) => {
  await signInAsApprover(page, company);

  const tapCount = await countTaps(page, () => pressButtons(page, /^1 request to approve/, /^Approve /));

  await expect(findText(page, 'Request approved')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(2);
});

test('a refusal from Approvals takes at most two taps, besides typing its reason', async ({ page, company }) => {
  await signInAsApprover(page, company);
  await pressButton(page, /^1 request to approve/);

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, /^Refuse /);
    await expect(page.getByLabel('Reason')).toBeFocused();
    await page.keyboard.type('Handover week');
    await pressButton(page, 'Refuse request');
  });

  await expect(findText(page, 'Request refused')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(2);
});

test('a leave request from Home, over a range into next month, takes at most six taps', async ({ page, company }) => {
  const { admin } = company;
  await admin.post('/leave/adjustments', { employeeId: admin.employeeId, type: 'annual', days: 40, reason: 'Opening' });
  const lastDate = format(addMonths(parseISO(getDate()), 1), "yyyy-MM-'03'");
  await signInAs(page, admin);

  const tapCount = await countTaps(page, async () => {
    await pressButtons(page, /^Leave,/, 'Request leave');
    await pressLeaveDates(page, getDate(), lastDate);
    await pressButton(page, 'Send request');
  });

  await expect(findText(page, 'Leave request sent')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(6);
});
