import { useListAccounts } from '@crewfold/api-client';
import type { FieldValues } from 'react-hook-form';

import { ChoiceField, RetryNotice, type FieldProps } from '../../../components';

interface PaymentAccountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Adds a first choice, with the value '', for an entry on credit. */
  unpaidLabel?: string;
}

/** Holds the code of a cash or bank account. */
export function PaymentAccountField<Values extends FieldValues, Output>({
  unpaidLabel,
  ...fieldProps
}: PaymentAccountFieldProps<Values, Output>) {
  const query = useListAccounts({ usage: 'payment' });
  const options = query.data?.results.map(({ code, name }) => ({ value: code, label: name })) ?? [];
  return (
    <>
      <ChoiceField {...fieldProps} options={unpaidLabel ? [{ value: '', label: unpaidLabel }, ...options] : options} />
      <RetryNotice query={query} subject="The accounts" />
    </>
  );
}
