import { reverseLedgerEntry } from '@crewfold/api-client';
import { z } from 'zod';

import { DateField, FormSheet, Notice, TextField } from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useFormat } from '../../../hooks';
import { requireChoice, requireText } from '../../../utils/fieldSchemas';
import type { EntrySheetProps } from './PaymentSheet';

const schema = z.object({ reason: requireText('Enter a reason', 300), date: requireChoice('Choose a date') });

export function ReversalSheet({ entry, ...sheetProps }: EntrySheetProps) {
  const today = useFormat().today();
  const form = useApiForm({
    schema,
    defaultValues: { reason: '', date: entry.date > today ? entry.date : today },
    send: (values) => reverseLedgerEntry(entry.id, values),
    invalidates: FINANCE_PATHS,
    successMessage: 'Entry reversed',
    onSuccess: sheetProps.onClose,
  });
  return (
    <FormSheet
      {...sheetProps}
      title="Reverse this entry"
      subtitle="This posts its opposite and moves any stock back. Both stay in the books."
      form={form}
      submitLabel="Post reversal"
      submitVariant="danger"
    >
      {entry.source === 'opportunity' && (
        <Notice message="Its deal goes back to Negotiation, where Sales can read your reason." />
      )}
      <TextField control={form.control} name="reason" label="Reason" />
      <DateField control={form.control} name="date" label="Date" minDate={entry.date} />
    </FormSheet>
  );
}
