import { defineScreen } from '../support/defineScreen';
import { pressButton, pressButtons } from '../support/preview';

defineScreen('sign-in', {
  async open(page) {
    await page.getByLabel('Organisation code').fill('alnor');
    await pressButton(page, 'Sign in');
  },
});

defineScreen('sign-in-credentials', {
  async open(page) {
    await page.getByLabel('Organisation code').fill('alnoor');
    await pressButton(page, 'Sign in');
  },
});

defineScreen('home', { username: 'layla', apiPath: '/home', open: async () => {} });

defineScreen('settings', { username: 'omar', open: (page) => pressButton(page, /settings/i) });

defineScreen('home-many-roles', {
  username: 'noor',
  open: (page) => page.getByRole('button', { name: /^Settings,/ }).scrollIntoViewIfNeeded(),
});

defineScreen('change-password', {
  username: 'omar',
  open: (page) => pressButtons(page, /settings/i, 'Change password'),
});
