import type { Control, FieldPath } from 'react-hook-form';

import { Card, RecordField, SwitchField } from '../../../components';
import { createAccountSource } from '../accounts/accountSource';
import { PaymentAccountField } from '../accounts/PaymentAccountField';
import type { TradeKind } from './entryLabels';
import { POST_NOW_PROPS } from './entrySaving';

const DEFAULT_ACCOUNT_NAMES = { sale: 'Sales', purchase: 'Purchases', expense: 'General expenses' };

type PostingValues = Record<'paymentAccount' | 'account' | 'shouldPost', unknown>;

interface PostingFieldsProps<Values extends PostingValues, Output> {
  control: Control<Values, unknown, Output>;
  kind: TradeKind;
}

/** The accounts that a sale, purchase or expense posts to, and whether saving posts it. */
export function PostingFields<Values extends PostingValues, Output>({
  control,
  kind,
}: PostingFieldsProps<Values, Output>) {
  return (
    <Card>
      <PaymentAccountField
        control={control}
        name={'paymentAccount' as FieldPath<Values>}
        label={kind === 'sale' ? 'Paid into' : 'Paid from'}
        unpaidLabel="Not paid yet"
      />
      <RecordField
        control={control}
        name={'account' as FieldPath<Values>}
        label="Account"
        placeholder={DEFAULT_ACCOUNT_NAMES[kind]}
        source={createAccountSource(kind)}
      />
      <SwitchField control={control} {...POST_NOW_PROPS} name={POST_NOW_PROPS.name as FieldPath<Values>} />
    </Card>
  );
}
