import { PasswordField } from '../../components';
import { MIN_PASSWORD_LENGTH, type usePasswordForm } from './usePasswordForm';

interface PasswordFieldsProps {
  form: ReturnType<typeof usePasswordForm>;
  currentLabel: string;
}

export function PasswordFields({ form: { control, submit }, currentLabel }: PasswordFieldsProps) {
  return (
    <>
      <PasswordField control={control} name="currentPassword" label={currentLabel} returnKeyType="next" />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters, and not only digits.`}
        autoComplete="new-password"
        returnKeyType="next"
      />
      <PasswordField
        control={control}
        name="repeatedPassword"
        label="Repeat new password"
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </>
  );
}
