import type { StackScreenProps } from '@react-navigation/stack';

import type { AuthStackParamList } from '../../navigation/AuthStack';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import { OrganisationForm } from './OrganisationForm';
import { useRememberedOrganisation } from './useRememberedOrganisation';

export function SignInScreen({ navigation }: StackScreenProps<AuthStackParamList, 'SignIn'>) {
  const { organisation, rememberOrganisation } = useRememberedOrganisation();
  return (
    <AuthLayout>
      {organisation === null && <OrganisationForm onFound={rememberOrganisation} />}
      {organisation && (
        <CredentialsForm
          organisation={organisation}
          onChangeOrganisation={() => rememberOrganisation(null)}
          onResetPassword={(username) =>
            navigation.navigate('PasswordReset', { organisationCode: organisation.code, username })
          }
        />
      )}
    </AuthLayout>
  );
}
