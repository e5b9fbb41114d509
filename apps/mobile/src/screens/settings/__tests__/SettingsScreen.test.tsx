import { createMe, recordRequests, TOKENS } from '@crewfold/fake-server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

it('shows that no face is enrolled', async () => {
  await renderRoute('Settings', { screen: 'SettingsHome' }, { user: { isFaceEnrolled: false } });
  expect(await screen.findByText('Not enrolled')).toBeOnTheScreen();
});

it('revokes the refresh token at sign-out', async () => {
  const requests = recordRequests('post', '/auth/logout');
  const { user } = await renderRoute('Settings', { screen: 'SettingsHome' });
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  await waitFor(() => expect(requests[0]?.body).toEqual({ refresh: TOKENS.refresh }));
});

it('deletes the tokens, the user and the query cache at sign-out, even offline', async () => {
  const { user, services } = await renderRoute('Settings', { screen: 'SettingsHome' }, { device: { isOnline: false } });
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Organisation code');
  expect(await services.secureStore.getItem('crewfold.tokens')).toBeNull();
  expect(await AsyncStorage.getItem('crewfold.user')).toBeNull();
  expect(await AsyncStorage.getItem('crewfold.queryCache')).toBeNull();
});

it('warns before signing out while an item is queued', async () => {
  const item = { id: 'item-1', kind: 'attendance', payload: {}, status: 'pending', reason: null };
  await AsyncStorage.setItem(`offline-queue/${createMe().id}`, JSON.stringify([item]));
  const { user } = await renderRoute('Settings', { screen: 'SettingsHome' }, { device: { isOnline: false } });
  await screen.findByText(/waiting to sync/);
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText('Sign out before syncing?')).toBeOnTheScreen();
});
