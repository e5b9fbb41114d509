import { useGetEmployee, useListLeaveBalances } from '@crewfold/api-client';

import { Button, QueryView, Row, RowGroup, Screen } from '../../components';
import { useDisclosure } from '../../hooks';
import type { LeaveStackParamList } from '../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../navigation/types';
import { buildBalanceHero } from './balanceHero';
import { AdjustmentSheet } from './components/AdjustmentSheet';
import { BalanceList } from './components/BalanceList';

export function EmployeeBalancesScreen({
  route,
  navigation,
}: DomainScreenProps<LeaveStackParamList, 'EmployeeBalances'>) {
  const { employeeId } = route.params;
  const query = useListLeaveBalances({ employeeId });
  const balances = query.data?.results ?? [];
  const sheet = useDisclosure();
  return (
    <Screen
      title="Leave"
      subtitle={useGetEmployee(employeeId).data?.name}
      hero={buildBalanceHero(balances.find(({ type }) => type === 'annual'))}
      onRefresh={query.refetch}
      footer={query.data && <Button label="Adjust balance" icon="plus-minus-variant" onPress={sheet.open} />}
    >
      <QueryView query={query}>
        {() => (
          <BalanceList
            balances={balances}
            onOpen={(type) => navigation.navigate('LeaveMovements', { type, employeeId })}
          />
        )}
      </QueryView>
      <RowGroup>
        <Row
          icon="inbox-outline"
          accent="warning"
          title="Requests"
          subtitle="Everything they have asked for"
          onPress={() => navigation.navigate('Request', { screen: 'EmployeeRequests', params: { employeeId } })}
        />
      </RowGroup>
      <AdjustmentSheet isOpen={sheet.isOpen} onClose={sheet.close} employeeId={employeeId} balances={balances} />
    </Screen>
  );
}
