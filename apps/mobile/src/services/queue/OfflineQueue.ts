import { QueueStore } from './QueueStore';
import type {
  KeyValueStorage,
  QueueClock,
  QueueHandler,
  QueueItem,
  QueueKind,
  QueueSnapshot,
  SendOutcome,
} from './types';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;
const UNREADABLE_ITEM_REASON = 'This version of the app cannot send this. Please enter it again.';

export interface OfflineQueueOptions {
  userId: string;
  handlers: readonly QueueHandler[];
  storage: KeyValueStorage;
  clock: QueueClock;
  /** Receives every failure, including those that the queue retries. */
  onError: (error: unknown) => void;
}

/**
 * One user's writes that must reach the server. An item is stored before it is sent and removed after the server
 * has answered, so an interruption at any point causes a repeated request and never a lost one.
 */
export class OfflineQueue {
  private readonly store: QueueStore;
  private readonly listeners = new Set<() => void>();
  private snapshot: QueueSnapshot = { isLoaded: false, items: [], isSending: false };
  /** Null while the queue is stopped. */
  private abortController: AbortController | null = null;
  private isOnline = false;
  private isReplayRequested = false;
  private activeReplay: Promise<void> | null = null;
  private failureCount = 0;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly options: OfflineQueueOptions) {
    this.store = new QueueStore({
      userId: options.userId,
      storage: options.storage,
      onChange: (items) => this.updateSnapshot({ isLoaded: true, items }),
      onError: options.onError,
    });
  }

  getSnapshot = (): QueueSnapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the stored items, and replays them if the device is online. */
  start(): Promise<void> {
    this.abortController = new AbortController();
    return this.replayItems();
  }

  /** Aborts the request in progress. The items stay stored for this user's next sign-in. */
  stop(): void {
    this.abortController?.abort();
    this.abortController = null;
    this.cancelRetry?.();
  }

  setOnline(isOnline: boolean): void {
    const hasReconnected = isOnline && !this.isOnline;
    this.isOnline = isOnline;
    if (hasReconnected) {
      this.failureCount = 0;
      void this.replayItems();
    }
  }

  /** Resolves once the item is stored, and rejects if it could not be. A repeated `id` is ignored. */
  async enqueueItem<Payload>(kind: QueueKind<Payload>, id: string, payload: Payload): Promise<void> {
    const newItem: QueueItem = { id, kind: kind.name, payload, status: 'pending', reason: null };
    await this.store.updateItems((items) => (items.some((item) => item.id === id) ? items : [...items, newItem]));
    void this.replayItems();
  }

  /** Removes a rejected item. A pending one stays, because the server may already have it. */
  dismissItem(id: string): Promise<void> {
    return this.store.updateItems((items) => items.filter((item) => item.id !== id || item.status === 'pending'));
  }

  /** Sends the pending items now, without waiting for the backoff. Never rejects. */
  replayItems(): Promise<void> {
    this.isReplayRequested = true;
    this.activeReplay ??= this.runRequestedReplays();
    return this.activeReplay;
  }

  private async runRequestedReplays(): Promise<void> {
    this.updateSnapshot({ isSending: this.isOnline });
    do {
      this.isReplayRequested = false;
      await this.runReplay();
    } while (this.isReplayRequested);
    this.activeReplay = null;
    this.updateSnapshot({ isSending: false });
  }

  private async runReplay(): Promise<void> {
    this.cancelRetry?.();
    const signal = this.abortController?.signal;
    if (!signal) {
      return;
    }
    try {
      let item = await this.findPendingItem();
      while (item && this.isOnline && !signal.aborted) {
        this.updateSnapshot({ isSending: true });
        await this.sendItem(item, signal);
        this.failureCount = 0;
        item = await this.findPendingItem();
      }
    } catch (error) {
      if (!signal.aborted) {
        this.options.onError(error);
        this.scheduleRetry();
      }
    }
  }

  private async findPendingItem(): Promise<QueueItem | undefined> {
    return (await this.store.getItems()).find((item) => item.status === 'pending');
  }

  private async sendItem(item: QueueItem, signal: AbortSignal): Promise<void> {
    const handler = this.options.handlers.find(({ kind }) => kind.name === item.kind);
    const parsedPayload = handler?.kind.payloadSchema.safeParse(item.payload);
    if (!handler || !parsedPayload?.success) {
      this.options.onError(new Error(`No handler can read queue item id=${item.id} kind=${item.kind}`));
      await this.saveOutcome(item.id, { status: 'rejected', reason: UNREADABLE_ITEM_REASON }, signal);
      return;
    }
    const outcome = await handler.send(parsedPayload.data, {
      id: item.id,
      signal,
      savePayload: (payload) => this.patchItem(item.id, { payload }, signal),
    });
    // In this order an interruption repeats a request that the server has answered. The reverse would leak the files.
    await handler.releasePayload?.(parsedPayload.data).catch(this.options.onError);
    await this.saveOutcome(item.id, outcome, signal);
  }

  private saveOutcome(id: string, outcome: SendOutcome, signal: AbortSignal): Promise<void> {
    return outcome.status === 'rejected'
      ? this.patchItem(id, outcome, signal)
      : this.updateUnlessAborted((items) => items.filter((item) => item.id !== id), signal);
  }

  private patchItem(id: string, changes: Partial<QueueItem>, signal: AbortSignal): Promise<void> {
    return this.updateUnlessAborted(
      (items) => items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
      signal,
    );
  }

  /** A stopped queue must not write: the user's next sign-in may already own the same storage key. */
  private async updateUnlessAborted(
    transform: (items: readonly QueueItem[]) => readonly QueueItem[],
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) {
      throw new Error(`The queue of userId=${this.options.userId} was stopped during a replay`);
    }
    await this.store.updateItems(transform);
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.cancelRetry = this.options.clock.startTimer(() => void this.replayItems(), delayMs);
  }

  private updateSnapshot(changes: Partial<QueueSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
