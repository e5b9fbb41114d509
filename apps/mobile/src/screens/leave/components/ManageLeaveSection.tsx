import { createColleagueSource, RecordPickerSheet, Row, RowGroup, Section } from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { LeaveStackParamList } from '../../../navigation/LeaveStack';
import type { DomainScreenProps } from '../../../navigation/types';

export function ManageLeaveSection({
  navigation,
}: Pick<DomainScreenProps<LeaveStackParamList, 'LeaveHome'>, 'navigation'>) {
  const employeeSheet = useDisclosure();
  return (
    <Section title="Manage">
      <RowGroup>
        <Row
          icon="tune-variant"
          accent="indigo"
          title="Leave types"
          subtitle="Yearly days and carry-forward"
          onPress={() => navigation.navigate('LeaveTypes')}
        />
        <Row
          icon="account-search-outline"
          accent="blue"
          title="Employee balances"
          subtitle="See or adjust one person's days"
          onPress={employeeSheet.open}
        />
        <Row
          icon="account-multiple-plus-outline"
          accent="success"
          title="Allocations"
          subtitle="Give extra days to many people"
          onPress={() => navigation.navigate('Allocations')}
        />
      </RowGroup>
      <RecordPickerSheet
        title="Employee"
        isOpen={employeeSheet.isOpen}
        onClose={employeeSheet.close}
        source={createColleagueSource()}
        onPick={({ id }) => navigation.navigate('EmployeeBalances', { employeeId: id })}
      />
    </Section>
  );
}
