import { recordManualShift } from '@crewfold/api-client';

import { Card, EmployeeField, FormScreen } from '../../components';
import { useApiForm, useFormat } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { requireRecord } from '../../utils/fieldSchemas';
import { ShiftFields } from './components/ShiftFields';
import { getShiftDefaults, shiftSchema } from './shiftForm';

const schema = shiftSchema.extend({ employeeId: requireRecord('Choose a person') });

export function ManualShiftScreen({ navigation, route }: DomainScreenProps<AttendanceStackParamList, 'ManualShift'>) {
  const format = useFormat();
  const { employeeId, roles } = useCurrentUser();
  const form = useApiForm({
    schema,
    defaultValues: { ...getShiftDefaults(route.params, format.today()), employeeId: route.params.employee ?? null },
    send: (values, { id }) => recordManualShift({ id, ...values }),
    invalidates: ['/attendance', '/home'],
    successMessage: 'Attendance recorded',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen title="Record attendance" form={form} submitLabel="Save attendance">
      <Card>
        <EmployeeField
          control={form.control}
          name="employeeId"
          label="Person"
          filter={roles.includes('hr') ? undefined : { managerId: employeeId }}
        />
      </Card>
      <ShiftFields control={form.control} />
    </FormScreen>
  );
}
