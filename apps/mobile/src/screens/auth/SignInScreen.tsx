import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import { OrganisationForm } from './OrganisationForm';
import { useRememberedOrganisation } from './useRememberedOrganisation';

export function SignInScreen() {
  const { organisation, rememberOrganisation } = useRememberedOrganisation();
  return (
    <AuthLayout>
      {organisation === null && <OrganisationForm onFound={rememberOrganisation} />}
      {organisation && (
        <CredentialsForm organisation={organisation} onChangeOrganisation={() => rememberOrganisation(null)} />
      )}
    </AuthLayout>
  );
}
