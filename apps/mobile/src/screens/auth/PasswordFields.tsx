import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { PasswordField } from '../../components';
import { MIN_PASSWORD_LENGTH, type usePasswordForm } from './usePasswordForm';

interface NewPasswordFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  onSubmit: () => void;
}

/** The fields of `newPasswordsSchema`. */
export function NewPasswordFields<Values extends { newPassword: string; repeatedPassword: string }, Output>({
  control,
  onSubmit,
}: NewPasswordFieldsProps<Values, Output>) {
  return (
    <>
      <PasswordField
        control={control}
        name={'newPassword' as FieldPath<Values>}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters, and not only digits.`}
        autoComplete="new-password"
        returnKeyType="next"
      />
      <PasswordField
        control={control}
        name={'repeatedPassword' as FieldPath<Values>}
        label="Repeat new password"
        autoComplete="new-password"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

interface PasswordFieldsProps {
  form: ReturnType<typeof usePasswordForm>;
  currentLabel: string;
}

export function PasswordFields({ form: { control, submit }, currentLabel }: PasswordFieldsProps) {
  return (
    <>
      <PasswordField control={control} name="currentPassword" label={currentLabel} returnKeyType="next" />
      <NewPasswordFields control={control} onSubmit={submit} />
    </>
  );
}
