import { endOfMonth, endOfYear, parseISO, startOfMonth, startOfYear, subMonths, subYears } from 'date-fns';

import { toOptions } from '../../../components';
import { toIsoDate } from '../../../utils/dates';

export interface Period {
  from: string;
  to: string;
}

export const PRESET_OPTIONS = toOptions({
  sixMonths: 'Last 6 months',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  lastYear: 'Last year',
  custom: 'Other dates',
});

export type PeriodPreset = (typeof PRESET_OPTIONS)[number]['value'];

export function getPresetPeriod(preset: Exclude<PeriodPreset, 'custom'>, today: string): Period {
  const date = parseISO(today);
  const ranges = {
    sixMonths: [startOfMonth(subMonths(date, 5)), endOfMonth(date)],
    thisMonth: [startOfMonth(date), endOfMonth(date)],
    lastMonth: [startOfMonth(subMonths(date, 1)), endOfMonth(subMonths(date, 1))],
    thisYear: [startOfYear(date), endOfYear(date)],
    lastYear: [startOfYear(subYears(date, 1)), endOfYear(subYears(date, 1))],
  } as const;
  const [from, to] = ranges[preset];
  return { from: toIsoDate(from), to: toIsoDate(to) };
}
