import * as Haptics from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it.each([
  ['notifySuccess', Haptics.notificationAsync, ['success']],
  ['notifyError', Haptics.notificationAsync, ['error']],
  ['playImpact', Haptics.impactAsync, ['medium']],
  ['playSelection', Haptics.selectionAsync, []],
] as const)('%s plays the matching feedback', (methodName, nativeFunction, expectedArguments) => {
  haptics[methodName]();

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
