import { toApiError, useListAccounts } from '@crewfold/api-client';
import type { FieldValues } from 'react-hook-form';

import { ChoiceField, Notice, type FieldProps } from '../../../components';

interface PaymentAccountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Adds a first choice, with the value '', for an entry on credit. */
  unpaidLabel?: string;
}

/** Holds the code of a cash or bank account. */
export function PaymentAccountField<Values extends FieldValues, Output>({
  unpaidLabel,
  ...fieldProps
}: PaymentAccountFieldProps<Values, Output>) {
  const { data, error, refetch } = useListAccounts({ usage: 'payment' });
  const options = data?.results.map(({ code, name }) => ({ value: code, label: name })) ?? [];
  return (
    <>
      <ChoiceField {...fieldProps} options={unpaidLabel ? [{ value: '', label: unpaidLabel }, ...options] : options} />
      {error && !data && (
        <Notice
          tone="error"
          message={toApiError(error).message}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
