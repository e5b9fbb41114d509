import type { CalendarLeave, CalendarMonth, Holiday, MeetingSummary } from '@crewfold/api-client';

import type { Accent } from '../../constants/theme';
import type { Format } from '../../hooks';

export interface DayAgenda {
  holidays: Holiday[];
  leave: CalendarLeave[];
  meetings: MeetingSummary[];
}

export const AGENDA_KINDS = [
  { key: 'meetings', label: 'Meeting', accent: 'primary' },
  { key: 'holidays', label: 'Holiday', accent: 'orange' },
  { key: 'leave', label: 'Your leave', accent: 'success' },
] as const satisfies { key: keyof DayAgenda; label: string; accent: Accent }[];

/** Returns the agenda of each of `dates`. A meeting belongs to the date of its start in the organisation's timezone. */
export function buildAgendas(calendar: CalendarMonth, dates: string[], format: Format): Map<string, DayAgenda> {
  const agendas = new Map<string, DayAgenda>();
  for (const date of dates) {
    agendas.set(date, {
      holidays: calendar.holidays.filter((holiday) => holiday.date === date),
      leave: calendar.leave.filter(({ from, to }) => from <= date && date <= to),
      meetings: [],
    });
  }
  for (const meeting of calendar.meetings) {
    agendas.get(format.dateOf(meeting.start))?.meetings.push(meeting);
  }
  return agendas;
}

/** "14:00 to 15:00" */
export function formatMeetingTime({ start, end }: MeetingSummary, format: Format): string {
  return `${format.time(start)} to ${format.time(end)}`;
}
