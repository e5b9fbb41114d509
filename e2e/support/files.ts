import type { Page } from '@playwright/test';

import { pressButton } from './preview';

/** On an import screen, picks a .csv file with `lines`. */
export async function chooseCsvFile(page: Page, name: string, lines: readonly string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
