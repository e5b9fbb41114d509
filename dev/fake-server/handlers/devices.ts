import type { Device, DeviceWithKey, LatestReading } from '@crewfold/api-client';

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

export const deviceHandlers = [
  replyWithPage('/devices', [createFakeDevice()]),
  replyWith<DeviceWithKey>('post', '/devices', { ...createFakeDevice(), key: 'cfd_canned_key' }),
  replyWith('get', '/devices/:id', createFakeDevice()),
  replyWith('post', '/devices/:id/thresholds', createFakeDevice()),
];
