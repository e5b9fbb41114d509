import type { HomeApprovals } from '@crewfold/api-client';

import { Row } from '../../components';
import { useFormat } from '../../hooks';
import { formatCount } from '../../utils/numbers';

export function ApprovalsRow({
  approvals: { count, oldestAt },
  onPress,
}: {
  approvals: HomeApprovals;
  onPress?: () => void;
}) {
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
      onPress={onPress}
    />
  );
}
