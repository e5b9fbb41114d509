const expoPreset = require('jest-expo/jest-preset');

/** Dependencies that ship ES modules or untranspiled source, by package name prefix. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@open-draft',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'rettime',
  'standard-navigation',
  'until-async',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/dev/app', '<rootDir>/dev/fake-server'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  maxWorkers: 2,
  // A worker keeps each test file's modules. At 2 GB it takes longer to exit than the half second that Jest allows.
  workerIdleMemoryLimit: '256MB',
  // A test that first reaches a lazily loaded stack also pays for transforming it.
  testTimeout: 60_000,
};
