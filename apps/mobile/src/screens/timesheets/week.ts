import { parseISO, startOfISOWeek } from 'date-fns';

import { addDaysToDate, toIsoDate } from '../../utils/dates';

/** Monday to Sunday. */
export function getWeekRange(date: string): { from: string; to: string } {
  const from = toIsoDate(startOfISOWeek(parseISO(date)));
  return { from, to: addDaysToDate(from, 6) };
}

export function listWeekDates(date: string): string[] {
  const { from } = getWeekRange(date);
  return Array.from({ length: 7 }, (_, index) => addDaysToDate(from, index));
}
