import { getListTeamHoursQueryKey, listColleagues, listTeamHours } from '@crewfold/api-client';

import { ACCESS } from '../../../constants/access';
import { useAccess, usePagedQuery } from '../../../hooks';
import { useQueueItems } from '../../../services/queue';
import { useCurrentUser } from '../../../store/sessionStore';
import { groupEntryKind } from '../timesheetQueue';

/** A key under `/timesheets`, so that the roster is stored on the phone although the directory is not. */
const ROSTER_QUERY_KEY = ['/timesheets/roster'];

/** Every direct report of a manager. */
export function useRoster() {
  const { employeeId: managerId } = useCurrentUser();
  const enabled = useAccess(ACCESS.groupTimesheets);
  return usePagedQuery(ROSTER_QUERY_KEY, (cursor, signal) => listColleagues({ managerId, cursor }, signal), {
    enabled,
    loadsAllPages: true,
  });
}

export function useTeamHours(range: { from: string; to: string }, options?: { loadsAllPages: boolean }) {
  return usePagedQuery(
    getListTeamHoursQueryKey(range),
    (cursor, signal) => listTeamHours({ ...range, cursor }, signal),
    options,
  );
}

/** What each direct report has on `date`, on the server and in the offline queue. `isKnown` is false until loaded. */
export function useLoggedHours(date: string) {
  const query = useTeamHours({ from: date, to: date }, { loadsAllPages: true });
  const hoursById = new Map(query.items.map(({ id, hours }) => [id, hours]));
  const pendingEntries = useQueueItems(groupEntryKind)
    .filter(({ status, payload }) => status === 'pending' && payload.date === date)
    .flatMap(({ payload }) => payload.entries);
  for (const { employeeId, hours } of pendingEntries) {
    hoursById.set(employeeId, (hoursById.get(employeeId) ?? 0) + hours);
  }
  return { hoursById, isKnown: query.isLoaded && !query.hasNextPage };
}
