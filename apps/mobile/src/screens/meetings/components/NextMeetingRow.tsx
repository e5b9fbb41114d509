import type { MeetingSummary } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Row } from '../../../components';
import { useFormat, useNow, type Format } from '../../../hooks';
import { invalidatePaths } from '../../../utils/queries';
import { formatMeetingTime } from '../agenda';

function describeSchedule(meeting: MeetingSummary, now: number, format: Format): string {
  if (now >= Date.parse(meeting.end)) {
    return `Ended · ${format.dateTime(meeting.end)}`;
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
  const queryClient = useQueryClient();
  const now = useNow();
  const hasEnded = now >= Date.parse(meeting.end);

  useEffect(() => {
    if (hasEnded) {
      void invalidatePaths(queryClient, ['/home']);
    }
  }, [hasEnded, queryClient]);

  return (
    <Row
      icon="account-group"
      accent="cyan"
      title={meeting.title}
      subtitle={describeSchedule(meeting, now, useFormat())}
      onPress={() => navigation.navigate('Meetings', { screen: 'MeetingDetail', params: { id: meeting.id } })}
    />
  );
}
