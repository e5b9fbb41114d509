import type { Home } from '@crewfold/api-client';
import type { UseQueryResult } from '@tanstack/react-query';

import { useNow } from '../../../hooks';
import { useQueueItems, useQueueSnapshot } from '../../../services/queue';
import { useCurrentUser } from '../../../store/sessionStore';
import { attendanceKind } from '../attendanceQueue';
import { deriveQueuedShift, type QueuedShift } from '../attendanceState';

type HomeQuery = Pick<UseQueryResult<Home>, 'data' | 'isPaused' | 'failureCount'>;

/** The fallback for a `GET /home` that is neither cached nor reachable. Otherwise null, as it is until the queue loads. */
export function useQueuedShift({ data, isPaused, failureCount }: HomeQuery): QueuedShift | null {
  const { organisation } = useCurrentUser();
  const queueItems = useQueueItems(attendanceKind);
  const { isLoaded } = useQueueSnapshot();
  const nowMs = useNow();
  const isSummaryUnavailable = data === undefined && (isPaused || failureCount > 0);
  return isSummaryUnavailable && isLoaded ? deriveQueuedShift({ queueItems, nowMs, organisation }) : null;
}
