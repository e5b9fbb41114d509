import { z } from 'zod';

import type { KeyValueStorage, QueueItem } from './types';

const storedItemsSchema = z.array(
  z.object({
    id: z.string(),
    kind: z.string(),
    payload: z.unknown(),
    status: z.enum(['pending', 'rejected']),
    reason: z.string().nullable(),
  }),
);

interface QueueStoreOptions {
  userId: string;
  storage: KeyValueStorage;
  onChange: (items: readonly QueueItem[]) => void;
  onError: (error: unknown) => void;
}

/** One user's stored items. Operations run one at a time, and a change is visible only after it is stored. */
export class QueueStore {
  private readonly storageKey: string;
  private items: readonly QueueItem[] | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: QueueStoreOptions) {
    this.storageKey = `offline-queue/${options.userId}`;
  }

  getItems(): Promise<readonly QueueItem[]> {
    return this.runExclusively(() => this.loadItems());
  }

  updateItems(transform: (items: readonly QueueItem[]) => readonly QueueItem[]): Promise<void> {
    return this.runExclusively(async () => {
      const items = transform(await this.loadItems());
      await this.options.storage.setItem(this.storageKey, JSON.stringify(items));
      this.items = items;
      this.options.onChange(items);
    });
  }

  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async loadItems(): Promise<readonly QueueItem[]> {
    if (!this.items) {
      const serialisedItems = await this.options.storage.getItem(this.storageKey);
      this.items = serialisedItems === null ? [] : await this.parseItems(serialisedItems);
      this.options.onChange(this.items);
    }
    return this.items;
  }

  private async parseItems(serialisedItems: string): Promise<readonly QueueItem[]> {
    try {
      return storedItemsSchema.parse(JSON.parse(serialisedItems));
    } catch (error) {
      // The next write replaces the unreadable value, so keep a copy for recovery.
      await this.options.storage.setItem(`${this.storageKey}/unreadable`, serialisedItems);
      this.options.onError(error);
      return [];
    }
  }
}
