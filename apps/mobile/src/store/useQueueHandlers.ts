import { useMemo } from 'react';

import { useAttendanceHandler } from '../screens/attendance/hooks/useAttendanceHandler';
import { useTimesheetHandlers } from '../screens/timesheets/hooks/useTimesheetHandlers';
import type { QueueHandler } from '../services/queue';

/** One handler per kind of write that can wait for a connection. */
export function useQueueHandlers(): readonly QueueHandler[] {
  const attendanceHandler = useAttendanceHandler();
  const timesheetHandlers = useTimesheetHandlers();
  return useMemo(() => [attendanceHandler, ...timesheetHandlers], [attendanceHandler, timesheetHandlers]);
}
