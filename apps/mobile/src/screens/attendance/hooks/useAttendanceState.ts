import type { AttendanceSummary } from '@crewfold/api-client';

import { useNow } from '../../../hooks';
import { useQueueItems, useQueueSnapshot } from '../../../services/queue';
import { useCurrentUser } from '../../../store/sessionStore';
import { attendanceKind } from '../attendanceQueue';
import { deriveAttendanceState, type AttendanceState } from '../attendanceState';

/** The shift as of now, including queued events. Null until both `summary` and the queue have loaded. */
export function useAttendanceState(summary: AttendanceSummary | null | undefined): AttendanceState | null {
  const { organisation } = useCurrentUser();
  const queueItems = useQueueItems(attendanceKind);
  const { isLoaded } = useQueueSnapshot();
  const nowMs = useNow();
  return summary && isLoaded ? deriveAttendanceState({ summary, queueItems, nowMs, organisation }) : null;
}
