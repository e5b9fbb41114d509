import { updateLedgerEntry, type LedgerEntryDetail } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, Columns, DateField, FormScreen, NumberField, TextField } from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { useApiForm } from '../../../hooks';
import { BOOKKEEPING_FIELD_SCHEMAS, COMMON_FIELD_SCHEMAS, getBookkeepingDefaults, getSubmitLabel } from './entrySaving';
import { PostingFields } from './PostingFields';
import { TaxedTotal } from './TaxedTotal';

const schema = z.object({ ...COMMON_FIELD_SCHEMAS, ...BOOKKEEPING_FIELD_SCHEMAS }).omit({ description: true });

/** What Finance sets on a won opportunity's draft. Its customer, items and amount are changed in CRM. */
export function OpportunitySaleForm({ draft, onSaved }: { draft: LedgerEntryDetail; onSaved: () => void }) {
  const form = useApiForm({
    schema,
    defaultValues: {
      date: draft.date,
      reference: draft.reference,
      shouldPost: false,
      ...getBookkeepingDefaults(draft),
    },
    send: ({ shouldPost, ...values }) =>
      updateLedgerEntry(draft.id, { ...values, status: shouldPost ? 'posted' : 'draft' }),
    invalidates: FINANCE_PATHS,
    successMessage: 'Sale saved',
    onSuccess: onSaved,
  });
  const { control } = form;
  const [shouldPost, taxRateText] = useWatch({ control, name: ['shouldPost', 'taxRate'] });

  return (
    <FormScreen title="Edit sale" subtitle={draft.party} form={form} submitLabel={getSubmitLabel(shouldPost)}>
      <Card>
        <Columns>
          <DateField control={control} name="date" label="Date" />
          <TextField
            control={control}
            name="reference"
            label="Invoice number"
            placeholder="Optional"
            autoCorrect={false}
          />
        </Columns>
        <NumberField control={control} name="taxRate" label="Tax rate" unit="%" placeholder="0" />
        <TaxedTotal amount={draft.amount} taxRateText={taxRateText} />
      </Card>
      <PostingFields control={control} kind="sale" />
    </FormScreen>
  );
}
