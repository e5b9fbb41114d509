import { toApiError } from '@crewfold/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { removeOldestQuery, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { matchesPathPrefix } from '../utils/queries';
import { useSessionStore } from './sessionStore';

const STORAGE_KEY = 'crewfold.queryCache';
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

/** The API paths that are kept on the phone for offline use. Never add one whose response contains pay. */
const PERSISTED_PATHS = [
  '/attendance',
  '/calendar',
  '/geofences',
  '/holidays',
  '/home',
  '/leave',
  '/meetings',
  '/notices',
  '/projects',
  '/requests',
  '/tasks',
  '/timesheets',
  '/todos',
];

/** Other people's selfies and days. A large team's would also outgrow the 2 MB that Android reads for one key. */
const EXCLUDED_PATHS = ['/attendance/review', '/attendance/team'];

export function isPersistedKey(queryKey: QueryKey): boolean {
  const params = queryKey[1] as string | { search?: string } | undefined;
  const isSearch = typeof params === 'object' && Boolean(params.search);
  return matchesPathPrefix(queryKey, PERSISTED_PATHS) && !matchesPathPrefix(queryKey, EXCLUDED_PATHS) && !isSearch;
}

function shouldRetry(failureCount: number, error: unknown): boolean {
  const { status } = toApiError(error);
  return failureCount < MAX_RETRY_COUNT && (status === null || status >= 500);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A garbage-collected query would also leave the persisted cache.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetry },
      // By default an offline mutation pauses and fires on reconnect, which a decision or a posting must not do.
      mutations: { networkMode: 'always', retry: 0, gcTime: 0 },
    },
  });
}

/** Nothing is written once `signal` is aborted or `userId` has signed out. */
export function createPersistOptions(
  userId: string | null,
  signal: AbortSignal,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const isActiveUser = () => !signal.aborted && useSessionStore.getState().user?.id === userId;
  return {
    maxAge: MAX_AGE_MS,
    buster: `${userId}:${Constants.expoConfig?.version}`,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // Tests for data, not for success, so that a failed refetch does not erase what is stored.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && Date.now() - state.dataUpdatedAt < MAX_AGE_MS && isPersistedKey(queryKey),
    },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      retry: removeOldestQuery,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, and one that fires after sign-out must not restore the data.
        setItem: (key, value) => (isActiveUser() ? AsyncStorage.setItem(key, value) : undefined),
      },
    }),
  };
}

export function deletePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
