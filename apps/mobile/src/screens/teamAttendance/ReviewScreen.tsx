import { getListReviewEventsQueryKey, listReviewEvents, type ReviewEvent } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, PagedList, Row, Screen } from '../../components';
import { useDisclosure, useFormat, usePagedQuery } from '../../hooks';
import { describeEntry, EVENT_TEXT } from '../attendance/attendanceText';
import { STATUS_PILLS } from '../attendance/components/EventRow';
import { ReviewSheet } from './components/ReviewSheet';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'rejected', label: 'Rejected' },
  { value: 'accepted', label: 'Recorded offline' },
] as const;

export function ReviewScreen() {
  const format = useFormat();
  const sheet = useDisclosure();
  const [status, setStatus] = useState<ReviewEvent['status']>();
  const [selectedEvent, setSelectedEvent] = useState<ReviewEvent>();
  const query = usePagedQuery(getListReviewEventsQueryKey({ status }), (cursor, signal) =>
    listReviewEvents({ status, cursor }, signal),
  );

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
      {selectedEvent && <ReviewSheet event={selectedEvent} isOpen={sheet.isOpen} onClose={sheet.close} />}
    </Screen>
  );
}
