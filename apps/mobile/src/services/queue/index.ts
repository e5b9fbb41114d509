export { getRejectionReason } from './getRejectionReason';
export {
  OfflineQueueProvider,
  useOfflineQueue,
  usePendingItemsDescription,
  useQueueItems,
  useQueueSnapshot,
} from './OfflineQueueProvider';
export type { QueueHandler, QueueItem, QueueKind, SendContext, SendOutcome } from './types';
