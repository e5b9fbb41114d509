/* global afterEach, jest */

// Registered before the library's own clean-up, which first yields to the event loop. A reply that was still in flight
// when the test ended would update the mounted app there, outside `act`.
afterEach(() => require('@testing-library/react-native').cleanupAsync());

// The default of one second is too short for a first render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('react-native-reorderable-list', () => require('./reorderableListMock'));

jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount) => new Uint8Array(require('node:crypto').randomBytes(byteCount)),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// Jest has no layout, and FlashList renders no rows into a viewport of size 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
}));

// The preset reports version 1000, for which React Navigation falls back to the deprecated InteractionManager.
const [major, minor] = require('react-native/package.json').version.split('.').map(Number);
Object.assign(require('react-native').Platform.constants.reactNativeVersion, { major, minor });

require('./clearQueryTimers');
require('./failOnConsole');
