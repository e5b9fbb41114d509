import {
  createAttendanceEvent,
  getGetAttendanceEventQueryKey,
  getGetHomeQueryKey,
  verifyFace,
  type Home,
} from '@crewfold/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../../../services';
import { invalidatePaths } from '../../../utils/queries';
import { createAttendanceHandler } from '../attendanceQueue';
import { applyAcceptedEvent } from '../attendanceState';

/** Returns the queue's handler for attendance events, which also keeps the query cache current. */
export function useAttendanceHandler() {
  const { files } = useServices();
  const queryClient = useQueryClient();

  return useMemo(
    () =>
      createAttendanceHandler({
        api: { verifyFace, createAttendanceEvent },
        files,
        getNow: () => new Date(),
        onAccepted(event) {
          // The connection may drop before the refetch, and the cached shift decides between check-in and check-out.
          queryClient.setQueryData<Home>(
            getGetHomeQueryKey(),
            (home) => home && { ...home, attendance: home.attendance && applyAcceptedEvent(home.attendance, event) },
          );
          queryClient.setQueryData(getGetAttendanceEventQueryKey(event.id), event);
          void invalidatePaths(queryClient, ['/home', '/attendance']);
        },
        // The cause may be that HR has reset the face enrolment, which `/me` reports.
        onRejected: () => void invalidatePaths(queryClient, ['/home', '/attendance', '/me']),
      }),
    [files, queryClient],
  );
}
