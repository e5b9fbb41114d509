import type { Device, DeviceReading, DeviceWithKey, LatestReading, MetricHistory } from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';

export function createFakeDevice(reading: Partial<LatestReading> = {}): Device {
  return {
    id: 'device-1',
    name: 'Curing oven',
    location: 'Bay 1',
    staleAfterMinutes: 15,
    isRevoked: false,
    metrics: [
      {
        metric: 'temperature',
        unit: '°C',
        minValue: null,
        maxValue: 210,
        value: 188.5,
        at: '2027-03-01T05:00:00Z',
        isAlerting: false,
        isStale: false,
        sparkline: [180, null, 188.5],
        ...reading,
      },
    ],
  };
}

export function createFakeMetricHistory(overrides: Partial<MetricHistory> = {}): MetricHistory {
  return {
    start: '2027-02-28T05:00:00Z',
    end: '2027-03-01T05:00:00Z',
    intervalSeconds: 1440,
    intervals: [
      { start: '2027-03-01T04:12:00Z', minValue: 170, mean: 180, maxValue: 190, readingCount: 3 },
      { start: '2027-03-01T04:36:00Z', minValue: 220, mean: 220, maxValue: 220, readingCount: 1 },
    ],
    ...overrides,
  };
}

export const deviceHandlers = [
  replyWith('get', '/devices/:id/history', createFakeMetricHistory()),
  replyWithPage<DeviceReading>('/devices/:id/readings', [
    { deviceId: 'device-1', metric: 'temperature', value: 220, at: '2027-03-01T05:00:00Z' },
  ]),
  replyWithPage('/devices', [createFakeDevice()]),
  replyWith<DeviceWithKey>('post', '/devices', { ...createFakeDevice(), key: 'cfd_canned_key' }),
  replyWith('get', '/devices/:id', createFakeDevice()),
  replyWith('post', '/devices/:id/thresholds', createFakeDevice()),
];
