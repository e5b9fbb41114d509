import {
  approveOvertimeRequest,
  cancelOvertimeRequest,
  refuseOvertimeRequest,
  type OvertimeSummary,
} from '@crewfold/api-client';

import { ACCESS } from '../../constants/access';
import { formatCount, formatDays } from '../../utils/numbers';
import type { RequestKindDefinition } from '../requests/types';

const APPEARANCE = { icon: 'clock-plus-outline', accent: 'warning' } as const;

function describePayment({ compensation, isPaid }: OvertimeSummary, isApproved: boolean): string | null {
  if (compensation !== 'cash' || !isApproved) {
    return null;
  }
  return isPaid ? 'Paid' : 'Waiting for payroll';
}

export const overtimeKind: RequestKindDefinition = {
  kind: 'overtime',
  label: 'Overtime',
  access: ACCESS.leave,
  form: {
    ...APPEARANCE,
    description: 'Extra hours, for pay or time off',
    open: (navigation) => navigation.navigate('Request', { screen: 'OvertimeForm' }),
  },
  describe({ id, overtime, startDate, endDate, status }, format) {
    if (!overtime) {
      throw new Error(`overtime request ${id} has no overtime values`);
    }
    const duration = formatCount(overtime.amount, overtime.unit === 'days' ? 'day' : 'hour');
    const isCash = overtime.compensation === 'cash';
    return {
      ...APPEARANCE,
      title: 'Overtime',
      extent: `${duration}, ${isCash ? 'in cash' : 'as time off'}`,
      details: [
        { label: 'Date', value: format.date(startDate, 'weekday') },
        { label: 'Until', value: endDate === startDate ? null : format.date(endDate, 'weekday') },
        { label: 'Extra time', value: duration },
        { label: 'Compensation', value: isCash ? 'Cash' : `${formatDays(overtime.leaveDays)} off in lieu` },
        { label: 'Payment', value: describePayment(overtime, status === 'approved') },
      ],
    };
  },
  approve: approveOvertimeRequest,
  refuse: refuseOvertimeRequest,
  cancel: cancelOvertimeRequest,
};
