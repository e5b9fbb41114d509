import { updateEmployee } from '@crewfold/api-client';
import { z } from 'zod';

import { FormSheet, MoneyField, TextField } from '../../../components';
import { allowText } from '../../../utils/fieldSchemas';
import { optionalAmountSchema, toAmountText } from '../payFields';
import { useEmployeeForm } from '../useEmployeeForm';
import type { EmployeeSheetProps } from './PayChangeSheet';

const schema = z.object({ iban: allowText(50), openingGratuity: optionalAmountSchema });

export function BankDetailsSheet({ employee, ...sheetProps }: EmployeeSheetProps) {
  const form = useEmployeeForm({
    schema,
    defaultValues: { iban: employee.iban, openingGratuity: toAmountText(employee.openingGratuity) },
    send: (values) => updateEmployee(employee.id, values),
    successMessage: 'Details saved',
    onSuccess: sheetProps.onClose,
  });
  return (
    <FormSheet
      {...sheetProps}
      title="Bank and gratuity"
      subtitle={employee.name}
      form={form}
      submitLabel="Save details"
    >
      <TextField control={form.control} name="iban" label="IBAN" autoCapitalize="characters" autoCorrect={false} />
      <MoneyField
        control={form.control}
        name="openingGratuity"
        label="Opening gratuity"
        hint="What they had accrued before your first payroll in Crewfold."
      />
    </FormSheet>
  );
}
