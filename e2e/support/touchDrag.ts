/** Drags with real touch events, which Playwright's own `dragTo` (a mouse) does not send. */
import type { Locator, Page } from '@playwright/test';

/** Longer than the hold that picks an item up. */
const HOLD_DURATION_MS = 600;
const STEP_COUNT = 8;

interface Point {
  x: number;
  y: number;
}

/** Returns the centre of the part of `locator` that is inside the viewport's width. */
async function getVisibleCentre(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  const viewport = locator.page().viewportSize();
  if (!box || !viewport) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: (Math.max(box.x, 0) + Math.min(box.x + box.width, viewport.width)) / 2, y: box.y + box.height / 2 };
}

/** Touches `source` and holds it. Move the returned finger, then lift it. */
export async function startTouchDrag(page: Page, source: Locator) {
  const session = await page.context().newCDPSession(page);
  // A trial waits until the screen's transition has ended and nothing covers `source`.
  await source.tap({ trial: true });
  let position = await getVisibleCentre(source);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  await page.waitForTimeout(HOLD_DURATION_MS);
  return {
    async moveTo(target: Locator | Point): Promise<void> {
      const end = 'x' in target ? target : await getVisibleCentre(target);
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        const ratio = step / STEP_COUNT;
        const point = { x: position.x + (end.x - position.x) * ratio, y: position.y + (end.y - position.y) * ratio };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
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
