import { findOrganisation, type OrganisationName } from '@crewfold/api-client';
import { z } from 'zod';

import { SubmitButton, TextField } from '../../components';
import { useApiForm } from '../../hooks';
import { requireText } from '../../utils/fieldSchemas';
import { AuthCard } from './AuthLayout';

const schema = z.object({ organisationCode: requireText('Enter your organisation code', 64) });

export function OrganisationForm({ onFound }: { onFound: (organisation: OrganisationName) => void }) {
  const form = useApiForm({
    schema,
    defaultValues: { organisationCode: '' },
    send: (values) => findOrganisation(values),
    onSuccess: onFound,
  });
  return (
    <AuthCard title="Find your organisation" message="Your HR team can give you the code.">
      <TextField
        control={form.control}
        name="organisationCode"
        label="Organisation code"
        icon="domain"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Sign in" trailingIcon="arrow-right" />
    </AuthCard>
  );
}
