import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const grantedResponse = { status: 'granted', granted: true };

function createFix(accuracy: number | null, mocked?: boolean) {
  return { coords: { latitude: 25, longitude: 55, accuracy }, mocked } as Location.LocationObject;
}

afterEach(() => jest.useRealTimers());

it.each([
  [{ ...grantedResponse, ios: { accuracy: 'full' } }, true, 'granted'],
  [{ ...grantedResponse, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ ...grantedResponse, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ status: 'denied', granted: false }, true, 'denied'],
  [grantedResponse, false, 'disabled'],
])('maps permission %j with isServiceEnabled=%s to %s', async (response, isServiceEnabled, expected) => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(isServiceEnabled);
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await location.requestPermission()).toBe(expected);
});

it.each([
  [createFix(12), { accuracyM: 12, isMocked: false }],
  [createFix(null, true), { accuracyM: null, isMocked: true }],
  [createFix(-1), { accuracyM: null, isMocked: false }],
])('maps the fix %j', async (fix, expected) => {
  nativeLocation.getCurrentPositionAsync.mockResolvedValue(fix);

  expect(await location.getPosition()).toEqual({ lat: 25, lng: 55, ...expected });
});

it('offers to turn location on under Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(
    grantedResponse as Location.LocationPermissionResponse,
  );
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  nativeLocation.enableNetworkProviderAsync.mockImplementation(async () => {
    nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  const status = await location.requestPermission();
  platform.restore();

  expect(status).toBe('granted');
});

it('rejects when no fix arrives before the timeout', async () => {
  jest.useFakeTimers();
  nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = location.getPosition();
  jest.runOnlyPendingTimers();

  await expect(position).rejects.toThrow('No position');
});

it('stops a watch that was cancelled before it started', async () => {
  const remove = jest.fn();
  nativeLocation.watchPositionAsync.mockResolvedValue({ remove });

  location.watchPosition(jest.fn(), jest.fn())();
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(remove).toHaveBeenCalled();
});
