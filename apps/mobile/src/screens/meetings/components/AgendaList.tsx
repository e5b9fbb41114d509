import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatMeetingTime, type DayAgenda } from '../agenda';

export function AgendaList({ agenda, onSchedule }: { agenda: DayAgenda; onSchedule: () => void }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { holidays, leave, meetings } = agenda;
  return (
    <RowGroup>
      {holidays.map(({ id, name }) => (
        <Row key={id} icon="party-popper" accent="orange" title={name} subtitle="Holiday" />
      ))}
      {leave.map(({ id, typeName, from, to, halfDay }) => (
        <Row
          key={id}
          icon="beach"
          accent="success"
          title="On leave"
          subtitle={`${typeName} · ${halfDay ? 'Half day' : format.dateRange(from, to)}`}
          onPress={() => navigation.navigate('Request', { screen: 'RequestDetail', params: { id } })}
        />
      ))}
      {meetings.map((meeting) => (
        <Row
          key={meeting.id}
          icon="account-group-outline"
          title={meeting.title}
          subtitle={[formatMeetingTime(meeting, format), meeting.location].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Meetings', { screen: 'MeetingDetail', params: { id: meeting.id } })}
        />
      ))}
      {holidays.length + leave.length + meetings.length === 0 && (
        <Row
          icon="calendar-plus"
          accent="slate"
          title="Nothing planned"
          subtitle="Schedule a meeting for this day"
          onPress={onSchedule}
        />
      )}
    </RowGroup>
  );
}
