import { useGetAttendanceEvent } from '@crewfold/api-client';
import { useEffect } from 'react';

import { useIsOnline } from '../../../hooks';
import { useServices } from '../../../services';
import { useOfflineQueue, useQueueItems, useQueueSnapshot } from '../../../services/queue';
import { toEntry, type AttendanceEntry } from '../attendanceEntries';
import { attendanceKind } from '../attendanceQueue';

/** Follows one event from the queue to the server. `isVerifying` is true while an answer is expected shortly. */
export function useEventResult(eventId: string): { entry: AttendanceEntry | null; isVerifying: boolean } {
  const { crashReporter } = useServices();
  const queue = useOfflineQueue();
  const { isSending } = useQueueSnapshot();
  const isOnline = useIsOnline();
  const item = useQueueItems(attendanceKind).find(({ id }) => id === eventId);
  const { data: event } = useGetAttendanceEvent(eventId, { query: { enabled: item?.status !== 'pending' } });

  // The user has seen the rejection and the server's history keeps it, so Home need not repeat it.
  const isRejectionStored = item?.status === 'rejected' && event !== undefined;
  useEffect(() => {
    if (isRejectionStored) {
      queue.dismissItem(eventId).catch(crashReporter.recordError);
    }
  }, [isRejectionStored, queue, eventId, crashReporter]);

  const entry: AttendanceEntry | null = event ?? (item ? toEntry(item) : null);
  return { entry, isVerifying: entry === null || (entry.status === 'pending_sync' && isSending && isOnline) };
}
