import {
  getListLeaveMovementsQueryKey,
  listLeaveMovements,
  useGetEmployee,
  useListLeaveBalances,
  type LeaveMovement,
} from '@crewfold/api-client';

import { PagedList, Row, Screen, type RowProps } from '../../components';
import { useFormat, usePagedQuery } from '../../hooks';
import type { LeaveStackParamList } from '../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../navigation/types';
import { buildBalanceHero } from './balanceHero';
import { formatSignedDays } from './leaveText';

const KIND_APPEARANCES: Record<LeaveMovement['kind'], Pick<RowProps, 'icon' | 'accent'>> = {
  allocation: { icon: 'calendar-plus-outline', accent: 'success' },
  adjustment: { icon: 'pencil-outline', accent: 'blue' },
  leave: { icon: 'beach', accent: 'primary' },
  overtime: { icon: 'clock-plus-outline', accent: 'warning' },
};

export function LeaveMovementsScreen({ route, navigation }: DomainScreenProps<LeaveStackParamList, 'LeaveMovements'>) {
  const { type, employeeId } = route.params;
  const format = useFormat();
  const employee = useGetEmployee(employeeId ?? '', { query: { enabled: employeeId !== undefined } }).data;
  const balances = useListLeaveBalances(employeeId ? { employeeId } : undefined).data?.results;
  const query = usePagedQuery(getListLeaveMovementsQueryKey({ type, employeeId }), (cursor, signal) =>
    listLeaveMovements({ type, employeeId, cursor }, signal),
  );
  const openRequest = (id: string) => navigation.push('Request', { screen: 'RequestDetail', params: { id } });

  return (
    <Screen
      title="Balance history"
      subtitle={employee?.name}
      hero={buildBalanceHero(balances?.find((balance) => balance.type === type))}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={({ kind, reason, days, createdAt, requestId }) => (
          <Row
            {...KIND_APPEARANCES[kind]}
            title={reason}
            subtitle={format.date(format.dateOf(createdAt))}
            value={formatSignedDays(days)}
            onPress={requestId ? () => openRequest(requestId) : undefined}
          />
        )}
        empty={{
          icon: 'history',
          title: 'No changes yet',
          message: 'Days that are granted, earned or taken will be listed here.',
        }}
      />
    </Screen>
  );
}
