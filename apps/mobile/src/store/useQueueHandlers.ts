import { useMemo } from 'react';

import type { QueueHandler } from '../services/queue';

/** One handler per kind of write that can wait for a connection. */
export function useQueueHandlers(): readonly QueueHandler[] {
  return useMemo(() => [], []);
}
