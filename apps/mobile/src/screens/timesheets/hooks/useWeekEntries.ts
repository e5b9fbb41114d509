import { getListTimesheetEntriesQueryKey, listTimesheetEntries, type TimesheetEntry } from '@crewfold/api-client';

import { usePagedQuery } from '../../../hooks';
import { useQueueItems } from '../../../services/queue';
import { useCurrentUser } from '../../../store/sessionStore';
import { getWeekRange } from '../../../utils/dates';
import { quickEntryKind } from '../timesheetQueue';

export type WeekEntry = Omit<TimesheetEntry, 'syncedToSheet'> & { isPending?: boolean };

/** An employee's entries in the week of `date`. The user's own include those that wait in the offline queue. */
export function useWeekEntries(employeeId: string, date: string) {
  const isOwn = useCurrentUser().employeeId === employeeId;
  const queueItems = useQueueItems(quickEntryKind);
  const params = { employeeId, ...getWeekRange(date) };
  const query = usePagedQuery(
    getListTimesheetEntriesQueryKey(params),
    (cursor, signal) => listTimesheetEntries({ ...params, cursor }, signal),
    { loadsAllPages: true },
  );
  const pendingEntries = queueItems
    .filter(({ status, payload }) => isOwn && status === 'pending' && getWeekRange(payload.date).from === params.from)
    .filter(({ id }) => !query.items.some((entry) => entry.id === id))
    .map(({ id, payload: { work, ...values } }): WeekEntry => {
      return { id, employeeId, source: 'quick', isPending: true, ...work, ...values };
    });
  const entries: WeekEntry[] = [...pendingEntries, ...query.items];
  return { query, entries };
}

export type WeekEntries = ReturnType<typeof useWeekEntries>;
