import { getGetMeQueryKey, getTokens } from '@crewfold/api-client';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { useIsOnline } from '../hooks';
import { useServices } from '../services';
import { connectLiveUpdates } from '../services/live/connectLiveUpdates';
import { invalidatePaths } from '../utils/queries';

const subscribeToFocus = (onChange: () => void) => focusManager.subscribe(onChange);

function getSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws').replace(/\/+$/, '')}/api/v1/live`;
}

/** Refetches what the server reports as stale, while the app is online and in the foreground. */
export function useLiveUpdates({ isEnabled }: { isEnabled: boolean }): void {
  const { apiUrl, createSocket } = useServices();
  const queryClient = useQueryClient();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const shouldConnect = useIsOnline() && isInForeground && isEnabled;
  const hasConnectedRef = useRef(false);

  useEffect(() => {
    if (!shouldConnect) {
      return undefined;
    }
    return connectLiveUpdates({
      createSocket: () => createSocket(getSocketUrl(apiUrl)),
      getAccessToken: () => getTokens()?.access ?? '',
      // The request's 401 makes the API client refresh the token, or sign the user out.
      refreshSession: () => queryClient.refetchQueries({ queryKey: getGetMeQueryKey() }),
      onReady: (isRetry) => {
        // The server does not replay what was published while no socket was open.
        if (isRetry || hasConnectedRef.current) {
          void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        }
        hasConnectedRef.current = true;
      },
      onStalePaths: (paths) => void invalidatePaths(queryClient, paths),
    });
  }, [shouldConnect, apiUrl, createSocket, queryClient]);
}
