import type { HomeApprovals } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components';
import { useFormat } from '../../hooks';
import { formatCount } from '../../utils/numbers';

export function ApprovalsRow({ approvals: { count, oldestAt } }: { approvals: HomeApprovals }) {
  const navigation = useNavigation();
  const format = useFormat();
  const oldestDate = oldestAt && format.dateOf(oldestAt);
  return (
    <Row
      icon="inbox-arrow-down-outline"
      accent="warning"
      title={`${formatCount(count, 'request')} to approve`}
      subtitle={
        oldestDate && `Oldest from ${oldestDate === format.today() ? 'today' : format.date(oldestDate, 'weekday')}`
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Requests', params: { scope: 'team' } })}
    />
  );
}
