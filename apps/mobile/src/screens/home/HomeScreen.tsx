import { useGetHome } from '@crewfold/api-client';

import { Notice, RowGroup, Screen } from '../../components';
import { ApprovalsRow } from './ApprovalsRow';
import { Greeting } from './Greeting';
import { ModuleTiles } from './ModuleTiles';

export function HomeScreen() {
  const query = useGetHome();
  const home = query.data;
  return (
    <Screen onRefresh={query.refetch}>
      <Greeting />
      {query.error && (
        <Notice
          tone="warning"
          message="Couldn't update your day."
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      <RowGroup>{home?.approvals && home.approvals.count > 0 && <ApprovalsRow approvals={home.approvals} />}</RowGroup>
      <ModuleTiles home={home} />
    </Screen>
  );
}
