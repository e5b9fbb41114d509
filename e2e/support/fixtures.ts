import { test as base, expect } from '@playwright/test';

import { Company } from './Company';

export const test = base.extend<{ company: Company }>({
  // Playwright reads a fixture's dependencies from its first parameter, so it must be a destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  company: async ({}, provide) => provide(await Company.create()),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
