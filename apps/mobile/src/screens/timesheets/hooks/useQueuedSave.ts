import { useState } from 'react';

import { useToast } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { useOfflineQueue, useQueueItems, type QueueKind } from '../../../services/queue';

/** Saves a form through the offline queue. A form that corrects the item `rejectedId` replaces it. */
export function useQueuedSave<Payload>(kind: QueueKind<Payload>, rejectedId: string | undefined) {
  const queue = useOfflineQueue();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const items = useQueueItems(kind);
  // Kept in state, because the item leaves the queue while the form is still closing.
  const [rejectedItem] = useState(() => items.find(({ id }) => id === rejectedId));

  async function saveEntry(payload: Payload, { id }: { id: string }) {
    await queue.enqueueItem(kind, id, payload);
    if (rejectedItem) {
      await queue.dismissItem(rejectedItem.id);
    }
    showToast(isOnline ? 'Hours saved' : 'Saved on this phone. It syncs when you are back online.');
  }

  return { rejectedItem, saveEntry };
}
