import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButton } from '../support/preview';

const openProjects = (page: Page) => pressButton(page, /^Projects/);

async function openProject(page: Page) {
  await openProjects(page);
  await pressButton(page, /^Marina Tower facade/);
}

async function openEstimations(page: Page) {
  await openProjects(page);
  await page.getByRole('tab', { name: 'Estimations' }).click();
}

async function openDraft(page: Page) {
  await openEstimations(page);
  await pressButton(page, /^Entrance canopy/);
}

defineScreen('projects', { username: 'daniel', apiPath: '/projects/summaries', open: openProjects });

defineScreen('project', { username: 'layla', open: openProject });

defineScreen('project-form', {
  username: 'layla',
  async open(page) {
    await openProject(page);
    await pressButton(page, 'Edit project');
  },
});

defineScreen('own-tasks', { username: 'omar', open: openProjects });

defineScreen('task', {
  username: 'daniel',
  async open(page) {
    await openProject(page);
    await pressButton(page, /^Entrance canopy/);
  },
});

defineScreen('task-form', {
  username: 'layla',
  async open(page) {
    await openProject(page);
    await pressButton(page, 'Add a task');
  },
});

defineScreen('estimations', { username: 'daniel', open: openEstimations });

defineScreen('estimation', { username: 'daniel', open: openDraft });

defineScreen('estimation-form', {
  username: 'daniel',
  async open(page) {
    await openDraft(page);
    await pressButton(page, 'Edit');
  },
});

defineScreen('estimation-line', {
  username: 'daniel',
  async open(page) {
    await openDraft(page);
    await pressButton(page, 'Edit');
    await pressButton(page, /^Laminated glass/);
  },
});
