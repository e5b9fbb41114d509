import { createPayrollRun, type PayrollRun } from '@crewfold/api-client';
import { z } from 'zod';

import { FormSheet, MonthField } from '../../../components';
import { PAYROLL_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useFormat } from '../../../hooks';
import { requireChoice } from '../../../utils/fieldSchemas';

const schema = z.object({ month: requireChoice('Choose a month') });

interface MonthEndSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onCalculated: (run: PayrollRun) => void;
}

export function MonthEndSheet({ isOpen, onClose, onCalculated }: MonthEndSheetProps) {
  const currentMonth = useFormat().currentMonth();
  const form = useApiForm({
    schema,
    defaultValues: { month: currentMonth },
    send: (values) => createPayrollRun(values),
    invalidates: PAYROLL_PATHS,
    fieldByErrorCode: { already_posted: 'month' },
    onSuccess: (run) => {
      onClose();
      onCalculated(run);
    },
  });

  return (
    <FormSheet title="Run month end" isOpen={isOpen} onClose={onClose} form={form} submitLabel="Calculate draft">
      <MonthField
        control={form.control}
        name="month"
        label="Month"
        maxMonth={currentMonth}
        hint="Works out payslips and gratuity. Employees see nothing until you post the draft."
      />
    </FormSheet>
  );
}
