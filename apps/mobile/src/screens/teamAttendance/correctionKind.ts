import {
  approveAttendanceCorrection,
  cancelAttendanceCorrection,
  refuseAttendanceCorrection,
} from '@crewfold/api-client';

import { ACCESS } from '../../constants/access';
import type { RequestKindDefinition } from '../requests/types';

const APPEARANCE = { icon: 'clock-edit-outline', accent: 'blue' } as const;

export const correctionKind: RequestKindDefinition = {
  kind: 'correction',
  label: 'Attendance correction',
  access: ACCESS.attendance,
  form: {
    ...APPEARANCE,
    description: 'A missed check-in or check-out',
    open: (navigation) => navigation.navigate('Attendance', { screen: 'CorrectionForm' }),
  },
  describe({ id, correction, startDate }, format) {
    if (!correction) {
      throw new Error(`correction request ${id} has no correction values`);
    }
    const { checkInTime, checkOutTime } = correction;
    return {
      ...APPEARANCE,
      title: 'Correction',
      extent: `${checkInTime} to ${checkOutTime}`,
      details: [
        { label: 'Date', value: format.date(startDate, 'weekday') },
        { label: 'Check-in', value: checkInTime },
        { label: 'Check-out', value: checkOutTime <= checkInTime ? `${checkOutTime}, the next day` : checkOutTime },
      ],
    };
  },
  approve: approveAttendanceCorrection,
  refuse: refuseAttendanceCorrection,
  cancel: cancelAttendanceCorrection,
};
