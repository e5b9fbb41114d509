import { useGetWorkingCalendar, useListLeaveBalances } from '@crewfold/api-client';

import { Button, QueryView, Row, RowGroup, Screen } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess, useFormat } from '../../hooks';
import type { LeaveStackParamList } from '../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../navigation/types';
import { buildBalanceHero } from './balanceHero';
import { BalanceList } from './components/BalanceList';
import { ManageLeaveSection } from './components/ManageLeaveSection';

export function LeaveHomeScreen({ navigation }: DomainScreenProps<LeaveStackParamList, 'LeaveHome'>) {
  const format = useFormat();
  const isHr = useAccess(ACCESS.people);
  const query = useListLeaveBalances();
  const nextHoliday = useGetWorkingCalendar().data?.holidays.find(({ date }) => date >= format.today());
  return (
    <Screen
      title="Leave"
      hero={buildBalanceHero(query.data?.results.find(({ type }) => type === 'annual'))}
      onRefresh={query.refetch}
      footer={<Button label="Request leave" icon="plus" onPress={() => navigation.navigate('LeaveForm')} />}
    >
      <QueryView query={query}>
        {({ results }) => (
          <BalanceList balances={results} onOpen={(type) => navigation.navigate('LeaveMovements', { type })} />
        )}
      </QueryView>
      <RowGroup>
        <Row
          icon="party-popper"
          accent="pink"
          title="Holidays"
          subtitle={
            nextHoliday ? `Next: ${nextHoliday.name}, ${format.date(nextHoliday.date)}` : 'Days off for everyone'
          }
          onPress={() => navigation.navigate('Holidays')}
        />
      </RowGroup>
      {isHr && <ManageLeaveSection navigation={navigation} />}
    </Screen>
  );
}
