import type { MonthFigures, ReportRow } from '@crewfold/api-client';
import { format, parseISO } from 'date-fns';

import { formatMonth } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';

const MAX_MONTH_COUNT = 24;
const MAX_SLICE_COUNT = 5;
const TARGET_TICK_COUNT = 4;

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

/** Returns ascending round values that include 0 and span `values`. */
export function listAxisTicks(values: readonly number[]): number[] {
  const [min, max] = [Math.min(0, ...values), Math.max(1, ...values)];
  const roughStep = (max - min) / TARGET_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  return Array.from({ length: Math.ceil(max / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

/** "250", "40k", "1.5M". */
export function formatAxisValue(value: number): string {
  if (Math.abs(value) >= 1e6) {
    return `${formatNumber(value / 1e6)}M`;
  }
  return Math.abs(value) >= 1e3 ? `${formatNumber(value / 1e3)}k` : formatNumber(value);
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
