import type { AttendanceDay, AttendanceEvent, AttendanceSummary } from '@crewfold/api-client';
import { differenceInMinutes } from 'date-fns';

import type { QueueItem } from '../../services/queue';
import { addDaysToDate, getDateInTimezone, getWeekRange } from '../../utils/dates';
import { mergeEntries, toEntry, type AttendanceEntry, type EventType } from './attendanceEntries';
import type { QueuedEvent } from './attendanceQueue';

export interface AttendanceState {
  today: string;
  openCheckIn: AttendanceEntry | null;
  openMinutes: number;
  nextType: EventType;
  /** Monday to Sunday. The minutes include queued shifts and the open one. */
  week: AttendanceDay[];
  todayMinutes: number;
  /** Newest first. Queued events of earlier days are included until they are sent. */
  entries: AttendanceEntry[];
}

interface AttendanceInputs {
  /** May be days old when the app opens offline. */
  summary: AttendanceSummary;
  queueItems: readonly QueueItem<QueuedEvent>[];
  nowMs: number;
  organisation: { timezone: string; maxShiftHours: number };
}

function countMinutes(checkIn: { at: string }, end: string | number): number {
  return Math.max(0, differenceInMinutes(end, checkIn.at));
}

function addMinutes(week: AttendanceDay[], date: string, minutes: number): AttendanceDay[] {
  return week.map((day) => (day.date === date ? { ...day, minutes: day.minutes + minutes } : day));
}

function getCurrentWeek(cachedWeek: AttendanceDay[], today: string): AttendanceDay[] {
  const monday = getWeekRange(today).from;
  return cachedWeek.map((day, index) => {
    const date = addDaysToDate(monday, index);
    return day.date === date ? day : { ...day, date, minutes: 0, isMissingCheckOut: false };
  });
}

/** Combines the server's summary with the queue, assuming that pending events will be accepted. */
export function deriveAttendanceState({ summary, queueItems, nowMs, organisation }: AttendanceInputs): AttendanceState {
  const getDate = (timestamp: string | number) => getDateInTimezone(timestamp, organisation.timezone);
  const isWithinShiftLimit = (minutes: number) => minutes <= organisation.maxShiftHours * 60;
  const today = getDate(nowMs);
  const knownIds = new Set([summary.openCheckIn?.id, ...summary.todayEvents.map((event) => event.id)]);
  const pendingEntries = queueItems.filter((item) => item.status === 'pending' && !knownIds.has(item.id)).map(toEntry);

  let week = getCurrentWeek(summary.week, today);
  let checkIn: AttendanceEntry | null = summary.openCheckIn;
  for (const entry of pendingEntries) {
    if (entry.type === 'out' && checkIn && isWithinShiftLimit(countMinutes(checkIn, entry.at))) {
      week = addMinutes(week, getDate(checkIn.at), countMinutes(checkIn, entry.at));
    }
    checkIn = entry.type === 'in' ? entry : null;
  }

  const openCheckIn = checkIn && isWithinShiftLimit(countMinutes(checkIn, nowMs)) ? checkIn : null;
  const openMinutes = openCheckIn ? countMinutes(openCheckIn, nowMs) : 0;
  if (openCheckIn) {
    week = addMinutes(week, getDate(openCheckIn.at), openMinutes);
  }

  return {
    today,
    openCheckIn,
    openMinutes,
    nextType: openCheckIn ? 'out' : 'in',
    week,
    todayMinutes: week.find((day) => day.date === today)?.minutes ?? 0,
    entries: mergeEntries(
      summary.todayEvents.filter((event) => getDate(event.at) === today),
      queueItems,
    ),
  };
}

/** What the queue alone says about the shift, while the phone has no summary. */
export interface QueuedShift {
  /** Newest first. */
  entries: AttendanceEntry[];
  lastPendingEntry: AttendanceEntry | null;
  /** Both types while no event is pending, since the shift may or may not be open. */
  nextTypes: EventType[];
}

export function deriveQueuedShift({ queueItems, nowMs, organisation }: Omit<AttendanceInputs, 'summary'>): QueuedShift {
  const entries = mergeEntries([], queueItems);
  const lastPendingEntry = entries.find(({ status }) => status === 'pending_sync') ?? null;
  if (!lastPendingEntry) {
    return { entries, lastPendingEntry, nextTypes: ['in', 'out'] };
  }
  const isOpen =
    lastPendingEntry.type === 'in' && countMinutes(lastPendingEntry, nowMs) <= organisation.maxShiftHours * 60;
  return { entries, lastPendingEntry, nextTypes: [isOpen ? 'out' : 'in'] };
}

/** Returns `summary` after the accepted `event`, for use until it is refetched. */
export function applyAcceptedEvent(summary: AttendanceSummary, event: AttendanceEvent): AttendanceSummary {
  if (summary.todayEvents.some(({ id }) => id === event.id)) {
    return summary;
  }
  const closedMinutes = event.type === 'out' && summary.openCheckIn ? countMinutes(summary.openCheckIn, event.at) : 0;
  return {
    ...summary,
    openCheckIn: event.type === 'in' ? event : null,
    week: addMinutes(summary.week, event.shiftDate, closedMinutes),
    todayEvents: [event, ...summary.todayEvents],
  };
}
