import type { Page } from '@playwright/test';
import { differenceInCalendarMonths, format, parseISO } from 'date-fns';

import { getDate } from './Company';
import { pressButton } from './preview';

/** On a new leave form, presses each of `dates` (YYYY-MM-DD, from today on, ascending) in the calendar. */
export async function pressLeaveDates(page: Page, ...dates: string[]): Promise<void> {
  let previousDay = parseISO(getDate());
  for (const day of dates.map((date) => parseISO(date))) {
    for (let step = 0; step < differenceInCalendarMonths(day, previousDay); step++) {
      await pressButton(page, 'Next month');
    }
    await page.getByRole('checkbox', { name: format(day, 'EEEE d MMMM') }).click();
    previousDay = day;
  }
}
