import { parseMinutes } from '../../utils/dates';

const LAST_MINUTE = 23 * 60 + 59;
const SLOT_MINUTES = 30;
const DEFAULT_START = '09:00';
const DEFAULT_DURATION_MINUTES = 60;

export interface TimeRange {
  start: string;
  end: string;
}

/** Stops at 23:59, since a meeting's form has one date. */
function formatMinutes(totalMinutes: number): string {
  const minutes = Math.min(totalMinutes, LAST_MINUTE);
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** One hour from the next half hour after `currentTime`, or from 09:00 for a date other than today. */
export function getDefaultTimes(currentTime: string | null): TimeRange {
  const startMinutes = currentTime
    ? (Math.floor(parseMinutes(currentTime) / SLOT_MINUTES) + 1) * SLOT_MINUTES
    : parseMinutes(DEFAULT_START);
  const start = Math.min(startMinutes, LAST_MINUTE + 1 - SLOT_MINUTES);
  return { start: formatMinutes(start), end: formatMinutes(start + DEFAULT_DURATION_MINUTES) };
}

/** Returns the end that keeps the duration of `previous` when its start moves to `start`. */
export function getMovedEnd(previous: TimeRange, start: string): string {
  const duration = parseMinutes(previous.end) - parseMinutes(previous.start);
  return formatMinutes(parseMinutes(start) + (duration > 0 ? duration : DEFAULT_DURATION_MINUTES));
}
