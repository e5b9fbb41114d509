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
  MoneyField,
  Panel,
  RecordField,
  SwitchField,
  TextField,
} from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useFormat } from '../../../hooks';
import { allowNumber, requireRecord, requireText } from '../../../utils/fieldSchemas';
import { createAccountSource, toPickedAccount } from '../accounts/accountSource';
import { COMMON_FIELD_SCHEMAS, getCommonDefaults, getSubmitLabel, POST_NOW_PROPS, saveEntry } from './entrySaving';
import { calculateJournalBalance, type JournalBalance } from './journalBalance';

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

function BalancePanel({ control, balance }: { control: JournalControl; balance: JournalBalance }) {
  const format = useFormat();
  const error = useFormState({ control, name: 'journalLines' }).errors.journalLines;
  const { debit, credit, difference, shortSide } = balance;
  if (debit + credit === 0) {
    return null;
  }
  return (
    <FieldShell error={error?.message ?? error?.root?.message}>
      <Panel
        title={shortSide ? `Still to ${shortSide}` : 'Balanced'}
        value={format.money(difference || debit)}
        accent={shortSide ? 'warning' : 'success'}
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
  const balance = calculateJournalBalance(useWatch({ control, name: 'journalLines' }), format.currency);
  const { difference, shortSide } = balance;

  function addBalancingLine() {
    append({ ...toLineValue(), ...(shortSide && { [shortSide]: String(difference) }) }, { shouldFocus: false });
  }

  return (
    <FormScreen
      title={draft ? 'Edit journal' : 'New journal'}
      subtitle={shortSide ? `${format.money(difference)} still to ${shortSide}` : undefined}
      form={form}
      submitLabel={getSubmitLabel(shouldPost)}
    >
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
            <MoneyField control={control} name={`journalLines.${index}.debit`} label="Debit" unit="" />
            <MoneyField control={control} name={`journalLines.${index}.credit`} label="Credit" unit="" />
          </Columns>
          {fields.length > MIN_LINE_COUNT && (
            <Button variant="text" label={`Remove line ${index + 1}`} onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      <Button variant="outline" icon="plus" label="Add a line" onPress={addBalancingLine} />
      <BalancePanel control={control} balance={balance} />
      <Card>
        <SwitchField control={control} {...POST_NOW_PROPS} />
      </Card>
    </FormScreen>
  );
}
