import { Platform } from 'react-native';

import { createNativeServices } from '../createNativeServices';

const mockExtra = { hasGoogleMapsKey: { android: false, ios: false } };
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
] as const)('on %s with hasGoogleMapsKey=%s, hasMap is %s', (platform, hasKey, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  mockExtra.hasGoogleMapsKey[platform] = hasKey;

  expect(createNativeServices('https://api.example.com').GeofenceMap !== null).toBe(expected);
});

it('names the variable to set when the API address is missing', () => {
  expect(() => createNativeServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
