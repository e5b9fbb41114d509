import { getListLeaveAllocationsQueryKey, listLeaveAllocations } from '@crewfold/api-client';

import { IconButton, PagedList, Row, Screen } from '../../components';
import { useFormat, usePagedQuery } from '../../hooks';
import type { LeaveStackParamList } from '../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/numbers';
import { formatSignedDays, getLeaveAppearance } from './leaveText';

export function AllocationsScreen({ navigation }: DomainScreenProps<LeaveStackParamList, 'Allocations'>) {
  const format = useFormat();
  const query = usePagedQuery(getListLeaveAllocationsQueryKey(), (cursor, signal) =>
    listLeaveAllocations({ cursor }, signal),
  );
  const openForm = () => navigation.navigate('AllocationForm');
  return (
    <Screen
      title="Allocations"
      isScrollable={false}
      actions={<IconButton icon="plus" label="New allocation" variant="solid" onPress={openForm} />}
    >
      <PagedList
        query={query}
        renderItem={({ type, typeName, reason, days, employeeCount, createdAt }) => (
          <Row
            {...getLeaveAppearance(type)}
            title={reason}
            subtitle={`${typeName} · ${formatCount(employeeCount, 'person', 'people')} · ${format.date(format.dateOf(createdAt), 'short')}`}
            value={formatSignedDays(days)}
          />
        )}
        empty={{
          icon: 'account-multiple-plus-outline',
          title: 'No allocations yet',
          message: 'Give extra days to everyone, a department or chosen people, on top of their yearly days.',
          action: { label: 'Allocate days', icon: 'plus', onPress: openForm },
        }}
      />
    </Screen>
  );
}
