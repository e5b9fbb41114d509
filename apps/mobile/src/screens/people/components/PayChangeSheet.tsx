import { updateEmployee, type Employee } from '@crewfold/api-client';
import { z } from 'zod';

import { FormSheet, MonthField } from '../../../components';
import { useFormat } from '../../../hooks';
import { requireChoice } from '../../../utils/fieldSchemas';
import { getPayDefaults, PAY_SCHEMAS } from '../payFields';
import { useEmployeeForm } from '../useEmployeeForm';
import { PayFields } from './PayFields';

const schema = z.object({ ...PAY_SCHEMAS, payEffectiveMonth: requireChoice('Choose a month') });

export interface EmployeeSheetProps {
  employee: Employee;
  isOpen: boolean;
  onClose: () => void;
}

export function PayChangeSheet({ employee, ...sheetProps }: EmployeeSheetProps) {
  const currentMonth = useFormat().currentMonth();
  const joinMonth = employee.joinDate?.slice(0, 7) ?? currentMonth;
  const form = useEmployeeForm({
    schema,
    defaultValues: {
      ...getPayDefaults(employee),
      payEffectiveMonth: joinMonth > currentMonth ? joinMonth : currentMonth,
    },
    send: (values) => updateEmployee(employee.id, values),
    successMessage: 'Pay saved',
    onSuccess: sheetProps.onClose,
  });
  return (
    <FormSheet {...sheetProps} title="Change pay" subtitle={employee.name} form={form} submitLabel="Save pay">
      <PayFields control={form.control} />
      <MonthField
        control={form.control}
        name="payEffectiveMonth"
        label="From"
        minMonth={joinMonth}
        hint="Applies until the next change. Posted payslips stay as they are."
      />
    </FormSheet>
  );
}
