import { confirmPasswordReset, requestPasswordReset, type AccountRequest } from '@crewfold/api-client';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';
import { z } from 'zod';

import { Button, SubmitButton, TextField } from '../../components';
import { useApiAction, useApiForm } from '../../hooks';
import type { AuthStackParamList } from '../../navigation/AuthStack';
import { requireText } from '../../utils/fieldSchemas';
import { AuthCard, AuthLayout } from './AuthLayout';
import { NewPasswordFields } from './PasswordFields';
import { newPasswordsSchema } from './usePasswordForm';

const usernameSchema = z.object({ username: requireText('Enter your username', 64) });
const codeSchema = newPasswordsSchema.safeExtend({ code: requireText('Enter the code from the email', 32) });

function UsernameForm({ account, onSent }: { account: AccountRequest; onSent: (account: AccountRequest) => void }) {
  const form = useApiForm({
    schema: usernameSchema,
    defaultValues: { username: account.username },
    send: async ({ username }) => {
      await requestPasswordReset({ ...account, username });
      return { ...account, username };
    },
    onSuccess: onSent,
  });
  return (
    <AuthCard
      title="Reset your password"
      message="We'll email you a code. No email on your profile? HR can reset it for you."
    >
      <TextField
        control={form.control}
        name="username"
        label="Username"
        icon="account-outline"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Email me a code" />
    </AuthCard>
  );
}

function CodeForm({ account, onReset }: { account: AccountRequest; onReset: () => void }) {
  const form = useApiForm({
    schema: codeSchema,
    defaultValues: { code: '', newPassword: '', repeatedPassword: '' },
    send: ({ code, newPassword }) => confirmPasswordReset({ ...account, code, newPassword }),
    successMessage: 'Password changed. Sign in with the new one.',
    onSuccess: onReset,
  });
  const resend = useApiAction({ send: () => requestPasswordReset(account), successMessage: 'New code requested' });
  return (
    <AuthCard
      title="Check your email"
      message={`If ${account.username} has an email address, a code is on its way. It works for 15 minutes.`}
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        icon="email-outline"
        placeholder="8 digits"
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <NewPasswordFields control={form.control} onSubmit={form.submit} />
      <SubmitButton form={form} label="Save password" />
      <Button variant="text" label="Send it again" isLoading={resend.isPending} onPress={resend.mutate} />
    </AuthCard>
  );
}

export function PasswordResetScreen({ navigation, route }: StackScreenProps<AuthStackParamList, 'PasswordReset'>) {
  const [account, setAccount] = useState<AccountRequest>();
  const returnToSignIn = () => navigation.goBack();
  return (
    <AuthLayout>
      {account ? (
        <CodeForm account={account} onReset={returnToSignIn} />
      ) : (
        <UsernameForm account={route.params} onSent={setAccount} />
      )}
      <Button variant="text" label="Back to sign-in" onPress={returnToSignIn} />
    </AuthLayout>
  );
}
