import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationPermissionStatus, LocationService, Position } from '../types';

const POSITION_TIMEOUT_MS = 30_000;

async function toPermissionStatus(response: Location.LocationPermissionResponse): Promise<LocationPermissionStatus> {
  // Checked first, because iOS reports the permission as denied while location is off for the whole device.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'disabled';
  }
  const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return response.granted && isApproximate ? 'approximate' : response.status;
}

function toPosition({ coords, mocked }: Location.LocationObject): Position {
  // iOS reports an invalid fix as a negative accuracy.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, isMocked: mocked ?? false };
}

export const location: LocationService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),

  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    if (Platform.OS === 'android' && response.granted && !(await Location.hasServicesEnabledAsync())) {
      // The app's page in the settings has no switch for this. The call rejects when the user declines.
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    }
    return toPermissionStatus(response);
  },

  getPosition: () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`No position within timeoutMs=${POSITION_TIMEOUT_MS}`)),
        POSITION_TIMEOUT_MS,
      );
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then((fix) => resolve(toPosition(fix)), reject)
        .finally(() => clearTimeout(timer));
    }),

  watchPosition(onPosition, onError) {
    const subscription = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: 2_000 },
      (fix) => onPosition(toPosition(fix)),
      onError,
    ).catch(onError);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
