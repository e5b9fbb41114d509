import { useGetHome } from '@crewfold/api-client';

import { Notice, RowGroup, Screen, Skeleton } from '../../components';
import { AttendanceCard } from '../attendance/components/AttendanceCard';
import { ApprovalsRow } from './ApprovalsRow';
import { Greeting } from './Greeting';
import { ModuleTiles } from './ModuleTiles';

export function HomeScreen() {
  const { data: home, error, isLoading, isPaused, refetch } = useGetHome();
  return (
    <Screen onRefresh={refetch}>
      <Greeting />
      {error && !isPaused && (
        <Notice tone="warning" message="Couldn't update your day." action={{ label: 'Retry', onPress: () => void refetch() }} />
      )}
      {!home && isPaused && <Notice message="Your day appears here once you're back online." />}
      {isLoading && <Skeleton height={92} borderRadius={20} />}
      {home?.attendance && <AttendanceCard summary={home.attendance} />}
      <RowGroup>{home?.approvals && home.approvals.count > 0 && <ApprovalsRow approvals={home.approvals} />}</RowGroup>
      <ModuleTiles home={home} />
    </Screen>
  );
}
