import AxeBuilder from '@axe-core/playwright';
import type { Page, Request } from '@playwright/test';

import logins from '../../dev/server/logins.json';
import { API_URL, REPOSITORY_ROOT } from './environment';
import { expect, test } from './fixtures';
import { openPreview, pressButton, setDevice, signInAs } from './preview';

const SCREENSHOT_DIRECTORY = `${REPOSITORY_ROOT}/.local/screenshots`;
/** The stack and sheet transitions run in JavaScript, where Playwright cannot finish them. */
const TRANSITION_MS = 500;
const LAYOUT_MS = 150;
const LARGE_FONT_SCALE = 2;
const NARROW_VIEWPORT = { width: 320, height: 640 };

interface ScreenDefinition {
  /** A username from dev/server/logins.json; `admin` is the empty organisation's. Omit it to stay signed out. */
  username?: string;
  /** Navigates from Home to the screen. It must not change data, which every capture shares. */
  open: (page: Page) => Promise<unknown>;
  /** The API path that the screen loads last. With it, the loading, error and offline states are captured too. */
  apiPath?: string;
}

async function startApp(page: Page, username?: string): Promise<void> {
  const login = logins.find((candidate) => candidate.username === username);
  await (login ? signInAs(page, login) : openPreview(page));
}

/** Returns a function that resolves once no request is in flight and the last transition has ended. */
function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return async function waitUntilIdle() {
    do {
      await expect.poll(() => pendingRequests.size).toBe(0);
      await page.waitForTimeout(TRANSITION_MS);
    } while (pendingRequests.size > 0);
  };
}

async function captureScreen(page: Page, fileName: string): Promise<void> {
  // An open sheet animates to its new height after a change of viewport or text size.
  const hasSheet = (await page.locator('[role=dialog]').count()) > 0;
  await page.waitForTimeout(hasSheet ? TRANSITION_MS : LAYOUT_MS);
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName}.png` });
}

async function checkAccessibility(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(descriptions).toEqual([]);
}

/** Captures `<name>.png` with its `.dark`, `.narrow` and `.large` variants, and checks the screen with axe. */
export function defineScreen(name: string, { username, open, apiPath }: ScreenDefinition): void {
  test(`${name} screen`, async ({ page, viewport }) => {
    const waitUntilIdle = trackRequests(page);
    await startApp(page, username);
    await open(page);
    await waitUntilIdle();
    await captureScreen(page, name);
    await checkAccessibility(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await captureScreen(page, `${name}.dark`);
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(NARROW_VIEWPORT);
    await captureScreen(page, `${name}.narrow`);
    await page.setViewportSize(viewport ?? NARROW_VIEWPORT);
    await page.evaluate((scale) => window.crewfoldPreview.emulateFontScale(scale), LARGE_FONT_SCALE);
    await captureScreen(page, `${name}.large`);
  });

  if (apiPath) {
    test(`${name} states`, async ({ page }) => {
      const failure = { status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} };
      let releaseResponses = () => {};
      const responsesReleased = new Promise<void>((resolve) => (releaseResponses = resolve));
      await page.route(`${API_URL}/api/v1${apiPath}{,?**}`, (route) =>
        responsesReleased.then(() => route.fulfill(failure)),
      );
      await startApp(page, username);
      await open(page);
      await page.waitForTimeout(TRANSITION_MS);
      await captureScreen(page, `${name}.loading`);
      releaseResponses();
      await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
      await captureScreen(page, `${name}.error`);
      await setDevice(page, { isOnline: false });
      await pressButton(page, 'Retry');
      await captureScreen(page, `${name}.offline`);
    });
  }
}
