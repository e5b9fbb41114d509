import { approveLeaveRequest, cancelLeaveRequest, refuseLeaveRequest } from '@crewfold/api-client';

import { ACCESS } from '../../constants/access';
import { formatDays } from '../../utils/numbers';
import type { RequestKindDefinition } from '../requests/types';
import { getLeaveAppearance, getLeaveTitle } from './leaveText';

export const leaveKind: RequestKindDefinition = {
  kind: 'leave',
  label: 'Leave',
  access: ACCESS.leave,
  form: {
    ...getLeaveAppearance('annual'),
    description: 'Annual, sick or other time off',
    open: (navigation) => navigation.navigate('Leave', { screen: 'LeaveForm' }),
  },
  describe({ id, leave, startDate, endDate }, format) {
    if (!leave) {
      throw new Error(`leave request ${id} has no leave values`);
    }
    const isSingleDate = startDate === endDate;
    return {
      ...getLeaveAppearance(leave.type),
      title: getLeaveTitle(leave.typeName),
      extent: leave.halfDay && leave.days > 0 ? 'half day' : formatDays(leave.days),
      details: [
        { label: isSingleDate ? 'Date' : 'First day', value: format.date(startDate, 'weekday') },
        { label: 'Last day', value: isSingleDate ? null : format.date(endDate, 'weekday') },
        { label: 'Working days', value: String(leave.days) },
      ],
    };
  },
  approve: approveLeaveRequest,
  refuse: refuseLeaveRequest,
  cancel: cancelLeaveRequest,
};
