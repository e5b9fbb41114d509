import { createCrashReporter } from '../crashReporter';

const mockGetApps = jest.fn();
const mockCrashlytics = { getCrashlytics: jest.fn(() => 'instance'), setUserId: jest.fn(), recordError: jest.fn() };
jest.mock('@react-native-firebase/app', () => ({ getApps: mockGetApps }));
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

beforeEach(() => {
  jest.clearAllMocks();
  mockGetApps.mockReturnValue([{ name: '[DEFAULT]' }]);
});

it.each([
  ['user-1', 'user-1'],
  [null, ''],
])('tags reports with userId=%s', (userId, expected) => {
  createCrashReporter(true).setUserId(userId);

  expect(mockCrashlytics.setUserId).toHaveBeenCalledWith('instance', expected);
});

it('records a thrown string as an Error', () => {
  createCrashReporter(true).recordError('failure');

  expect(mockCrashlytics.recordError).toHaveBeenCalledWith('instance', new Error('failure'));
});

it('does not call Firebase in a build without it', () => {
  createCrashReporter(false).recordError(new Error('failure'));

  expect(mockGetApps).not.toHaveBeenCalled();
});

it('does not create Crashlytics without a default app', () => {
  mockGetApps.mockReturnValue([]);

  createCrashReporter(true).recordError(new Error('failure'));

  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
});

it('drops a report that Crashlytics refuses', () => {
  mockCrashlytics.recordError.mockImplementationOnce(() => {
    throw new Error('unreachable');
  });

  expect(() => createCrashReporter(true).recordError(new Error('failure'))).not.toThrow();
});
