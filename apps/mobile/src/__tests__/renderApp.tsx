import { setTokens, type Me } from '@crewfold/api-client';
import { createDeviceStore, createFakeServices, type DeviceState, type DeviceStore } from '@crewfold/dev-app/src/fakes';
import { createMe, FAKE_API_URL, fakeServer, replyWith, setUpFakeServer } from '@crewfold/fake-server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStackNavigator } from '@react-navigation/stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { App } from '../App';
import { AppProviders } from '../AppProviders';
import { Text } from '../components';
import { RootNavigator } from '../navigation/RootNavigator';
import { STACK_OPTIONS } from '../navigation/stackOptions';
import type { RootStackParamList } from '../navigation/types';
import type { Services } from '../services';
import { restoreSession, signIn } from '../store/session';
import { useSessionStore } from '../store/sessionStore';

// Importing this module starts the fake server, and gives each test an empty phone.
setUpFakeServer();
beforeEach(() => AsyncStorage.clear());

export interface RenderOptions {
  /** Overrides for the signed-in user, or null to start signed out. */
  user?: Partial<Me> | null;
  device?: Partial<DeviceState>;
}

interface Phone {
  services: Services;
  device: DeviceStore;
}

async function createPhone({ user = {}, device: deviceState }: RenderOptions): Promise<Phone> {
  const device = createDeviceStore(deviceState);
  const services = createFakeServices(FAKE_API_URL, device);
  onlineManager.setOnline(true);
  setTokens(null);
  await restoreSession(services);
  if (user) {
    fakeServer.use(replyWith<Me>('get', '/me', createMe(user)));
    await signIn(services, { organisationCode: 'alnoor', username: 'omar', password: 'password' });
  }
  return { services, device };
}

async function renderOnPhone(element: ReactElement, phone: Phone) {
  render(element);
  // Lets the stored session and query cache load.
  await act(() => new Promise<void>((resolve) => setImmediate(resolve)));
  return { ...phone, user: userEvent.setup() };
}

/** Starts the app on `phone` with whatever it has stored, as after a restart. */
export function launchApp(phone: Phone) {
  setTokens(null);
  useSessionStore.setState({ isRestored: false, user: null });
  return renderOnPhone(<App services={phone.services} />, phone);
}

/** Renders the whole app from its first screen. */
export async function renderApp(options: RenderOptions = {}) {
  return launchApp(await createPhone(options));
}

/** Renders the app at a route, above Home: `renderRoute('Settings', { screen: 'ChangePassword' })`. */
export async function renderRoute<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
  options: RenderOptions = {},
) {
  const phone = await createPhone(options);
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  return renderOnPhone(
    <AppProviders services={phone.services} initialState={{ routes }}>
      <RootNavigator />
    </AppProviders>,
    phone,
  );
}

const Stack = createStackNavigator();

/** Renders `element` as a screen of its own. Going back from it shows the text "Previous screen". */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const phone = await createPhone(options);
  return renderOnPhone(
    <AppProviders services={phone.services} initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject' }] }}>
      <Stack.Navigator screenOptions={{ ...STACK_OPTIONS, animation: 'none' }}>
        <Stack.Screen name="Previous">{() => <Text>Previous screen</Text>}</Stack.Screen>
        <Stack.Screen name="Subject">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </AppProviders>,
    phone,
  );
}
