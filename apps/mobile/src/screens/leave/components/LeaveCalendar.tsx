import { useListRequests, type WorkingCalendar } from '@crewfold/api-client';
import { useState } from 'react';

import { useFormat } from '../../../hooks';
import { addMonthsToMonth } from '../../../utils/dates';
import { MonthCalendar, type DateRange, type DayDetails } from '../../meetings/components/MonthCalendar';
import { isWorkingDate } from '../leavePreview';

const HOLIDAY_MARK = { label: 'Holiday', accent: 'orange' } as const;
const REQUEST_MARKS = [
  { status: 'approved', label: 'Your leave', accent: 'success' },
  { status: 'pending', label: 'Requested', accent: 'blue' },
] as const;
const LEGEND = [HOLIDAY_MARK, ...REQUEST_MARKS];

/** A later date extends a single date into a range, the same date clears it, and any other starts a new range. */
function getNextRange(range: DateRange | null, date: string): DateRange | null {
  if (!range || range.from !== range.to || date < range.from) {
    return { from: date, to: date };
  }
  return date === range.from ? null : { from: range.from, to: date };
}

interface LeaveCalendarProps {
  calendar: WorkingCalendar;
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

/** Picks the dates of a leave request, among the user's days off, the holidays and their latest requests. */
export function LeaveCalendar({ calendar, value, onChange }: LeaveCalendarProps) {
  const [month, setMonth] = useState(useFormat().currentMonth);
  const requests = useListRequests({ scope: 'own', kind: 'leave' }).data?.results ?? [];

  function describeDay(date: string): DayDetails {
    const holiday = calendar.holidays.find((candidate) => candidate.date === date);
    if (holiday) {
      return { accents: [HOLIDAY_MARK.accent], notes: [holiday.name], isDayOff: true };
    }
    if (!isWorkingDate(date, calendar)) {
      return { accents: [], notes: ['Day off'], isDayOff: true };
    }
    const statuses = requests
      .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
      .map(({ status }) => status);
    const marks = REQUEST_MARKS.filter(({ status }) => statuses.includes(status));
    return { accents: marks.map(({ accent }) => accent), notes: marks.map(({ label }) => label) };
  }

  return (
    <MonthCalendar
      month={month}
      selection={value}
      selectsRange
      legend={LEGEND}
      describeDay={describeDay}
      onPressDate={(date) => onChange(getNextRange(value, date))}
      onStepMonth={(step) => setMonth(addMonthsToMonth(month, step))}
    />
  );
}
