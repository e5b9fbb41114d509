import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { findText, pressButton, signInAs } from './support/preview';
import { startTouchDrag } from './support/touchDrag';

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

async function dragFirstTodoToEnd(page: Page): Promise<void> {
  await expect.poll(() => listTitlesFromTop(page)).toEqual(['Book the crane', 'Call the supplier', 'Order sealant']);
  const handles = page.getByTestId('drag-handle');
  // The list ignores a touch until it has measured its rows, and reorders them a few frames after the finger moves.
  await expect(async () => {
    const finger = await startTouchDrag(page, handles.first());
    try {
      await finger.moveTo(handles.last());
      const expectedTitles = ['Call the supplier', 'Order sealant', 'Book the crane'];
      await expect.poll(() => listTitlesFromTop(page), { timeout: 4000 }).toEqual(expectedTitles);
    } finally {
      await finger.lift();
    }
  }).toPass({ timeout: 30_000 });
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
    const saved = page.waitForResponse((response) => response.url().endsWith('/reorder') && response.status() === 204);
    await dragFirstTodoToEnd(page);
    await saved;

    // Without the stored cache, the order can only come from the server.
    await page.addInitScript(() => localStorage.removeItem('crewfold.queryCache'));
    await page.reload();
    await openTodos(page);

    await expect.poll(() => listTitlesFromTop(page)).toEqual(['Call the supplier', 'Order sealant', 'Book the crane']);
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
