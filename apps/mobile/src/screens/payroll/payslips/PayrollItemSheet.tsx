import { createPayrollItem, type PayslipDetail } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceField, FormSheet, MoneyField, TextField, toOptions } from '../../../components';
import { PAYROLL_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useFormat } from '../../../hooks';
import { requireNumber, requireText } from '../../../utils/fieldSchemas';

const TYPE_OPTIONS = toOptions({ deduction: 'Deduction', increase: 'Add to pay', decrease: 'Reduce pay' });
const ITEM_TYPES = {
  deduction: { kind: 'deduction', sign: 1, hint: 'Held back from pay, such as an advance or a loan instalment.' },
  increase: { kind: 'adjustment', sign: 1, hint: 'An adjustment, such as a bonus or a missed allowance.' },
  decrease: { kind: 'adjustment', sign: -1, hint: 'An adjustment for pay that was not earned, such as an absence.' },
} as const;

const schema = z.object({
  type: z.enum(['deduction', 'increase', 'decrease']),
  description: requireText('Say what this is for'),
  amount: requireNumber('Enter an amount').refine((amount) => amount > 0, 'Enter an amount above 0'),
});

interface PayrollItemSheetProps {
  payslip: PayslipDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function PayrollItemSheet({ payslip, isOpen, onClose }: PayrollItemSheetProps) {
  const format = useFormat();
  const form = useApiForm({
    schema,
    defaultValues: { type: 'deduction', description: '', amount: '' },
    send: ({ type, description, amount }, { id }) => {
      const { kind, sign } = ITEM_TYPES[type];
      const { runId, employeeId } = payslip;
      return createPayrollItem({ id, runId, employeeId, kind, description, amount: sign * amount });
    },
    invalidates: PAYROLL_PATHS,
    successMessage: 'Added to the payslip',
    onSuccess: onClose,
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <FormSheet
      title="Deduction or adjustment"
      subtitle={`${payslip.employeeName} · ${format.month(payslip.month)}`}
      isOpen={isOpen}
      onClose={onClose}
      form={form}
      submitLabel="Add to payslip"
    >
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} hint={ITEM_TYPES[type].hint} />
      <TextField control={control} name="description" label="Description" hint="The employee sees this." />
      <MoneyField control={control} name="amount" label="Amount" />
    </FormSheet>
  );
}
