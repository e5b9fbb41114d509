import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { PendingSummaryContext } from '../components/feedback/OfflineBanner';
import { FormatProvider } from '../hooks/useFormat';
import { useServices } from '../services';
import { OfflineQueueProvider, usePendingItemsDescription } from '../services/queue';
import { createPersistOptions, createQueryClient } from './queryCache';
import { useQueueHandlers } from './useQueueHandlers';

interface DataProviderProps {
  userId: string | null;
  children: ReactNode;
}

function PendingSummaryProvider({ children }: { children: ReactNode }) {
  return <PendingSummaryContext value={usePendingItemsDescription()}>{children}</PendingSummaryContext>;
}

function QueueProvider({ userId, children }: DataProviderProps) {
  const handlers = useQueueHandlers();
  // Waiting for the stored cache lets Home appear with its data rather than a skeleton.
  if (useIsRestoring()) {
    return null;
  }
  return (
    <OfflineQueueProvider userId={userId} handlers={handlers}>
      <PendingSummaryProvider>{children}</PendingSummaryProvider>
    </OfflineQueueProvider>
  );
}

/** One user's query cache and offline queue. It must be remounted when `userId` changes. */
export function DataProvider({ userId, children }: DataProviderProps) {
  const { connectivity } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [lifetime] = useState(() => new AbortController());
  const [persistOptions] = useState(() => createPersistOptions(userId, lifetime.signal));

  useEffect(() => () => lifetime.abort(), [lifetime]);

  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <QueueProvider userId={userId}>
        <FormatProvider>{children}</FormatProvider>
      </QueueProvider>
    </PersistQueryClientProvider>
  );
}
