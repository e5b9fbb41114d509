import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButton } from '../support/preview';

const openLetters = (page: Page) => pressButton(page, /^Letters/);

async function fillLetterForm(page: Page) {
  await openLetters(page);
  await pressButton(page, 'New letter');
  await page.getByRole('radio', { name: /^Employee of the month, / }).click();
  await pressButton(page, /^Employee/);
  await page.getByRole('radio', { name: /^Arjun Thapa/ }).click();
}

defineScreen('letters', { username: 'noor', apiPath: '/letters', open: openLetters });

defineScreen('letters-own', { username: 'omar', open: openLetters });

defineScreen('letters-empty', { username: 'admin', open: openLetters });

defineScreen('letter', {
  username: 'omar',
  async open(page) {
    await openLetters(page);
    await pressButton(page, /^Employee of the month/);
  },
});

defineScreen('letter-form', { username: 'noor', open: fillLetterForm });

defineScreen('letter-preview', {
  username: 'noor',
  async open(page) {
    await fillLetterForm(page);
    await pressButton(page, 'Preview');
    await page.getByRole('button', { name: 'Issue letter' }).waitFor();
  },
});
