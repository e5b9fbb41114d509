import type { StackScreenProps } from '@react-navigation/stack';

import { Notice } from '../../components';
import type { AuthStackParamList } from '../../navigation/AuthStack';
import { useSessionStore } from '../../store/sessionStore';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import { OrganisationForm } from './OrganisationForm';
import { useRememberedOrganisation } from './useRememberedOrganisation';

export function SignInScreen({ navigation }: StackScreenProps<AuthStackParamList, 'SignIn'>) {
  const { organisation, rememberOrganisation } = useRememberedOrganisation();
  const isExpired = useSessionStore((state) => state.isExpired);
  return (
    <AuthLayout>
      {isExpired && <Notice message="You've been signed out. Sign in again to carry on." />}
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
