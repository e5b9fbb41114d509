import { getListReviewEventsQueryKey, listReviewEvents, type ReviewEvent } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, PagedList, Row, Screen } from '../../components';
import { useDisclosure, useFormat, usePagedQuery } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { describeEntry, EVENT_TEXT } from '../attendance/attendanceText';
import { STATUS_PILLS } from '../attendance/components/EventRow';
import { ReviewSheet } from './components/ReviewSheet';
import { buildEventDraft } from './shiftForm';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'rejected', label: 'Rejected' },
  { value: 'accepted', label: 'Recorded offline' },
] as const;

export function ReviewScreen({ navigation }: DomainScreenProps<AttendanceStackParamList, 'Review'>) {
  const currentUser = useCurrentUser();
  const format = useFormat();
  const sheet = useDisclosure();
  const [status, setStatus] = useState<ReviewEvent['status']>();
  const [selectedEvent, setSelectedEvent] = useState<ReviewEvent>();
  const query = usePagedQuery(getListReviewEventsQueryKey({ status }), (cursor, signal) =>
    listReviewEvents({ status, cursor }, signal),
  );

  const canRecord = selectedEvent?.status === 'rejected' && selectedEvent.employeeId !== currentUser.employeeId;

  function openManualShift({ employeeId, employeeName, type, shiftDate, at }: ReviewEvent) {
    sheet.close();
    const employee = { id: employeeId, name: employeeName };
    navigation.navigate('ManualShift', { ...buildEventDraft(type, shiftDate, format.time(at)), employee });
  }

  return (
    <Screen
      title="Review selfies"
      isScrollable={false}
      toolbar={<FilterChips label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={query}
        isFiltered={status !== undefined}
        getGroupTitle={(event) => format.relativeDate(format.dateOf(event.receivedAt))}
        renderItem={(event) => (
          <Row
            avatarName={event.employeeName}
            title={event.employeeName}
            subtitle={`${EVENT_TEXT[event.type].noun} ${format.time(event.at)} · ${describeEntry(event)}`}
            status={STATUS_PILLS[event.status]}
            onPress={() => {
              setSelectedEvent(event);
              sheet.open();
            }}
          />
        )}
        empty={{
          icon: 'face-recognition',
          title: 'Nothing to review',
          message: 'Rejected check-ins, and those recorded offline, will be listed here.',
        }}
      />
      {selectedEvent && (
        <ReviewSheet
          event={selectedEvent}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          onRecord={canRecord ? () => openManualShift(selectedEvent) : undefined}
        />
      )}
    </Screen>
  );
}
