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
  Panel,
  RecordField,
  SwitchField,
  TextField,
} from '../../../components';
import { FINANCE_PATHS } from '../../../constants/stalePaths';
import { useApiForm, useFormat } from '../../../hooks';
import { allowChoice, allowNumber, allowRecord, allowText } from '../../../utils/fieldSchemas';
import { calculateLinesTotal, listItemLines, toItemLineValues } from '../../../utils/itemLines';
import { parseDecimal, roundMoney } from '../../../utils/numbers';
import { createAccountSource, toPickedAccount } from '../accounts/accountSource';
import { PaymentAccountField } from '../accounts/PaymentAccountField';
import { ENTRY_KINDS, getPartyLabel, type EntryKind } from './entryLabels';
import { COMMON_FIELD_SCHEMAS, getCommonDefaults, getSubmitLabel, POST_NOW_PROPS, saveEntry } from './entrySaving';

type TradeKind = Exclude<EntryKind, 'journal'>;

const DEFAULT_ACCOUNT_NAMES = { sale: 'Sales', purchase: 'Purchases', expense: 'General expenses' };

const schema = z
  .object({
    ...COMMON_FIELD_SCHEMAS,
    party: allowText(200),
    lines: listItemLines(),
    amount: allowNumber({ min: 0 }).transform((amount) => amount ?? undefined),
    taxRate: allowNumber({ min: 0, max: 100, maxDecimals: 3 }).transform((rate) => rate ?? 0),
    account: allowRecord(),
    paymentAccount: allowChoice(),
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
  const tax = roundMoney((amount * (parseDecimal(taxRateText) ?? 0)) / 100, format.currency);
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
      <Panel
        title="Total"
        value={format.money(amount + tax)}
        caption={tax > 0 ? `${format.amount(amount)} + ${format.amount(tax)} tax` : undefined}
      />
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
      taxRate: String(draft?.taxRate || ''),
      account: toPickedAccount(draft),
      paymentAccount: draft?.paymentAccount ?? '',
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
            hasTotal={false}
          />
        </Card>
      )}
      <Card>
        <AmountFields control={control} />
      </Card>
      <Card>
        <PaymentAccountField
          control={control}
          name="paymentAccount"
          label={kind === 'sale' ? 'Paid into' : 'Paid from'}
          unpaidLabel="Not paid yet"
        />
        <RecordField
          control={control}
          name="account"
          label="Account"
          placeholder={DEFAULT_ACCOUNT_NAMES[kind]}
          source={createAccountSource(kind)}
        />
        <SwitchField control={control} {...POST_NOW_PROPS} />
      </Card>
    </FormScreen>
  );
}
