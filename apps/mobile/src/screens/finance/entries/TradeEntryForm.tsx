import type { LedgerEntryDetail } from '@crewfold/api-client';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import {
  Card,
  Columns,
  DateField,
  FormScreen,
  ItemLinesField,
  MoneyField,
  NumberField,
  TextField,
} from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useFormat } from '../../../hooks';
import { allowNumber, allowText } from '../../../utils/fieldSchemas';
import { calculateLinesTotal, listItemLines, toItemLineValues } from '../../../utils/itemLines';
import { parseDecimal, roundMoney } from '../../../utils/numbers';
import { ENTRY_KINDS, getPartyLabel, type TradeKind } from './entryLabels';
import {
  BOOKKEEPING_FIELD_SCHEMAS,
  COMMON_FIELD_SCHEMAS,
  getBookkeepingDefaults,
  getCommonDefaults,
  getSubmitLabel,
  saveEntry,
} from './entrySaving';
import { PostingFields } from './PostingFields';
import { TaxedTotal } from './TaxedTotal';

const schema = z
  .object({
    ...COMMON_FIELD_SCHEMAS,
    party: allowText(200),
    lines: listItemLines(),
    amount: allowNumber({ min: 0 }).transform((amount) => amount ?? undefined),
    ...BOOKKEEPING_FIELD_SCHEMAS,
  })
  .refine(({ amount, lines }) => amount !== undefined || lines.length > 0, {
    path: ['amount'],
    error: 'Enter an amount',
  });

function AmountFields({ control }: { control: Control<z.input<typeof schema>, unknown, z.output<typeof schema>> }) {
  const format = useFormat();
  const [lines, amountText, taxRateText] = useWatch({ control, name: ['lines', 'amount', 'taxRate'] });
  const linesTotal = calculateLinesTotal(lines, format.currency);
  const amount = roundMoney(parseDecimal(amountText) ?? linesTotal, format.currency);
  return (
    <>
      <MoneyField
        control={control}
        name="amount"
        label="Amount before tax"
        placeholder={format.amount(linesTotal)}
        hint={lines.length > 0 ? "Leave it empty to use the items' total." : undefined}
      />
      <NumberField control={control} name="taxRate" label="Tax rate" unit="%" placeholder="0" />
      <TaxedTotal amount={amount} taxRateText={taxRateText} />
    </>
  );
}

interface TradeEntryFormProps {
  kind: TradeKind;
  draft?: LedgerEntryDetail;
  onSaved: (entry: LedgerEntryDetail) => void;
}

/** A sale, purchase or expense. The server derives the double entry. */
export function TradeEntryForm({ kind, draft, onSaved }: TradeEntryFormProps) {
  const format = useFormat();
  const { name } = ENTRY_KINDS[kind];
  const savedLines = toItemLineValues(draft?.lines ?? []);
  const hasOwnAmount =
    draft && draft.amount !== roundMoney(calculateLinesTotal(savedLines, format.currency), format.currency);
  const form = useApiForm({
    schema,
    defaultValues: {
      ...getCommonDefaults(draft, format.today()),
      party: draft?.party ?? '',
      lines: savedLines,
      amount: hasOwnAmount ? String(draft.amount) : '',
      ...getBookkeepingDefaults(draft),
    },
    send: (values, { id }) => saveEntry(draft, { id, kind, ...values }),
    invalidates: FINANCE_PATHS,
    successMessage: `${name} saved`,
    onSuccess: onSaved,
  });
  const { control } = form;
  const shouldPost = useWatch({ control, name: 'shouldPost' });

  return (
    <FormScreen
      title={`${draft ? 'Edit' : 'New'} ${name.toLowerCase()}`}
      form={form}
      submitLabel={getSubmitLabel(shouldPost)}
    >
      <Card>
        <TextField
          control={control}
          name="party"
          label={getPartyLabel(kind)}
          autoCapitalize="words"
          returnKeyType="next"
        />
        <TextField control={control} name="description" label="Description" placeholder="Optional" />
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
      </Card>
      {kind !== 'expense' && (
        <Card>
          <ItemLinesField
            control={control}
            name="lines"
            label="Stock items"
            hint={`Saving ${kind === 'sale' ? 'takes these out of' : 'adds these to'} stock, even as a draft.`}
            removesStock={kind === 'sale'}
            fillsPrices={kind === 'sale'}
            hasTotal={false}
          />
        </Card>
      )}
      <Card>
        <AmountFields control={control} />
      </Card>
      <PostingFields control={control} kind={kind} />
    </FormScreen>
  );
}
