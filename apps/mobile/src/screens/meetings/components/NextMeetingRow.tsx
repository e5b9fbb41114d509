import type { MeetingSummary } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { Row } from '../../../components';
import { useFormat, useNow, type Format } from '../../../hooks';
import { formatMeetingTime } from '../agenda';

function describeSchedule(meeting: MeetingSummary, now: number, format: Format): string {
  if (now >= Date.parse(meeting.end)) {
    return `Ended ${format.dateTime(meeting.end)}`;
  }
  if (now >= Date.parse(meeting.start)) {
    return `Happening now · until ${format.time(meeting.end)}`;
  }
  const date = format.dateOf(meeting.start);
  return date === format.today()
    ? `Next meeting · ${formatMeetingTime(meeting, format)}`
    : `Next meeting · ${format.dateTime(meeting.start)}`;
}

export function NextMeetingRow({ meeting }: { meeting: MeetingSummary }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="account-group"
      accent="cyan"
      title={meeting.title}
      subtitle={describeSchedule(meeting, useNow(), useFormat())}
      onPress={() => navigation.navigate('Meetings', { screen: 'MeetingDetail', params: { id: meeting.id } })}
    />
  );
}
