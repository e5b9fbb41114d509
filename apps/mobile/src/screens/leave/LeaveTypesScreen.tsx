import { useListLeaveTypes, type LeaveType } from '@crewfold/api-client';

import { IconButton, Notice, QueryView, Row, RowGroup, Screen } from '../../components';
import type { LeaveStackParamList } from '../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatDays, formatNumber } from '../../utils/numbers';
import { getLeaveAppearance } from './leaveText';

function describeAllowance({ isPaid, isAllocated, yearlyDays, carryForwardCap }: LeaveType): string {
  if (!isAllocated) {
    return isPaid ? 'Earned from overtime, never expires' : 'No balance, deducted from pay';
  }
  if (yearlyDays === 0) {
    return 'No yearly days set';
  }
  const allowance = `${formatDays(yearlyDays)} a year`;
  if (carryForwardCap === null) {
    return `${allowance} · all carry over`;
  }
  return `${allowance} · ${carryForwardCap === 0 ? 'none' : formatNumber(carryForwardCap)} carry over`;
}

export function LeaveTypesScreen({ navigation }: DomainScreenProps<LeaveStackParamList, 'LeaveTypes'>) {
  const query = useListLeaveTypes();
  return (
    <Screen
      title="Leave types"
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon="plus"
          label="New leave type"
          variant="solid"
          onPress={() => navigation.navigate('LeaveTypeForm')}
        />
      }
    >
      <QueryView query={query}>
        {({ results }) => (
          <>
            <RowGroup>
              {results.map((leaveType) => (
                <Row
                  key={leaveType.id}
                  {...getLeaveAppearance(leaveType.code)}
                  title={leaveType.name}
                  subtitle={describeAllowance(leaveType)}
                  onPress={() => navigation.navigate('LeaveTypeForm', { id: leaveType.id })}
                />
              ))}
            </RowGroup>
            <Notice message="Yearly days are granted automatically on 1 January. People who join later get their share of the year." />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
