import AsyncStorage from '@react-native-async-storage/async-storage';

/** Shared by every user of the phone, since the clock is. */
const LATEST_TIME_KEY = 'attendance/latest-clock-time';

/**
 * Stores `nowMs` as the latest time seen, and resolves with false when the clock has been set back while offline.
 * Online, the server corrects for the clock, so any reading is valid and replaces one that was wrongly in the future.
 */
export async function recordClockReading({ nowMs, isOnline }: { nowMs: number; isOnline: boolean }): Promise<boolean> {
  if (!isOnline && nowMs < Number(await AsyncStorage.getItem(LATEST_TIME_KEY))) {
    return false;
  }
  await AsyncStorage.setItem(LATEST_TIME_KEY, String(nowMs));
  return true;
}
