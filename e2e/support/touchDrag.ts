/** Drags with real touch events, which Playwright's own `dragTo` (a mouse) does not send. */
import type { Locator, Page } from '@playwright/test';

/** Longer than the hold that picks an item up. */
const HOLD_DURATION_MS = 600;
const STEP_COUNT = 8;
const STEP_DURATION_S = 0.016;

interface Point {
  x: number;
  y: number;
}

/** Returns the centre of the part of `locator` that is inside the viewport's width. */
export async function getVisibleCentre(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  const viewport = locator.page().viewportSize();
  if (!box || !viewport) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: (Math.max(box.x, 0) + Math.min(box.x + box.width, viewport.width)) / 2, y: box.y + box.height / 2 };
}

/** The browser merges the moves within one frame, and an animated reaction runs in the frame after its input. */
async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Touches `source` and holds it. Move the returned finger, then lift it. */
export async function startTouchDrag(page: Page, source: Locator) {
  const session = await page.context().newCDPSession(page);
  // A trial waits until the screen's transition has ended and nothing covers `source`.
  await source.tap({ trial: true });
  let position = await getVisibleCentre(source);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  // A timer in the page fires after the one that the gesture started there, however busy the machine is.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), HOLD_DURATION_MS);
  await waitForFrames(page);
  return {
    async moveTo(target: Locator | Point): Promise<void> {
      const end = 'x' in target ? target : await getVisibleCentre(target);
      const startTime = Date.now() / 1000;
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        const ratio = step / STEP_COUNT;
        const point = { x: position.x + (end.x - position.x) * ratio, y: position.y + (end.y - position.y) * ratio };
        // A gesture's velocity comes from the timestamps. With real ones, a busy machine would make it zero.
        const timestamp = startTime + step * STEP_DURATION_S;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point], timestamp });
        await waitForFrames(page);
      }
      position = end;
    },
    async lift(): Promise<void> {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

/** Holds `source` and drops it on `target`, of which a part must be on screen. A board's column has the role `region`. */
export async function dragByTouch(page: Page, source: Locator, target: Locator): Promise<void> {
  const finger = await startTouchDrag(page, source);
  await finger.moveTo(target);
  await finger.lift();
}
