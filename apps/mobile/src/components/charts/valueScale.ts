import { formatNumber } from '../../utils/numbers';

const TARGET_TICK_COUNT = 4;
/** Keeps the first and last labels inside the chart. */
const PADDING = 8;

export interface ValueScale {
  /** Ascending round values. */
  ticks: number[];
  getY: (value: number) => number;
}

/** Returns ascending round values that span `values`, which must not be empty. */
export function listAxisTicks(values: readonly number[]): number[] {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const [min, max] = lowest === highest ? [lowest - 1, highest + 1] : [lowest, highest];
  const roughStep = (max - min) / TARGET_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 2.5, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  return Array.from({ length: Math.ceil(max / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

export function createValueScale(values: readonly number[], height: number): ValueScale {
  const ticks = listAxisTicks(values);
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  return { ticks, getY: (value) => PADDING + ((max - value) / (max - min)) * (height - 2 * PADDING) };
}

/** "250", "40k", "1.5M". */
export function formatAxisValue(value: number): string {
  if (Math.abs(value) >= 1e6) {
    return `${formatNumber(value / 1e6)}M`;
  }
  return Math.abs(value) >= 1e4 ? `${formatNumber(value / 1e3)}k` : formatNumber(value, 3);
}
