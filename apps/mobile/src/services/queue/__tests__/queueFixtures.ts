import { z } from 'zod';

import { OfflineQueue, type OfflineQueueOptions } from '../OfflineQueue';
import type { KeyValueStorage, QueueClock, QueueHandler, QueueKind } from '../types';

export const noteKind: QueueKind<{ text: string }> = {
  name: 'note',
  getLabel: () => ({ singular: 'note', plural: 'notes' }),
  payloadSchema: z.object({ text: z.string() }),
};

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

export function createFakeClock() {
  const timers = new Set<{ callback: () => void; delayMs: number }>();
  const clock: QueueClock = {
    startTimer(callback, delayMs) {
      const timer = { callback, delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
  return {
    ...clock,
    getDelays: () => [...timers].map((timer) => timer.delayMs),
    fireTimers() {
      const dueTimers = [...timers];
      timers.clear();
      dueTimers.forEach((timer) => timer.callback());
    },
  };
}

export function createNoteHandler() {
  type NoteHandler = Required<QueueHandler<{ text: string }>>;
  return {
    kind: noteKind,
    send: jest.fn<ReturnType<NoteHandler['send']>, Parameters<NoteHandler['send']>>(async () => ({
      status: 'accepted',
    })),
    releasePayload: jest.fn(async () => undefined),
  };
}

/** Resolves once every promise that does not wait for a timer or for I/O has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a started queue that is offline. */
export async function startQueue(options: Partial<OfflineQueueOptions> = {}): Promise<OfflineQueue> {
  const queue = new OfflineQueue({
    userId: 'user-1',
    handlers: [createNoteHandler()],
    storage: createMemoryStorage(),
    clock: createFakeClock(),
    onError: jest.fn(),
    ...options,
  });
  await queue.start();
  return queue;
}

export async function enqueueNotes(queue: OfflineQueue, ...ids: string[]): Promise<void> {
  await Promise.all(ids.map((id) => queue.enqueueItem(noteKind, id, { text: id })));
  await flushPromises();
}

export async function reconnectQueue(queue: OfflineQueue): Promise<void> {
  queue.setOnline(true);
  await flushPromises();
}

export function getItemIds(queue: OfflineQueue): string[] {
  return queue.getSnapshot().items.map((item) => item.id);
}
