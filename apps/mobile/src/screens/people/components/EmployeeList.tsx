import { getListEmployeesQueryKey, listEmployees, type ListEmployeesParams } from '@crewfold/api-client';

import { PagedList, Row, type EmptyStateProps } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import { describePosition, getStatusPill } from '../employment';

const GROUPS = {
  current: {
    params: { status: 'active' },
    empty: { icon: 'account-plus-outline', title: 'No employees yet', message: 'Add your first one with +.' },
  },
  leaving: {
    params: { status: 'active', hasExitDate: true },
    empty: { icon: 'calendar-check', title: 'Nobody is leaving', message: 'People with a last day ahead appear here.' },
  },
  left: {
    params: { status: 'exited' },
    empty: { icon: 'history', title: 'Nobody has left', message: 'Former employees stay here, with their history.' },
  },
} as const satisfies Record<string, { params: ListEmployeesParams; empty: EmptyStateProps }>;

export type EmployeeGroup = keyof typeof GROUPS;
export type PeopleFilter = Pick<ListEmployeesParams, 'search' | 'department'>;

interface EmployeeListProps {
  group: EmployeeGroup;
  filter: PeopleFilter;
  onOpen: (employeeId: string) => void;
}

export function EmployeeList({ group, filter, onOpen }: EmployeeListProps) {
  const format = useFormat();
  const params = { ...GROUPS[group].params, ...filter };
  const query = usePagedQuery(getListEmployeesQueryKey(params), (cursor, signal) =>
    listEmployees({ ...params, cursor }, signal),
  );
  return (
    <PagedList
      query={query}
      isFiltered={Boolean(filter.search ?? filter.department)}
      empty={GROUPS[group].empty}
      renderItem={(employee) => {
        const status = getStatusPill(employee, format.today());
        return (
          <Row
            avatarName={employee.name}
            title={employee.name}
            subtitle={describePosition(employee)}
            status={status.accent === 'success' ? null : status}
            onPress={() => onOpen(employee.id)}
          />
        );
      }}
    />
  );
}
