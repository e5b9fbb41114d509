import { useEffect } from 'react';

import { Button, SubmitButton } from '../../components';
import { AuthCard, AuthLayout } from './AuthLayout';
import { NewPasswordFields, PasswordFields } from './PasswordFields';
import { setTemporaryPassword, useTemporaryPassword } from './temporaryPassword';
import { usePasswordForm } from './usePasswordForm';
import { useSignOut } from './useSignOut';

/** `temporaryPassword` is null after a restart, and is then asked for. */
function FirstPasswordForm({ temporaryPassword }: { temporaryPassword: string | null }) {
  const form = usePasswordForm({ currentPassword: temporaryPassword ?? '' });
  return (
    <AuthCard title="Choose your own password" message="The one that you were given is temporary.">
      {temporaryPassword === null ? (
        <PasswordFields form={form} currentLabel="Temporary password" />
      ) : (
        <NewPasswordFields control={form.control} onSubmit={form.submit} />
      )}
      <SubmitButton form={form} label="Save and continue" />
    </AuthCard>
  );
}

export function FirstPasswordScreen() {
  const temporaryPassword = useTemporaryPassword();
  const requestSignOut = useSignOut();
  useEffect(() => () => setTemporaryPassword(null), []);
  return (
    <AuthLayout>
      <FirstPasswordForm key={String(temporaryPassword === null)} temporaryPassword={temporaryPassword} />
      <Button variant="text" label="Sign out" onPress={requestSignOut} />
    </AuthLayout>
  );
}
