import type { Device, LatestReading } from '@crewfold/api-client';

import type { StatusPillProps } from '../../components';
import type { Accent } from '../../constants/theme';
import { formatNumber } from '../../utils/numbers';
import { capitaliseText } from '../../utils/text';

export function formatMetricName(metric: string): string {
  return capitaliseText(metric.replaceAll('_', ' '));
}

export function formatMeasurement(value: number | null, unit: string): string {
  return value === null ? '–' : `${formatNumber(value, 2)} ${unit}`.trim();
}

export function describeThresholds({ minValue, maxValue, unit }: LatestReading): string {
  const limits = [
    minValue !== null && `below ${formatMeasurement(minValue, unit)}`,
    maxValue !== null && `above ${formatMeasurement(maxValue, unit)}`,
  ].filter(Boolean);
  return limits.length > 0 ? `Opens a maintenance job ${limits.join(' or ')}` : 'No limits set';
}

export function getLimitStatus(value: number, { minValue, maxValue }: LatestReading): StatusPillProps | null {
  if (maxValue !== null && value > maxValue) {
    return { label: 'Above limit', accent: 'error' };
  }
  return minValue !== null && value < minValue ? { label: 'Below limit', accent: 'error' } : null;
}

export function getReadingAccent({ isStale, isAlerting }: LatestReading): Accent {
  if (isAlerting) {
    return 'error';
  }
  return isStale ? 'slate' : 'blue';
}

export function getDeviceStatus({ isRevoked, metrics }: Device): StatusPillProps {
  if (isRevoked) {
    return { label: 'Key revoked', accent: 'slate' };
  }
  if (metrics.every((reading) => reading.at === null)) {
    return { label: 'No readings yet', accent: 'slate' };
  }
  if (metrics.some((reading) => reading.isAlerting)) {
    return { label: 'Out of range', accent: 'error' };
  }
  const isStale = metrics.some((reading) => reading.isStale);
  return isStale ? { label: 'Stale', accent: 'warning' } : { label: 'Live', accent: 'success' };
}
