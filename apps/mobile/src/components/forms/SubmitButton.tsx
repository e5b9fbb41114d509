import type { ComponentProps } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import type { ApiForm } from '../../hooks/useApiForm';
import { Notice } from '../feedback/Notice';
import { Button } from '../primitives/Button';

interface SubmitButtonProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'isLoading'
> {
  form: ApiForm<Values, Output>;
}

/** A form's submit button, under the failure that belongs to no field. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  ...buttonProps
}: SubmitButtonProps<Values, Output>) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {form.submitError ? <Notice tone="error" message={form.submitError} /> : null}
      <Button {...buttonProps} isLoading={isSubmitting} onPress={form.submit} />
    </>
  );
}
