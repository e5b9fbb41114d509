import type { Socket, Unsubscribe } from '../types';

const CLOSE_NOT_SIGNED_IN = 4401;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

type LiveMessage = { type: 'ready' } | { type: 'stale'; paths: string[] };

export interface LiveUpdateOptions {
  createSocket: () => Socket;
  getAccessToken: () => string;
  /** Called before the next attempt when the server refused the token. */
  refreshSession: () => Promise<unknown>;
  /** `isRetry` is true when an earlier socket closed or failed, so that messages may have been missed. */
  onReady: (isRetry: boolean) => void;
  onStalePaths: (paths: string[]) => void;
}

/** The jitter spreads the reconnections of every phone after a server restart. */
function getRetryDelay(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (1 + Math.random() / 2);
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function connectLiveUpdates(options: LiveUpdateOptions): Unsubscribe {
  let socket: Socket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function handleMessage(message: LiveMessage) {
    if (message.type === 'ready') {
      options.onReady(failureCount > 0);
      failureCount = 0;
    } else if (message.type === 'stale') {
      options.onStalePaths(message.paths);
    }
  }

  async function reopenSocket(closeCode: number | undefined) {
    if (closeCode === CLOSE_NOT_SIGNED_IN) {
      // After a failed refresh the server refuses the next attempt too, which refreshes again.
      await options.refreshSession().catch(() => undefined);
    }
    if (!isStopped) {
      openSocket();
    }
  }

  function openSocket() {
    socket = options.createSocket();
    socket.onopen = () => socket.send(options.getAccessToken());
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data) as LiveMessage);
    socket.onclose = ({ code }) => {
      retryTimer = setTimeout(() => void reopenSocket(code), getRetryDelay(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
