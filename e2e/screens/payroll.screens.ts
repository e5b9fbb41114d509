import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButton } from '../support/preview';

const openRuns = (page: Page) => pressButton(page, /^Payroll/);
const openPayslips = (page: Page) => pressButton(page, /^Payslips/);

async function openDraft(page: Page, segment?: RegExp) {
  await openRuns(page);
  await pressButton(page, /Draft$/);
  if (segment) {
    await page.getByRole('tab', { name: segment }).click();
  }
}

async function openDraftPayslip(page: Page) {
  await openDraft(page);
  await page.getByRole('searchbox').fill('Deepak');
  await pressButton(page, /^Deepak/);
}

/** HR's screens: `open` leads to the screen, and `buttonName` is then pressed on it. */
function defineHrOverlay(name: string, open: (page: Page) => Promise<unknown>, buttonName: string) {
  defineScreen(name, { username: 'noor', open: (page) => open(page).then(() => pressButton(page, buttonName)) });
}

defineScreen('payroll-runs', { username: 'noor', apiPath: '/payroll/runs', open: openRuns });
defineScreen('payroll-runs-empty', { username: 'admin', open: openRuns });
defineScreen('payroll-run', { username: 'noor', apiPath: '/payroll/runs/*/payslips', open: openDraft });
defineScreen('payroll-gratuity', { username: 'noor', open: (page) => openDraft(page, /^Gratuity/) });
defineScreen('payroll-review', { username: 'noor', open: (page) => openDraft(page, /^To review/) });
defineScreen('payroll-run-posted', {
  username: 'noor',
  open: (page) => openRuns(page).then(() => pressButton(page, /Posted$/)),
});
defineScreen('payroll-payslip-draft', { username: 'noor', open: openDraftPayslip });
defineHrOverlay('payroll-month-end', openRuns, 'Run month end');
defineHrOverlay('payroll-run-actions', openDraft, 'More actions');
defineHrOverlay('payroll-post', openDraft, 'Post draft entry');
defineHrOverlay('payroll-item', openDraftPayslip, 'Add deduction or adjustment');
defineScreen('payslips', { username: 'omar', apiPath: '/payslips', open: openPayslips });
defineScreen('payslips-empty', { username: 'admin', open: openPayslips });
defineScreen('payslip', {
  username: 'omar',
  open: (page) => openPayslips(page).then(() => pressButton(page, /h overtime/)),
});
