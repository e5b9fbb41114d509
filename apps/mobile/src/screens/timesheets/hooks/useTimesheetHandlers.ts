import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { TIMESHEET_PATHS } from '../../../constants/stalePaths';
import { invalidatePaths } from '../../../utils/queries';
import { createTimesheetHandlers } from '../timesheetQueue';

/** Returns the queue's handlers for quick and group entries. */
export function useTimesheetHandlers() {
  const queryClient = useQueryClient();
  return useMemo(() => createTimesheetHandlers(() => invalidatePaths(queryClient, TIMESHEET_PATHS)), [queryClient]);
}
