import { ApiError } from '@crewfold/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../ServicesProvider';
import { describePendingItems } from './describePendingItems';
import { OfflineQueue } from './OfflineQueue';
import type { QueueClock, QueueHandler, QueueItem, QueueKind, QueueSnapshot } from './types';

const systemClock: QueueClock = {
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const EMPTY_SNAPSHOT: QueueSnapshot = { isLoaded: false, items: [], isSending: false };
const getEmptySnapshot = () => EMPTY_SNAPSHOT;
const subscribeToNothing = () => () => undefined;

const QueueContext = createContext<{ queue: OfflineQueue | null; kinds: readonly QueueKind[] }>({
  queue: null,
  kinds: [],
});

interface OfflineQueueProviderProps {
  /** Null while nobody is signed in. */
  userId: string | null;
  /** Must be memoised: a new array restarts the queue. */
  handlers: readonly QueueHandler[];
  children: ReactNode;
}

/** Runs the signed-in user's queue, and replays it on reconnect and on return to the foreground. */
export function OfflineQueueProvider({ userId, handlers, children }: OfflineQueueProviderProps) {
  const { connectivity, crashReporter } = useServices();

  const context = useMemo(() => {
    // A failed request is routine on a site and says nothing about the app.
    const onError = (error: unknown) => !(error instanceof ApiError) && crashReporter.recordError(error);
    return {
      queue: userId ? new OfflineQueue({ userId, handlers, storage: AsyncStorage, clock: systemClock, onError }) : null,
      kinds: handlers.map((handler) => handler.kind),
    };
  }, [userId, handlers, crashReporter]);
  const { queue } = context;

  useEffect(() => {
    if (!queue) {
      return undefined;
    }
    void queue.start();
    const unsubscribe = connectivity.subscribe((isOnline) => queue.setOnline(isOnline));
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void queue.replayItems());
    return () => {
      subscription.remove();
      unsubscribe();
      queue.stop();
    };
  }, [queue, connectivity]);

  return <QueueContext.Provider value={context}>{children}</QueueContext.Provider>;
}

export function useOfflineQueue(): OfflineQueue {
  const { queue } = useContext(QueueContext);
  if (!queue) {
    throw new Error('useOfflineQueue must be called inside OfflineQueueProvider while a user is signed in');
  }
  return queue;
}

/** The snapshot is empty while nobody is signed in. */
export function useQueueSnapshot(): QueueSnapshot {
  const { queue } = useContext(QueueContext);
  return useSyncExternalStore(queue?.subscribe ?? subscribeToNothing, queue?.getSnapshot ?? getEmptySnapshot);
}

/** The pending and rejected items of `kind`, oldest first. */
export function useQueueItems<Payload>(kind: QueueKind<Payload>): QueueItem<Payload>[] {
  const { items } = useQueueSnapshot();
  return useMemo(
    () =>
      items.flatMap((item) => {
        const payload = item.kind === kind.name ? kind.payloadSchema.safeParse(item.payload) : null;
        return payload?.success ? [{ ...item, payload: payload.data }] : [];
      }),
    [items, kind],
  );
}

/** A sentence such as "1 check-in is waiting to sync.", or null when nothing is pending. */
export function usePendingItemsDescription(): string | null {
  const { kinds } = useContext(QueueContext);
  return describePendingItems(useQueueSnapshot().items, kinds);
}
