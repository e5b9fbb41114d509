import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Returns a random UUID for a record that the client creates. */
export function createId(): string {
  return v4({ random: getRandomBytes(16) });
}
