import * as api from '@crewfold/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, replaceEqualDeep } from '@tanstack/react-query';

import type { Services } from '../services';
import { deletePersistedQueries } from './queryCache';
import { useSessionStore } from './sessionStore';

const TOKENS_KEY = 'crewfold.tokens';
const USER_KEY = 'crewfold.user';

type SessionServices = Pick<Services, 'apiUrl' | 'secureStore' | 'crashReporter'>;

function storeTokens({ secureStore }: SessionServices, { access, refresh }: api.Tokens): Promise<void> {
  return secureStore.setItem(TOKENS_KEY, JSON.stringify({ access, refresh }));
}

/** Publishes `user` to the screens, and keeps a copy so that the app opens offline. */
export function storeUser(user: api.Me): Promise<void> {
  // An unchanged user keeps its identity, or every screen would re-render after each `GET /me`.
  useSessionStore.setState((state) => ({ user: replaceEqualDeep(state.user, user) }));
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Applies a change that the server has confirmed, without waiting for `GET /me`. */
async function updateCurrentUser(changes: Partial<api.Me>): Promise<void> {
  const { user } = useSessionStore.getState();
  if (user) {
    await storeUser({ ...user, ...changes });
  }
}

/** Deletes everything of the user's from the phone but the offline queue, which waits for their next sign-in. */
async function clearSession({ secureStore }: SessionServices): Promise<void> {
  api.setTokens(null);
  useSessionStore.setState({ user: null });
  await Promise.all([secureStore.deleteItem(TOKENS_KEY), AsyncStorage.removeItem(USER_KEY), deletePersistedQueries()]);
}

function expireSession(services: SessionServices): Promise<void> {
  useSessionStore.setState({ isExpired: true });
  return clearSession(services);
}

/** Configures the API client and reads the stored sign-in, without a request. It never rejects. */
export async function restoreSession(services: SessionServices): Promise<void> {
  const { apiUrl, secureStore, crashReporter } = services;
  api.configureApiClient({
    apiUrl,
    isOnline: () => onlineManager.isOnline(),
    onTokensRefreshed: (tokens) => void storeTokens(services, tokens).catch(crashReporter.recordError),
    onSessionExpired: () => void expireSession(services).catch(crashReporter.recordError),
  });

  let user: api.Me | null = null;
  try {
    // The iOS keychain outlives an uninstall, so tokens without a stored user are not a session.
    const [tokensJson, userJson] = await Promise.all([secureStore.getItem(TOKENS_KEY), AsyncStorage.getItem(USER_KEY)]);
    if (tokensJson && userJson) {
      api.setTokens(JSON.parse(tokensJson) as api.Tokens);
      user = JSON.parse(userJson) as api.Me;
    }
  } catch (error) {
    api.setTokens(null);
    crashReporter.recordError(error);
  }
  useSessionStore.setState({ isRestored: true, user, isExpired: false });
}

export async function signIn(services: SessionServices, credentials: api.CredentialsRequest): Promise<void> {
  const tokens = await api.signIn(credentials);
  api.setTokens(tokens);
  try {
    const user = await api.getMe();
    await storeTokens(services, tokens);
    await storeUser(user);
    useSessionStore.setState({ isExpired: false });
  } catch (error) {
    await clearSession(services);
    throw error;
  }
}

/** Works offline: the phone forgets the tokens whether or not the server can revoke them. */
export async function signOut(services: SessionServices): Promise<void> {
  const tokens = api.getTokens();
  await clearSession(services);
  if (tokens) {
    api.signOut({ refresh: tokens.refresh }).catch(() => undefined);
  }
}

/** The server ends every session of the user, and answers with the tokens of a new one. */
export async function changePassword(services: SessionServices, passwords: api.PasswordChangeRequest): Promise<void> {
  const tokens = await api.changePassword(passwords);
  api.setTokens(tokens);
  await storeTokens(services, tokens);
  await updateCurrentUser({ mustChangePassword: false });
}
