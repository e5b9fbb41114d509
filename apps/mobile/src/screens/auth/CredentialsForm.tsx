import type { OrganisationName } from '@crewfold/api-client';
import { z } from 'zod';

import { Button, PasswordField, SubmitButton, TextField } from '../../components';
import { useApiForm } from '../../hooks';
import { useServices } from '../../services';
import { signIn } from '../../store/session';
import { useSessionStore } from '../../store/sessionStore';
import { requireText } from '../../utils/fieldSchemas';
import { AuthCard } from './AuthLayout';
import { setTemporaryPassword } from './temporaryPassword';

const schema = z.object({
  username: requireText('Enter your username', 64),
  password: z.string().min(1, 'Enter your password'),
});

interface CredentialsFormProps {
  organisation: OrganisationName;
  onChangeOrganisation: () => void;
  onResetPassword: (username: string) => void;
}

export function CredentialsForm({ organisation, onChangeOrganisation, onResetPassword }: CredentialsFormProps) {
  const services = useServices();
  const form = useApiForm({
    schema,
    defaultValues: { username: '', password: '' },
    async send(values) {
      // Set first, because `signIn` shows the first-password screen before it resolves.
      setTemporaryPassword(values.password);
      try {
        await signIn(services, { ...values, organisationCode: organisation.code });
      } finally {
        if (!useSessionStore.getState().user?.mustChangePassword) {
          setTemporaryPassword(null);
        }
      }
    },
  });
  return (
    <>
      <AuthCard title={organisation.name} message="Use the login that your HR team gave you.">
        <TextField
          control={form.control}
          name="username"
          label="Username"
          icon="account-outline"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          returnKeyType="next"
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label="Sign in" trailingIcon="arrow-right" />
        <Button
          variant="text"
          label="Forgot your password?"
          onPress={() => onResetPassword(form.getValues('username'))}
        />
      </AuthCard>
      <Button variant="text" label="Change organisation" onPress={onChangeOrganisation} />
    </>
  );
}
