/** What the leave form shows before sending. The server counts again, and its count is the one stored. */
import type { Holiday, LeaveBalance, WorkingCalendar } from '@crewfold/api-client';
import { differenceInCalendarDays, eachDayOfInterval, getISODay, parseISO } from 'date-fns';

import { toIsoDate } from '../../utils/dates';
import { formatDays, formatNumber } from '../../utils/numbers';

const MAX_RANGE_DAYS = 366;

export interface LeaveDates {
  from: string;
  to: string;
  halfDay: boolean;
}

export interface LeavePreview extends LeaveDates {
  days: number;
  /** The holidays that would otherwise have counted. */
  holidays: Holiday[];
  /** Null for unpaid leave, which has no balance. */
  daysLeft: number | null;
  /** Why the request cannot be sent, or null. */
  problem: string | null;
}

function isWorkingWeekday(date: string, { workingDays }: WorkingCalendar): boolean {
  return workingDays.includes(getISODay(parseISO(date)));
}

export function isWorkingDate(date: string, calendar: WorkingCalendar): boolean {
  return isWorkingWeekday(date, calendar) && !calendar.holidays.some((holiday) => holiday.date === date);
}

/** Rounded to the server's five decimals, because 2.3 - 0.3 is less than 2 in floating point. */
export function getAvailableDays({ days, pendingDays }: LeaveBalance): number {
  return Number((days - pendingDays).toFixed(5));
}

export function previewLeave(dates: LeaveDates, balance: LeaveBalance, calendar: WorkingCalendar): LeavePreview {
  const { from, to, halfDay } = dates;
  const interval = { start: parseISO(from), end: parseISO(to) };
  if (differenceInCalendarDays(interval.end, interval.start) >= MAX_RANGE_DAYS) {
    return { ...dates, days: 0, holidays: [], daysLeft: null, problem: 'One request can cover up to a year.' };
  }
  const dateCount = eachDayOfInterval(interval).filter((day) => isWorkingDate(toIsoDate(day), calendar)).length;
  const days = halfDay ? dateCount / 2 : dateCount;
  const holidays = calendar.holidays.filter(
    ({ date }) => date >= from && date <= to && isWorkingWeekday(date, calendar),
  );
  const availableDays = getAvailableDays(balance);
  const preview = { ...dates, days, holidays, daysLeft: balance.isPaid ? availableDays - days : null };
  if (days === 0) {
    return { ...preview, problem: 'There is no working day in these dates.' };
  }
  if (balance.isPaid && days > availableDays) {
    const daysHeld = formatDays(Math.max(availableDays, 0));
    return {
      ...preview,
      problem: `Not enough balance. You have ${daysHeld} left, and this request needs ${formatNumber(days)}.`,
    };
  }
  return { ...preview, problem: null };
}
