import { getListAttendanceEventsQueryKey, listAttendanceEvents, type AttendanceEvent } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, PagedList, Screen } from '../../components';
import { useFormat, usePagedQuery } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useQueueItems } from '../../services/queue';
import { mergeEntries } from './attendanceEntries';
import { attendanceKind } from './attendanceQueue';
import { EventRow } from './components/EventRow';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'accepted', label: 'Accepted' },
  { value: 'rejected', label: 'Rejected' },
] as const;

export function AttendanceHistoryScreen({ route }: DomainScreenProps<AttendanceStackParamList, 'AttendanceHistory'>) {
  const employeeId = route.params?.employeeId;
  const format = useFormat();
  const [status, setStatus] = useState<AttendanceEvent['status']>();
  const query = usePagedQuery(getListAttendanceEventsQueryKey({ status, employeeId }), (cursor, signal) =>
    listAttendanceEvents({ status, employeeId, cursor }, signal),
  );
  const queueItems = useQueueItems(attendanceKind).filter(
    (item) => !employeeId && (status === undefined || item.status === status),
  );

  return (
    <Screen
      title="History"
      isScrollable={false}
      toolbar={<FilterChips label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={{ ...query, items: mergeEntries(query.items, queueItems) }}
        isFiltered={status !== undefined}
        getGroupTitle={(entry) => format.relativeDate(format.dateOf(entry.at))}
        renderItem={(entry) => <EventRow entry={entry} headingDate={format.dateOf(entry.at)} />}
        empty={{
          icon: 'history',
          title: 'No check-ins yet',
          message: 'Each check-in and check-out will be listed here.',
        }}
      />
    </Screen>
  );
}
