/**
 * A date is a `YYYY-MM-DD` string, a month `YYYY-MM` and a time `HH:mm`: none has a timezone.
 * A timestamp is an ISO 8601 instant, and is always shown in the organisation's timezone.
 */
import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  format,
  getDaysInMonth,
  parseISO,
  startOfISOWeek,
} from 'date-fns';
// Unlike @date-fns/tz, this library needs no Intl polyfills on Hermes.
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Monday to Sunday. */
export function getWeekRange(date: string): { from: string; to: string } {
  const from = toIsoDate(startOfISOWeek(parseISO(date)));
  return { from, to: addDaysToDate(from, 6) };
}

export function listWeekDates(date: string): string[] {
  const { from } = getWeekRange(date);
  return Array.from({ length: 7 }, (_, index) => addDaysToDate(from, index));
}

/** The minutes from midnight to `time`. */
export function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function listMonthDates(month: string): string[] {
  return Array.from({ length: getDaysInMonth(parseISO(month)) }, (_, index) => addDaysToDate(`${month}-01`, index));
}

/** Formats `timestamp` with a date-fns `pattern`, as a clock in `timezone` shows it. */
export function formatInTimezone(timestamp: string | number, timezone: string, pattern: string): string {
  return formatInTimeZone(new Date(timestamp), timezone, pattern);
}

export function getDateInTimezone(timestamp: string | number, timezone: string): string {
  return formatInTimezone(timestamp, timezone, 'yyyy-MM-dd');
}

/** Returns the timestamp at which a clock in `timezone` shows `date` and `time`. */
export function toTimestamp(date: string, time: string, timezone: string): string {
  return fromZonedTime(`${date}T${time}:00`, timezone).toISOString();
}

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

const DATE_PATTERNS = { short: 'd MMM', long: 'd MMMM', weekday: 'EEEE d MMMM', shortWeekday: 'EEE d MMM' } as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** "8 March", with the year when it is not `today`'s. */
export function formatDate(date: string, today: string, style: DateStyle = 'long'): string {
  return format(parseISO(date), DATE_PATTERNS[style] + (isSameYear(date, today) ? '' : ' yyyy'));
}

/** "Today", "Yesterday", "Tomorrow", or else "Monday 8 March". */
export function formatRelativeDate(date: string, today: string, style: DateStyle = 'weekday'): string {
  const dayOffset = differenceInCalendarDays(parseISO(date), parseISO(today));
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? formatDate(date, today, style);
}

/** "8 March", "15 to 17 March", "30 March to 2 April" */
export function formatDateRange(from: string, to: string, today: string): string {
  if (from === to) {
    return formatDate(from, today);
  }
  if (!isSameYear(from, to)) {
    return `${format(parseISO(from), 'd MMMM yyyy')} to ${format(parseISO(to), 'd MMMM yyyy')}`;
  }
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${format(parseISO(from), isSameMonth ? 'd' : 'd MMMM')} to ${formatDate(to, today)}`;
}

/** "March 2027" */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** "March" */
export function formatMonthName(month: string): string {
  return format(parseISO(month), 'MMMM');
}
