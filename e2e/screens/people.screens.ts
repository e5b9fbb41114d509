import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButton } from '../support/preview';
import { startTouchDrag } from '../support/touchDrag';

type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** Defines a screen that Noor reaches through `steps`. Text or a pattern presses that button. */
function defineHrScreen(name: string, steps: Step[], apiPath?: string): void {
  async function open(page: Page) {
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : pressButton(page, step));
    }
  }
  defineScreen(name, { username: 'noor', open, apiPath });
}

const selectTab = (name: RegExp) => (page: Page) => page.getByRole('tab', { name }).click();
const searchFor = (text: string) => (page: Page) => page.getByRole('searchbox').fill(text);

async function holdCard(page: Page) {
  const finger = await startTouchDrag(page, page.getByRole('button', { name: 'Chen Wei', exact: true }));
  await finger.moveTo({ x: 335, y: 420 });
}

const PEOPLE = [/^People,/];
const BOARD = [...PEOPLE, selectTab(/^Recruitment/)];
const OMAR = [...PEOPLE, searchFor('omar'), /^Omar Saleh/];
const ADMIN = [/^Admin,/];
const LOGINS = [...ADMIN, /^Logins and roles/];
const AUDIT_LOG = [...ADMIN, /^Audit log/];

defineHrScreen('people', PEOPLE, '/employees');
defineHrScreen('people-board', BOARD, '/employees');
defineHrScreen('people-board-drag', [...BOARD, holdCard]);
defineHrScreen('people-candidate', [...BOARD, /^Aisha Bello$/]);
defineHrScreen('people-hire', [...BOARD, /^Aisha Bello$/, /^Hire$/]);
defineHrScreen('people-new', [...PEOPLE, 'Add an employee']);
defineHrScreen('people-profile', OMAR);
defineHrScreen('people-edit', [...OMAR, 'Edit profile']);
defineHrScreen('people-pay', [...OMAR, selectTab(/^Pay$/)]);
defineHrScreen('people-pay-change', [...OMAR, selectTab(/^Pay$/), 'Change pay']);
defineHrScreen('people-records', [...OMAR, selectTab(/^Records$/)]);
defineHrScreen('people-history', [...OMAR, selectTab(/^Records$/), /^History,/]);
defineHrScreen('people-exit', [...PEOPLE, searchFor('layla'), /^Layla Haddad/, 'More actions', /^Record exit/]);
defineHrScreen('people-exit-pending', [...OMAR, 'More actions', /^Record exit/]);
defineHrScreen('admin', ADMIN);
defineHrScreen('admin-organisation', [...ADMIN, /^Organisation,/], '/organisation/options');
defineHrScreen('admin-modules', [...ADMIN, /^Modules,/]);
defineHrScreen('admin-logins', LOGINS, '/users');
defineHrScreen('admin-login', [...LOGINS, /^Bilal Khan/]);
defineHrScreen('admin-new-login', [...LOGINS, 'Issue a login']);
defineHrScreen('admin-audit', AUDIT_LOG, '/audit-log');
defineHrScreen('admin-audit-entry', [...AUDIT_LOG, searchFor('recorded exit'), /^Recorded exit/]);
defineHrScreen('admin-audit-filters', [...AUDIT_LOG, /^Filters/]);

defineScreen('home-set-up', { username: 'admin', open: async () => {} });

defineScreen('password-reset', {
  async open(page) {
    await page.getByLabel('Organisation code').fill('alnoor');
    await pressButton(page, 'Sign in');
    await page.getByLabel('Username').fill('someone');
    await pressButton(page, 'Forgot your password?');
    await pressButton(page, 'Email me a code');
  },
});
