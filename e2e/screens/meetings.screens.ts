import type { Page } from '@playwright/test';

import { defineScreen } from '../support/defineScreen';
import { pressButton } from '../support/preview';

const openCalendar = (page: Page) => page.getByRole('tab', { name: 'Calendar' }).click();

async function openMeeting(page: Page) {
  await openCalendar(page);
  await pressButton(page, /^Facade handover review, 14:00/);
}

defineScreen('calendar', { username: 'omar', apiPath: '/calendar', open: openCalendar });

defineScreen('calendar-empty', { username: 'admin', open: openCalendar });

defineScreen('meeting-detail', { username: 'layla', open: openMeeting });

defineScreen('meeting-new', {
  username: 'layla',
  async open(page) {
    await openCalendar(page);
    await pressButton(page, 'Schedule a meeting');
  },
});

defineScreen('meeting-edit', {
  username: 'layla',
  async open(page) {
    await openMeeting(page);
    await pressButton(page, 'Edit meeting');
  },
});
