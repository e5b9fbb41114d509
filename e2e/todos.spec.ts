import type { PaginatedTodoList } from '@crewfold/api-client';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { findText, pressButton, signInAs } from './support/preview';
import { getVisibleCentre, startTouchDrag } from './support/touchDrag';

function openTodos(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'To-do' }).click();
}

/** A dragged row keeps its index in the document, so the order is read from the layout. */
function listTitlesFromTop(page: Page): Promise<(string | null)[]> {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

/** Releases the task `overshootPx` below the last row's position. */
async function dragFirstTodoToEnd(page: Page, overshootPx = 10): Promise<void> {
  const handles = page.getByTestId('drag-handle');
  const finger = await startTouchDrag(page, handles.first());
  const { x, y } = await getVisibleCentre(handles.last());
  await finger.moveTo({ x, y });
  // The row trails the finger by the distance that it took to activate the gesture.
  const lagPx = y - (await getVisibleCentre(handles.first())).y;
  await finger.moveTo({ x, y: y + Math.round(lagPx) + overshootPx });
  await finger.lift();
}

function waitForSavedOrder(page: Page): Promise<unknown> {
  return page.waitForResponse((response) => response.url().endsWith('/reorder') && response.status() === 204);
}

test('acceptance 1: Empty start', async ({ page, company }) => {
  await signInAs(page, company.admin);
  await openTodos(page);
  await expect(findText(page, 'No tasks yet')).toBeVisible();

  await pressButton(page, 'Add a task');
  await page.getByRole('textbox', { name: 'Task' }).fill('Order sealant');
  await pressButton(page, 'Add task');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('checkbox', { name: 'Order sealant' })).toBeVisible();
});

test.describe('with three tasks', () => {
  test.beforeEach(async ({ page, company }) => {
    for (const title of ['Order sealant', 'Call the supplier', 'Book the crane']) {
      await company.admin.post('/todos', { title });
    }
    await signInAs(page, company.admin);
    await openTodos(page);
  });

  test('a dragged order survives a restart', async ({ page }) => {
    const saved = waitForSavedOrder(page);
    await dragFirstTodoToEnd(page);
    await saved;

    // Without the stored cache, the order can only come from the server.
    await page.addInitScript(() => localStorage.removeItem('crewfold.queryCache'));
    await page.reload();
    await openTodos(page);

    await expect.poll(() => listTitlesFromTop(page)).toEqual(['Call the supplier', 'Order sealant', 'Book the crane']);
  });

  test('a task that is released exactly in its new position is saved', async ({ page }) => {
    const saved = waitForSavedOrder(page);

    await dragFirstTodoToEnd(page, 0);

    await saved;
    await expect.poll(() => listTitlesFromTop(page)).toEqual(['Call the supplier', 'Order sealant', 'Book the crane']);
  });

  test('a task can be dragged after the rows have shifted', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Book the crane' }).click();
    await expect(findText(page, 'Done · 1')).toBeVisible();
    const saved = waitForSavedOrder(page);

    await dragFirstTodoToEnd(page);

    await saved;
    await expect.poll(() => listTitlesFromTop(page)).toEqual(['Order sealant', 'Call the supplier', 'Book the crane']);
  });

  test('a drag that cannot be saved rolls back', async ({ page }) => {
    await page.route('**/todos/reorder', (route) => route.abort());

    await dragFirstTodoToEnd(page);

    await expect(findText(page, 'Not saved. Connection needed')).toBeVisible();
    await expect.poll(() => listTitlesFromTop(page)).toEqual(['Book the crane', 'Call the supplier', 'Order sealant']);
  });

  test('undo restores a deleted task at its index', async ({ page }) => {
    await pressButton(page, 'Edit Call the supplier');
    await pressButton(page, 'Delete');
    await pressButton(page, 'Undo');

    await expect.poll(() => listTitlesFromTop(page)).toEqual(['Book the crane', 'Call the supplier', 'Order sealant']);
  });
});

test.describe('with sixty tasks', () => {
  test.beforeEach(async ({ page, company }) => {
    for (let index = 0; index < 60; index += 1) {
      await company.admin.post('/todos', { title: `Task ${index}`, order: index });
    }
    await signInAs(page, company.admin);
    await openTodos(page);
  });

  test('a swipe beside the handles scrolls the list', async ({ page }) => {
    const finger = await startTouchDrag(page, page.getByRole('button', { name: 'Edit Task 8' }));

    await finger.moveTo({ x: 150, y: 200 });
    await finger.lift();

    await expect(page.getByRole('checkbox', { name: 'Task 0' })).not.toBeInViewport();
  });

  test('a task that is held at the bottom edge scrolls the list and moves down it', async ({ page, company }) => {
    const saved = waitForSavedOrder(page);
    const finger = await startTouchDrag(page, page.getByTestId('drag-handle').nth(6));

    await finger.moveTo({ x: 350, y: 745 });
    await expect(page.getByRole('checkbox', { name: 'Task 1', exact: true })).not.toBeInViewport();
    await finger.lift();

    await saved;
    const { results } = await company.admin.get<PaginatedTodoList>('/todos');
    expect(results.slice(6, 9).map(({ title }) => title)).toEqual(['Task 7', 'Task 8', 'Task 9']);
  });
});
