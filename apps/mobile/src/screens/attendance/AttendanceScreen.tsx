import { useGetHome } from '@crewfold/api-client';

import {
  Button,
  IconButton,
  NotAllowedState,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  SkeletonRows,
} from '../../components';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import type { AttendanceState } from './attendanceState';
import { EVENT_TEXT } from './attendanceText';
import { EventRow } from './components/EventRow';
import { SiteCard } from './components/SiteCard';
import { WeekCard } from './components/WeekCard';
import { useAttendanceState } from './hooks/useAttendanceState';
import { useGeofences } from './hooks/useGeofences';

function TodaySection({ state }: { state: AttendanceState }) {
  const { openCheckIn, today } = state;
  const isOvernight = openCheckIn && !state.entries.some((entry) => entry.id === openCheckIn.id);
  const entries = isOvernight ? [...state.entries, openCheckIn] : state.entries;
  return (
    <Section title="Today">
      <RowGroup>
        {entries.map((entry) => (
          <EventRow key={entry.id} entry={entry} headingDate={today} />
        ))}
        {entries.length === 0 && (
          <Row
            icon="clock-outline"
            accent="slate"
            title="Nothing recorded yet"
            subtitle="Check in when you arrive on site."
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function AttendanceScreen({ navigation }: DomainScreenProps<AttendanceStackParamList, 'AttendanceHome'>) {
  const { isFaceEnrolled } = useCurrentUser();
  // Home's copy of the summary is always cached, so this screen opens offline and never disagrees with Home.
  const home = useGetHome();
  const geofences = useGeofences();
  const state = useAttendanceState(home.data?.attendance);

  return (
    <Screen
      title="Attendance"
      actions={
        <>
          <IconButton icon="calendar-month-outline" label="My month" onPress={() => navigation.navigate('Month')} />
          <IconButton icon="history" label="History" onPress={() => navigation.navigate('AttendanceHistory')} />
        </>
      }
      onRefresh={() => Promise.all([home.refetch(), geofences.refetch()])}
      footer={
        state && (
          <Button
            icon="face-recognition"
            label={EVENT_TEXT[state.nextType].action}
            onPress={() => navigation.navigate('CheckIn', { type: state.nextType })}
          />
        )
      }
    >
      {!isFaceEnrolled && (
        <Notice
          message="Enrol your face before your first check-in."
          action={{ label: 'Enrol', onPress: () => navigation.navigate('FaceEnrolment') }}
        />
      )}
      <SiteCard geofences={geofences} />
      <QueryView query={home}>
        {({ attendance }) => {
          if (!state) {
            return attendance ? <SkeletonRows rowCount={3} /> : <NotAllowedState />;
          }
          return (
            <>
              <WeekCard week={state.week} today={state.today} />
              <TodaySection state={state} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
