import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButton, pressButtons } from '../support/preview';

const username = 'daniel';

async function openPipeline(page: Page, ...buttonNames: (string | RegExp)[]) {
  await pressButton(page, /^CRM/);
  await page.getByRole('tab', { name: 'Pipeline' }).click();
  await pressButtons(page, ...buttonNames);
}

defineScreen('crm-leads', { username, apiPath: '/leads', open: (page) => pressButton(page, /^CRM/) });
defineScreen('crm-lead', { username, open: (page) => pressButtons(page, /^CRM/, /^Falcon Motors/) });
defineScreen('crm-lead-form', { username, open: (page) => pressButtons(page, /^CRM/, 'Add a lead') });
defineScreen('crm-pipeline', { username, apiPath: '/opportunities', open: openPipeline });
defineScreen('crm-opportunity', { username, open: (page) => openPipeline(page, /^Meydan Offices/) });
defineScreen('crm-opportunity-form', { username, open: (page) => openPipeline(page, /^Meydan Offices/, 'Edit') });
