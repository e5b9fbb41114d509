import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: () => () => undefined, configure: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

it('opens at sign-in with the native services', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.crewfold.test';
  jest.requireActual('../../index');
  const [RootComponent = () => null] = jest.mocked(registerRootComponent).mock.lastCall ?? [];

  render(createElement(RootComponent));

  expect(await screen.findByText('Find your organisation')).toBeOnTheScreen();
});
