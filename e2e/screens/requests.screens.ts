import type { Page } from '@playwright/test';

import { getDate } from '../support/Company';
import { defineScreen } from '../support/defineScreen';
import { pressLeaveDates } from '../support/leave';
import { pressButtons } from '../support/preview';

async function openRequests(page: Page, ...names: (string | RegExp)[]) {
  await page.getByRole('tab', { name: 'Requests' }).click();
  await pressButtons(page, ...names);
}

const openApprovals = (page: Page, ...names: (string | RegExp)[]) => pressButtons(page, /to approve/, ...names);
const openLeave = (page: Page, ...names: (string | RegExp)[]) => pressButtons(page, /^Leave,/, ...names);

async function openEmployeeBalances(page: Page, ...names: (string | RegExp)[]) {
  await openLeave(page, /^Employee balances/);
  await page.getByRole('searchbox').fill('Omar');
  await page.getByRole('radio', { name: /Omar Saleh/ }).click();
  await pressButtons(page, ...names);
}

defineScreen('requests', { username: 'omar', apiPath: '/requests', open: (page) => openRequests(page) });
defineScreen('requests-empty', { username: 'admin', open: (page) => openRequests(page) });
defineScreen('request-new', { username: 'omar', open: (page) => openRequests(page, 'New request') });
defineScreen('request-refused', { username: 'omar', open: (page) => openRequests(page, /^Annual leave.*Refused/) });
defineScreen('approvals', { username: 'layla', open: (page) => openApprovals(page) });
defineScreen('approval-detail', { username: 'layla', open: (page) => openApprovals(page, /^Omar Saleh, Annual/) });
defineScreen('approval-refuse', { username: 'layla', open: (page) => openApprovals(page, /^Refuse /) });

defineScreen('approvals-history', {
  username: 'layla',
  async open(page) {
    await openApprovals(page);
    await page.getByRole('radio', { name: 'All' }).click();
  },
});

defineScreen('overtime-form', {
  username: 'omar',
  async open(page) {
    await openRequests(page, 'New request', /^Overtime, Extra/);
    await page.getByLabel('Extra time').fill('4');
  },
});

defineScreen('leave-form', {
  username: 'omar',
  async open(page) {
    await openLeave(page, 'Request leave');
    await pressLeaveDates(page, getDate(2), getDate(9));
  },
});

defineScreen('leave-form-new', { username: 'omar', open: (page) => openLeave(page, 'Request leave') });
defineScreen('leave-form-over-balance', {
  username: 'admin',
  open: (page) => openLeave(page, 'Request leave').then(() => pressLeaveDates(page, getDate(1), getDate(4))),
});
defineScreen('leave', { username: 'omar', apiPath: '/leave/balances', open: (page) => openLeave(page) });
defineScreen('leave-hr', { username: 'noor', open: (page) => openLeave(page) });
defineScreen('leave-movements', { username: 'omar', open: (page) => openLeave(page, /^Annual,/) });
defineScreen('holidays', { username: 'noor', open: (page) => openLeave(page, /^Holidays/) });
defineScreen('holiday-form', { username: 'noor', open: (page) => openLeave(page, /^Holidays/, 'New holiday') });
defineScreen('leave-types', { username: 'noor', open: (page) => openLeave(page, /^Leave types/) });
defineScreen('leave-type-form', { username: 'noor', open: (page) => openLeave(page, /^Leave types/, /a year/) });
defineScreen('allocations', { username: 'noor', open: (page) => openLeave(page, /^Allocations/) });
defineScreen('allocation-form', {
  username: 'noor',
  open: (page) => openLeave(page, /^Allocations/, 'New allocation'),
});
defineScreen('leave-adjustment', { username: 'noor', open: (page) => openEmployeeBalances(page, 'Adjust balance') });
defineScreen('employee-requests', { username: 'noor', open: (page) => openEmployeeBalances(page, /^Requests,/) });
defineScreen('employee-balances', { username: 'noor', open: (page) => openEmployeeBalances(page) });
defineScreen('holidays-empty', { username: 'admin', open: (page) => openLeave(page, /^Holidays/) });
defineScreen('allocations-empty', { username: 'admin', open: (page) => openLeave(page, /^Allocations/) });
defineScreen('approvals-empty', {
  username: 'admin',
  async open(page) {
    await openRequests(page);
    await page.getByRole('tab', { name: /^Approvals/ }).click();
  },
});
