import { Button, SubmitButton } from '../../components';
import { AuthCard, AuthLayout } from './AuthLayout';
import { PasswordFields } from './PasswordFields';
import { usePasswordForm } from './usePasswordForm';
import { useSignOut } from './useSignOut';

export function FirstPasswordScreen() {
  const form = usePasswordForm();
  const requestSignOut = useSignOut();
  return (
    <AuthLayout>
      <AuthCard title="Choose your own password" message="The one that you were given is temporary.">
        <PasswordFields form={form} currentLabel="Temporary password" />
        <SubmitButton form={form} label="Save and continue" />
      </AuthCard>
      <Button variant="text" label="Sign out" onPress={requestSignOut} />
    </AuthLayout>
  );
}
