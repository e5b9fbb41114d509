import { useGetHome } from '@crewfold/api-client';

import {
  Button,
  Columns,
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
import { useFormat } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import type { AttendanceState, QueuedShift } from './attendanceState';
import { EVENT_TEXT } from './attendanceText';
import { EventRow } from './components/EventRow';
import { SiteCard } from './components/SiteCard';
import { WeekCard } from './components/WeekCard';
import { useAttendanceState } from './hooks/useAttendanceState';
import { useGeofences } from './hooks/useGeofences';
import { useQueuedShift } from './hooks/useQueuedShift';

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

function QueuedSection({ shift }: { shift: QueuedShift }) {
  const today = useFormat().today();
  return (
    <RowGroup>
      <Row
        icon="cloud-off-outline"
        accent="slate"
        title="Your hours didn't load"
        subtitle="You can still check in or out. It's verified when it syncs."
      />
      {shift.entries.map((entry) => (
        <EventRow key={entry.id} entry={entry} headingDate={today} />
      ))}
    </RowGroup>
  );
}

export function AttendanceScreen({ navigation }: DomainScreenProps<AttendanceStackParamList, 'AttendanceHome'>) {
  const { isFaceEnrolled } = useCurrentUser();
  // Home's copy of the summary is the cached one, so this screen opens offline and never disagrees with Home.
  const home = useGetHome();
  const geofences = useGeofences();
  const state = useAttendanceState(home.data?.attendance);
  const queuedShift = useQueuedShift(home);
  const nextTypes = state ? [state.nextType] : queuedShift?.nextTypes;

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
        nextTypes && (
          <Columns>
            {nextTypes.map((type) => (
              <Button
                key={type}
                icon={nextTypes.length === 1 ? 'face-recognition' : undefined}
                label={EVENT_TEXT[type].action}
                onPress={() => navigation.navigate('CheckIn', { type })}
              />
            ))}
          </Columns>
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
      {queuedShift ? (
        <QueuedSection shift={queuedShift} />
      ) : (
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
      )}
    </Screen>
  );
}
