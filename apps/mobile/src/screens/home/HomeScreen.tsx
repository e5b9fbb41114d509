import { useGetHome } from '@crewfold/api-client';

import { Notice, RowGroup, Screen } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess } from '../../hooks';
import { AttendanceCard } from '../attendance/components/AttendanceCard';
import { QueuedShiftCard } from '../attendance/components/QueuedShiftCard';
import { useQueuedShift } from '../attendance/hooks/useQueuedShift';
import { NextMeetingRow } from '../meetings/components/NextMeetingRow';
import { RejectedEntriesRow } from '../timesheets/components/RejectedEntriesRow';
import { ApprovalsRow } from './ApprovalsRow';
import { Greeting } from './Greeting';
import { ModuleTiles } from './ModuleTiles';
import { SetupChecklist } from './SetupChecklist';

export function HomeScreen() {
  const query = useGetHome();
  const { data: home, error, isLoading, isPaused, refetch } = query;
  const queuedShift = useQueuedShift(query);
  const hasAttendance = useAccess(ACCESS.attendance);
  const hasTimesheets = useAccess(ACCESS.timesheets);
  return (
    <Screen onRefresh={refetch}>
      <Greeting />
      {error && !isPaused && (
        <Notice
          tone="warning"
          message="Couldn't update your day."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      {!home && isPaused && <Notice message="Your day appears here once you're back online." />}
      {home && <SetupChecklist figures={home.figures} />}
      {hasAttendance && queuedShift && <QueuedShiftCard shift={queuedShift} />}
      {hasAttendance && !queuedShift && (home?.attendance || isLoading) && (
        <AttendanceCard summary={home?.attendance} />
      )}
      {hasTimesheets && <RejectedEntriesRow />}
      <RowGroup>
        {home?.approvals && home.approvals.count > 0 && <ApprovalsRow approvals={home.approvals} />}
        {home?.nextMeeting && <NextMeetingRow meeting={home.nextMeeting} />}
      </RowGroup>
      <ModuleTiles home={home} />
    </Screen>
  );
}
