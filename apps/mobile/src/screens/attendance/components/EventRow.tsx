import { Row, type StatusPillProps } from '../../../components';
import { useFormat } from '../../../hooks';
import type { AttendanceEntry } from '../attendanceEntries';
import { describeEntry, EVENT_TEXT } from '../attendanceText';

export const STATUS_PILLS: Record<AttendanceEntry['status'], StatusPillProps> = {
  accepted: { label: 'Accepted', accent: 'success' },
  rejected: { label: 'Rejected', accent: 'error' },
  pending_sync: { label: 'Pending sync', accent: 'warning' },
};

interface EventRowProps {
  entry: AttendanceEntry;
  /** The date of the heading above the row. An event of another date shows its own. */
  headingDate: string;
}

export function EventRow({ entry, headingDate }: EventRowProps) {
  const format = useFormat();
  const status = STATUS_PILLS[entry.status];
  const time = format.dateOf(entry.at) === headingDate ? format.time(entry.at) : format.dateTime(entry.at);
  return (
    <Row
      icon={entry.type === 'in' ? 'login' : 'logout'}
      accent={status.accent}
      title={`${EVENT_TEXT[entry.type].noun} · ${time}`}
      subtitle={describeEntry(entry) + (entry.isOffline ? ` · synced ${format.dateTime(entry.receivedAt)}` : '')}
      status={status}
    />
  );
}
