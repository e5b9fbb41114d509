import type { MonthDay, Shift } from '@crewfold/api-client';

import type { IconName, StatusPillProps } from '../../components';
import type { Format } from '../../hooks';

export type DayState = MonthDay['state'];

export const DAY_STATES: Record<DayState, StatusPillProps & { icon: IconName }> = {
  present: { label: 'Present', accent: 'success', icon: 'check-circle-outline' },
  missing_check_out: { label: 'Missing check-out', accent: 'error', icon: 'clock-alert-outline' },
  on_leave: { label: 'On leave', accent: 'primary', icon: 'beach' },
  not_in: { label: 'Not in', accent: 'warning', icon: 'account-question-outline' },
  day_off: { label: 'Day off', accent: 'slate', icon: 'home-outline' },
};

/** "07:52 to 16:10" or "In: 07:52". A shift that started before `date` shows its own date. */
export function describeShifts(shifts: readonly Shift[], date: string, format: Format): string {
  const descriptions = shifts.map(({ startedAt, endedAt }) => {
    const start = format.dateOf(startedAt) === date ? format.time(startedAt) : format.dateTime(startedAt);
    return endedAt ? `${start} to ${format.time(endedAt)}` : `In: ${start}`;
  });
  return descriptions.join(', ');
}
