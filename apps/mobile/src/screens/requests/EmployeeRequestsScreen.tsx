import { useGetEmployee } from '@crewfold/api-client';
import { useState } from 'react';

import { Screen } from '../../components';
import type { RequestStackParamList } from '../../navigation/RequestStack';
import type { DomainScreenProps } from '../../navigation/types';
import { KindFilter, StatusFilter, type KindFilterValue, type StatusFilterValue } from './components/RequestFilters';
import { RequestList } from './components/RequestList';

export function EmployeeRequestsScreen({ route }: DomainScreenProps<RequestStackParamList, 'EmployeeRequests'>) {
  const { employeeId } = route.params;
  const [kind, setKind] = useState<KindFilterValue>();
  const [status, setStatus] = useState<StatusFilterValue>();
  return (
    <Screen
      title="Requests"
      subtitle={useGetEmployee(employeeId).data?.name}
      isScrollable={false}
      actions={<KindFilter value={kind} onChange={setKind} />}
      toolbar={<StatusFilter value={status} onChange={setStatus} />}
    >
      <RequestList
        params={{ employeeId, kind, status }}
        isFiltered={Boolean(kind ?? status)}
        empty={{ icon: 'inbox-outline', title: 'No requests yet', message: 'What they ask for will appear here.' }}
      />
    </Screen>
  );
}
