import { Notice } from '../../../components';
import { useFormat } from '../../../hooks';
import { useServices } from '../../../services';
import { useOfflineQueue, useQueueItems } from '../../../services/queue';
import { attendanceKind } from '../attendanceQueue';

/** Tells the user about each queued event that was rejected after they had left its result screen. */
export function RejectionNotices() {
  const { crashReporter } = useServices();
  const queue = useOfflineQueue();
  const format = useFormat();
  return useQueueItems(attendanceKind)
    .filter((item) => item.status === 'rejected')
    .map(({ id, payload, reason }) => (
      <Notice
        key={id}
        tone="error"
        message={`${format.dateTime(payload.capturedAt)} · Your check-${payload.type} was rejected: ${reason}`}
        action={{ label: 'Dismiss', onPress: () => void queue.dismissItem(id).catch(crashReporter.recordError) }}
      />
    ));
}
