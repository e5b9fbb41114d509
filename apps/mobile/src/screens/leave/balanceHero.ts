import type { LeaveBalance } from '@crewfold/api-client';

import type { HeroProps } from '../../components';
import { formatDays, formatNumber } from '../../utils/numbers';
import { getLeaveTitle } from './leaveText';

/** `balance` is undefined while it loads. */
export function buildBalanceHero(balance: LeaveBalance | undefined): HeroProps {
  return {
    label: balance ? `${getLeaveTitle(balance.name)} balance` : 'Balance',
    value: balance && formatDays(balance.days),
    figures: [
      { label: 'Taken this year', value: balance && formatNumber(balance.takenDays) },
      { label: 'Pending', value: balance && formatNumber(balance.pendingDays) },
      ...(balance?.yearlyDays ? [{ label: 'Days a year', value: formatNumber(balance.yearlyDays) }] : []),
    ],
  };
}
