import type { MonthFigures, ReportRow } from '@crewfold/api-client';
import { format, parseISO } from 'date-fns';

import { formatMonth } from '../../../utils/dates';

const MAX_MONTH_COUNT = 24;
const MAX_SLICE_COUNT = 5;

export interface BarGroup {
  title: string;
  axisLabel: string;
  income: number;
  costs: number;
}

/** One group a month, or one a year for a period over two years. */
export function listBarGroups(months: readonly MonthFigures[]): BarGroup[] {
  if (months.length <= MAX_MONTH_COUNT) {
    return months.map(({ month, income, costs }) => ({
      title: formatMonth(month),
      axisLabel: format(parseISO(month), 'MMM'),
      income,
      costs,
    }));
  }
  const years = new Map<string, BarGroup>();
  for (const { month, income, costs } of months) {
    const year = month.slice(0, 4);
    const sums = years.get(year) ?? { income: 0, costs: 0 };
    years.set(year, { title: year, axisLabel: year, income: sums.income + income, costs: sums.costs + costs });
  }
  return [...years.values()];
}

export interface CostSlice {
  name: string;
  /** From 0 to 1. */
  share: number;
}

/** The largest cost accounts, then the rest as one slice. An account with a credit balance has no slice. */
export function listCostSlices(rows: readonly ReportRow[]): CostSlice[] {
  const costs = rows.filter((row) => row.type === 'expense' && row.amount > 0).sort((a, b) => b.amount - a.amount);
  const total = costs.reduce((sum, row) => sum + row.amount, 0);
  const slices = costs.map(({ name, amount }) => ({ name, share: amount / total }));
  if (slices.length <= MAX_SLICE_COUNT) {
    return slices;
  }
  const otherSlices = slices.splice(MAX_SLICE_COUNT - 1);
  return [...slices, { name: 'Other', share: otherSlices.reduce((sum, slice) => sum + slice.share, 0) }];
}
