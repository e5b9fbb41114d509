import { adjustLeaveBalance, type LeaveBalance } from '@crewfold/api-client';
import { z } from 'zod';

import { ChoiceField, FormSheet, NumberField, TextField, toOptions } from '../../../components';
import { BALANCE_PATHS } from '../../../constants/stalePaths';
import { useApiForm } from '../../../hooks';
import { requireNumber, requireText } from '../../../utils/fieldSchemas';

const DIRECTION_OPTIONS = toOptions({ add: 'Add days', remove: 'Remove days' });

const schema = z.object({
  type: z.string(),
  direction: z.enum(['add', 'remove']),
  days: requireNumber('Enter the days', { min: 0.001, max: 999, maxDecimals: 5 }),
  reason: requireText('Enter a reason', 500),
});

interface AdjustmentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  employeeId: string;
  balances: LeaveBalance[];
}

export function AdjustmentSheet({ employeeId, balances, ...sheetProps }: AdjustmentSheetProps) {
  const form = useApiForm({
    schema,
    defaultValues: { type: 'annual', direction: 'add', days: '', reason: '' },
    send: ({ direction, days, ...values }, { id }) =>
      adjustLeaveBalance({ id, employeeId, days: direction === 'add' ? days : -days, ...values }),
    invalidates: BALANCE_PATHS,
    successMessage: 'Balance adjusted',
    onSuccess: sheetProps.onClose,
  });
  const { control } = form;
  const typeOptions = balances.filter(({ isPaid }) => isPaid).map(({ type, name }) => ({ value: type, label: name }));
  return (
    <FormSheet {...sheetProps} title="Adjust balance" form={form} submitLabel="Save adjustment">
      <ChoiceField control={control} name="type" label="Leave type" options={typeOptions} />
      <ChoiceField control={control} name="direction" label="Change" options={DIRECTION_OPTIONS} />
      <NumberField control={control} name="days" label="Days" returnKeyType="next" />
      <TextField control={control} name="reason" label="Reason" hint="The employee sees this in their history." />
    </FormSheet>
  );
}
