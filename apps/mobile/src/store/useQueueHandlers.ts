import { useMemo } from 'react';

import { useAttendanceHandler } from '../screens/attendance/hooks/useAttendanceHandler';
import type { QueueHandler } from '../services/queue';

/** One handler per kind of write that can wait for a connection. */
export function useQueueHandlers(): readonly QueueHandler[] {
  const attendanceHandler = useAttendanceHandler();
  return useMemo(() => [attendanceHandler], [attendanceHandler]);
}
