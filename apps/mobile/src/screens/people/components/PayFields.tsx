import type { Control, FieldPath } from 'react-hook-form';

import { MoneyField } from '../../../components';

/** The fields of `PAY_SCHEMAS`. */
export function PayFields<Values extends { monthlyBasic?: string; monthlyAllowances?: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  return (
    <>
      <MoneyField control={control} name={'monthlyBasic' as FieldPath<Values>} label="Monthly basic" />
      <MoneyField
        control={control}
        name={'monthlyAllowances' as FieldPath<Values>}
        label="Monthly allowances"
        hint="Optional. They don't count towards overtime or gratuity."
      />
    </>
  );
}
