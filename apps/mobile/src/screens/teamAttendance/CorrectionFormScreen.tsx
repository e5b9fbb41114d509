import { createAttendanceCorrection } from '@crewfold/api-client';

import { FormScreen } from '../../components';
import { REQUEST_PATHS } from '../../constants/stalePaths';
import { useApiForm, useFormat } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { requireChoice } from '../../utils/fieldSchemas';
import { ApproverCard } from '../requests/components/ApproverCard';
import { ShiftFields } from './components/ShiftFields';
import { getShiftDefaults, shiftSchema } from './shiftForm';

const schema = shiftSchema.extend({ checkOutTime: requireChoice('Choose a time') });

export function CorrectionFormScreen({
  navigation,
  route,
}: DomainScreenProps<AttendanceStackParamList, 'CorrectionForm'>) {
  const format = useFormat();
  const form = useApiForm({
    schema,
    defaultValues: getShiftDefaults(route.params, format.today()),
    send: ({ date, checkInTime, checkOutTime, reason }, { id }) =>
      createAttendanceCorrection({ id, date, checkInTime, checkOutTime, reason }),
    invalidates: REQUEST_PATHS,
    successMessage: 'Request sent',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen title="Correct attendance" form={form} submitLabel="Send request">
      <ShiftFields control={form.control} />
      <ApproverCard />
    </FormScreen>
  );
}
