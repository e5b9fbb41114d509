import type { AttendanceEvent } from '@crewfold/api-client';

import type { QueueItem } from '../../services/queue';
import type { QueuedEvent } from './attendanceQueue';

export type EventType = QueuedEvent['type'];

/** An event as the screens show it, whether it is on the server or still in the queue. */
export interface AttendanceEntry extends Pick<
  AttendanceEvent,
  'id' | 'at' | 'reason' | 'geofenceName' | 'distanceM' | 'isOffline' | 'isManual' | 'receivedAt'
> {
  type: EventType;
  status: 'accepted' | 'rejected' | 'pending_sync';
}

export function toEntry({ id, payload, status, reason }: QueueItem<QueuedEvent>): AttendanceEntry {
  return {
    id,
    type: payload.type,
    at: payload.capturedAt,
    status: status === 'pending' ? 'pending_sync' : 'rejected',
    reason,
    geofenceName: null,
    distanceM: null,
    isOffline: false,
    isManual: false,
    receivedAt: payload.capturedAt,
  };
}

/** Returns both lists as one, newest first. The server's copy of an event replaces the queue's. */
export function mergeEntries(
  serverEntries: readonly AttendanceEntry[],
  queueItems: readonly QueueItem<QueuedEvent>[],
): AttendanceEntry[] {
  const serverIds = new Set(serverEntries.map((entry) => entry.id));
  const queueEntries = queueItems.filter((item) => !serverIds.has(item.id)).map(toEntry);
  return [...queueEntries, ...serverEntries].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
