import { getListEmployeeHistoryQueryKey, listEmployeeHistory, useGetEmployee } from '@crewfold/api-client';

import { Screen } from '../../components';
import { usePagedQuery } from '../../hooks';
import type { PeopleStackParamList } from '../../navigation/PeopleStack';
import type { DomainScreenProps } from '../../navigation/types';
import { AuditEntryList } from '../admin/components/AuditEntryList';

export function PersonHistoryScreen({ route }: DomainScreenProps<PeopleStackParamList, 'PersonHistory'>) {
  const { employeeId } = route.params;
  const { data: employee } = useGetEmployee(employeeId);
  const query = usePagedQuery(getListEmployeeHistoryQueryKey(employeeId), (cursor, signal) =>
    listEmployeeHistory(employeeId, { cursor }, signal),
  );
  return (
    <Screen title="History" subtitle={employee?.name} isScrollable={false}>
      <AuditEntryList query={query} hasSubjects={false} />
    </Screen>
  );
}
