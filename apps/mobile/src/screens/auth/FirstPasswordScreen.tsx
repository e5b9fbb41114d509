import { useEffect } from 'react';

import { Button, SubmitButton } from '../../components';
import { AuthCard, AuthLayout } from './AuthLayout';
import { NewPasswordFields, PasswordFields } from './PasswordFields';
import { setTemporaryPassword, useTemporaryPassword } from './temporaryPassword';
import { usePasswordForm } from './usePasswordForm';
import { useSignOut } from './useSignOut';

export function FirstPasswordScreen() {
  // Null after a restart, and then asked for.
  const temporaryPassword = useTemporaryPassword();
  const form = usePasswordForm({ currentPassword: temporaryPassword ?? '' });
  const requestSignOut = useSignOut();
  useEffect(() => () => setTemporaryPassword(null), []);
  return (
    <AuthLayout>
      <AuthCard title="Choose your own password" message="The one that you were given is temporary.">
        {temporaryPassword === null ? (
          <PasswordFields form={form} currentLabel="Temporary password" />
        ) : (
          <NewPasswordFields control={form.control} onSubmit={form.submit} />
        )}
        <SubmitButton form={form} label="Save and continue" />
      </AuthCard>
      <Button variant="text" label="Sign out" onPress={requestSignOut} />
    </AuthLayout>
  );
}
