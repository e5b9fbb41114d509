import { useQueueItems } from '../../../services/queue';
import { groupEntryKind, quickEntryKind } from '../timesheetQueue';

/** The queued quick and group entries that the server refused. */
export function useRejectedEntries() {
  return [...useQueueItems(quickEntryKind), ...useQueueItems(groupEntryKind)].filter(
    ({ status }) => status === 'rejected',
  );
}
