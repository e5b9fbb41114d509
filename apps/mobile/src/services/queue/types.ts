import type { ZodType } from 'zod';

/** One kind of write that can wait for a connection, such as an attendance event. */
export interface QueueKind<Payload = unknown> {
  /** Stored with each item. Renaming it orphans the items that are already on phones. */
  name: string;
  /** What the user calls such an item, in lower case. */
  getLabel(payload: Payload): { singular: string; plural: string };
  /** Validates a stored payload, which an earlier version of the app may have written. */
  payloadSchema: ZodType<Payload>;
}

export interface QueueItem<Payload = unknown> {
  /** The client-generated id of the record, which makes a repeated request idempotent. */
  id: string;
  kind: string;
  payload: Payload;
  status: 'pending' | 'rejected';
  /** Why the item was rejected, in the user's words. */
  reason: string | null;
}

export type SendOutcome = { status: 'accepted' } | { status: 'rejected'; reason: string };

export interface SendContext<Payload> {
  id: string;
  /** Aborted at sign-out. Pass it to every request, so that none leaves with the next user's token. */
  signal: AbortSignal;
  /** Stores the progress of a send that takes several requests. */
  savePayload(payload: Payload): Promise<void>;
}

/** The transport for one kind of item. */
export interface QueueHandler<Payload = unknown> {
  kind: QueueKind<Payload>;
  /** Must be idempotent. Resolves with the server's final answer, and throws when a retry may succeed. */
  send(payload: Payload, context: SendContext<Payload>): Promise<SendOutcome>;
  /** Deletes what `payload` refers to, such as a file, once the server has answered. May be called twice. */
  releasePayload?(payload: Payload): Promise<void>;
}

export interface QueueSnapshot {
  /** False until the stored items have been read. */
  isLoaded: boolean;
  /** Oldest first. An accepted item is removed; a rejected one stays until it is dismissed. */
  items: readonly QueueItem[];
  /** True while a replay is in progress. */
  isSending: boolean;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface QueueClock {
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
