import type { LeaveBalance } from '@crewfold/api-client';

import { Icon, Row, RowGroup } from '../../../components';
import { formatDays, formatNumber } from '../../../utils/numbers';
import { getLeaveAppearance } from '../leaveText';

function describeBalance({ takenDays, pendingDays }: LeaveBalance): string {
  const taken = `${formatNumber(takenDays)} taken`;
  if (pendingDays > 0) {
    return `${taken} · ${formatNumber(pendingDays)} pending`;
  }
  return `${taken} this year`;
}

export function BalanceList({ balances, onOpen }: { balances: LeaveBalance[]; onOpen: (type: string) => void }) {
  return (
    <RowGroup>
      {balances.map((balance) => (
        <Row
          key={balance.type}
          {...getLeaveAppearance(balance.type)}
          title={balance.name}
          subtitle={describeBalance(balance)}
          value={balance.isPaid ? formatDays(balance.days) : undefined}
          trailing={balance.isPaid ? <Icon name="chevron-right" color="textSecondary" /> : undefined}
          onPress={balance.isPaid ? () => onOpen(balance.type) : undefined}
        />
      ))}
    </RowGroup>
  );
}
