import AsyncStorage from '@react-native-async-storage/async-storage';

import { recordClockReading } from '../clockGuard';

beforeEach(async () => {
  await AsyncStorage.clear();
  await recordClockReading({ nowMs: 2_000, isOnline: false });
});

it('accepts a later reading offline', async () => {
  expect(await recordClockReading({ nowMs: 3_000, isOnline: false })).toBe(true);
});

it('keeps refusing earlier readings offline', async () => {
  await recordClockReading({ nowMs: 1_000, isOnline: false });

  expect(await recordClockReading({ nowMs: 1_500, isOnline: false })).toBe(false);
});

it('forgets a future reading once the device has been online', async () => {
  await recordClockReading({ nowMs: 1_000, isOnline: true });

  expect(await recordClockReading({ nowMs: 1_500, isOnline: false })).toBe(true);
});
