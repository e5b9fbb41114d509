import type { JournalLine, LedgerEntryDetail } from '@crewfold/api-client';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Card,
  Columns,
  DateField,
  FieldShell,
  FormScreen,
  NumberField,
  Panel,
  RecordField,
  SwitchField,
  TextField,
} from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useFormat } from '../../../hooks';
import { allowNumber, requireRecord, requireText } from '../../../utils/fieldSchemas';
import { parseDecimal, roundMoney } from '../../../utils/numbers';
import { createAccountSource, toPickedAccount } from '../accounts/accountSource';
import { COMMON_FIELD_SCHEMAS, getCommonDefaults, getSubmitLabel, POST_NOW_PROPS, saveEntry } from './entrySaving';

const MIN_LINE_COUNT = 2;
const ACCOUNT_SOURCE = createAccountSource('journal');

const sideSchema = allowNumber({ min: 0 }).transform((amount) => amount ?? 0);
const lineSchema = z
  .object({ account: requireRecord('Choose an account'), debit: sideSchema, credit: sideSchema })
  .refine(({ debit, credit }) => debit > 0 !== credit > 0, { path: ['debit'], error: 'Enter a debit or a credit' });
const schema = z.object({
  ...COMMON_FIELD_SCHEMAS,
  description: requireText('Say what this journal is for', 300),
  journalLines: z.array(lineSchema),
});

type JournalControl = Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;

function toLineValue(line?: JournalLine): z.input<typeof lineSchema> {
  return { account: toPickedAccount(line), debit: String(line?.debit || ''), credit: String(line?.credit || '') };
}

function BalancePanel({ control }: { control: JournalControl }) {
  const format = useFormat();
  const lines = useWatch({ control, name: 'journalLines' });
  const error = useFormState({ control, name: 'journalLines' }).errors.journalLines;
  const sumSide = (side: 'debit' | 'credit') =>
    lines.reduce((sum, line) => sum + roundMoney(parseDecimal(line[side]) ?? 0, format.currency), 0);
  const [debit, credit] = [sumSide('debit'), sumSide('credit')];
  const difference = roundMoney(Math.abs(debit - credit), format.currency);
  const title = debit > credit ? 'Still to credit' : 'Still to debit';
  return (
    <FieldShell error={error?.message ?? error?.root?.message}>
      <Panel
        title={difference > 0 ? title : 'Balanced'}
        value={format.money(difference || debit)}
        accent={difference > 0 ? 'warning' : 'success'}
        caption={`Debits ${format.amount(debit)} · Credits ${format.amount(credit)}`}
      />
    </FieldShell>
  );
}

interface JournalFormProps {
  draft?: LedgerEntryDetail;
  onSaved: (entry: LedgerEntryDetail) => void;
}

export function JournalForm({ draft, onSaved }: JournalFormProps) {
  const format = useFormat();
  const form = useApiForm({
    schema,
    defaultValues: {
      ...getCommonDefaults(draft, format.today()),
      journalLines: draft?.journalLines.map(toLineValue) ?? [toLineValue(), toLineValue()],
    },
    send: (values, { id }) => saveEntry(draft, { id, kind: 'journal', ...values }),
    invalidates: FINANCE_PATHS,
    successMessage: 'Journal saved',
    onSuccess: onSaved,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'journalLines' });
  const shouldPost = useWatch({ control, name: 'shouldPost' });

  return (
    <FormScreen title={draft ? 'Edit journal' : 'New journal'} form={form} submitLabel={getSubmitLabel(shouldPost)}>
      <Card>
        <TextField control={control} name="description" label="Description" placeholder="Opening balances" />
        <Columns>
          <DateField control={control} name="date" label="Date" />
          <TextField control={control} name="reference" label="Reference" placeholder="Optional" autoCorrect={false} />
        </Columns>
      </Card>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <RecordField
            control={control}
            name={`journalLines.${index}.account`}
            label={`Account ${index + 1}`}
            source={ACCOUNT_SOURCE}
          />
          <Columns>
            <NumberField control={control} name={`journalLines.${index}.debit`} label="Debit" />
            <NumberField control={control} name={`journalLines.${index}.credit`} label="Credit" />
          </Columns>
          {fields.length > MIN_LINE_COUNT && (
            <Button variant="text" label={`Remove line ${index + 1}`} onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      <Button
        variant="outline"
        icon="plus"
        label="Add a line"
        onPress={() => append(toLineValue(), { shouldFocus: false })}
      />
      <BalancePanel control={control} />
      <Card>
        <SwitchField control={control} {...POST_NOW_PROPS} />
      </Card>
    </FormScreen>
  );
}
