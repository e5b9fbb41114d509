import { z } from 'zod';

import { allowChoice, allowRecord, requireChoice, requireText } from '../../utils/fieldSchemas';

/** What a form starts with. Times are `HH:mm`. */
export interface ShiftDraft {
  date?: string;
  checkInTime?: string;
  checkOutTime?: string;
}

export const shiftSchema = z.object({
  employeeId: allowRecord(),
  date: requireChoice('Choose a date'),
  checkInTime: requireChoice('Choose a time'),
  checkOutTime: allowChoice(),
  reason: requireText('Say why this is needed', 500),
});

export type ShiftValues = z.input<typeof shiftSchema>;

export function getShiftDefaults(draft: ShiftDraft | undefined, today: string): ShiftValues {
  const { date = today, checkInTime = '', checkOutTime = '' } = draft ?? {};
  return { employeeId: null, date, checkInTime, checkOutTime, reason: '' };
}

/** The draft that would record a rejected event. */
export function buildEventDraft(type: 'in' | 'out', date: string, time: string): ShiftDraft {
  return type === 'in' ? { date, checkInTime: time } : { date, checkOutTime: time };
}
