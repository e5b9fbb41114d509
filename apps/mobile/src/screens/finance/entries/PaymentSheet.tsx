import { payLedgerEntry, type LedgerEntry } from '@crewfold/api-client';
import { z } from 'zod';

import { Columns, DateField, FormSheet, MoneyField, TextField } from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useFormat } from '../../../hooks';
import { allowText, requireChoice, requireNumber } from '../../../utils/fieldSchemas';
import { PaymentAccountField } from '../accounts/PaymentAccountField';

const schema = z.object({
  amount: requireNumber('Enter the amount paid', { min: 0 }),
  paymentAccount: requireChoice('Choose an account'),
  date: requireChoice('Choose a date'),
  reference: allowText(60),
});

export interface EntrySheetProps {
  entry: LedgerEntry;
  isOpen: boolean;
  onClose: () => void;
}

export function PaymentSheet({ entry, ...sheetProps }: EntrySheetProps) {
  const format = useFormat();
  const form = useApiForm({
    schema,
    defaultValues: { amount: String(entry.outstanding), paymentAccount: '', date: format.today(), reference: '' },
    send: (values, { id }) => payLedgerEntry(entry.id, { id, ...values }),
    invalidates: FINANCE_PATHS,
    successMessage: 'Payment recorded',
    onSuccess: sheetProps.onClose,
  });
  const { control } = form;
  return (
    <FormSheet
      {...sheetProps}
      title="Record a payment"
      subtitle={`${format.money(entry.outstanding)} still owed`}
      form={form}
      submitLabel="Save payment"
    >
      <MoneyField control={control} name="amount" label="Amount" selectTextOnFocus />
      <PaymentAccountField
        control={control}
        name="paymentAccount"
        label={entry.kind === 'sale' ? 'Paid into' : 'Paid from'}
      />
      <Columns>
        <DateField control={control} name="date" label="Date" />
        <TextField control={control} name="reference" label="Reference" placeholder="Optional" />
      </Columns>
    </FormSheet>
  );
}
