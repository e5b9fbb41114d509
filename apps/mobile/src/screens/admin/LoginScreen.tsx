import { updateUser, useGetUser, type User } from '@crewfold/api-client';
import { useState } from 'react';

import { DetailSection, IdentityCard, Notice, QueryView, Row, RowGroup, Screen, useConfirm } from '../../components';
import { ACCESS, formatRoles } from '../../constants/access';
import { LOGIN_PATHS } from '../../constants/stalePaths';
import { useAccess, useApiAction, useDisclosure } from '../../hooks';
import type { AdminStackParamList } from '../../navigation/AdminStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { AccessSheet } from './components/AccessSheet';
import { SignInDetails } from './components/SignInDetails';
import { generatePassword, getLoginPill } from './logins';

function LoginActions({ login }: { login: User }) {
  const isAdmin = useAccess(ACCESS.admin);
  const isOwnLogin = useCurrentUser().id === login.id;
  const confirm = useConfirm();
  const sheet = useDisclosure();
  const [temporaryPassword, setTemporaryPassword] = useState<string>();
  const reset = useApiAction({
    send: (password: string) => updateUser(login.id, { password }),
    invalidates: LOGIN_PATHS,
    onSuccess: (_, password) => setTemporaryPassword(password),
  });
  const activation = useApiAction({
    send: (isActive: boolean) => updateUser(login.id, { isActive }),
    invalidates: LOGIN_PATHS,
    successMessage: ({ isActive }) => (isActive ? 'Login enabled' : 'Login disabled'),
  });

  async function confirmReset() {
    const message = `${login.name} is signed out everywhere, and you get a temporary password to pass on.`;
    if (await confirm({ title: 'Reset this password?', message, confirmLabel: 'Confirm reset', isDestructive: true })) {
      reset.mutate(generatePassword());
    }
  }

  if (login.employeeStatus === 'exited') {
    return <Notice message="This login stopped working when they left." />;
  }
  if (!isAdmin && login.roles.some((role) => role !== 'employee')) {
    return <Notice message="Only an admin can change a login that has extra roles." />;
  }
  return (
    <>
      {temporaryPassword && <SignInDetails username={login.username} password={temporaryPassword} />}
      <RowGroup>
        <Row
          icon="pencil-outline"
          title={isAdmin ? 'Change roles or username' : 'Change username'}
          onPress={sheet.open}
        />
        {!isOwnLogin && (
          <Row
            icon="lock-reset"
            accent="warning"
            title="Reset password"
            onPress={reset.isPending ? undefined : confirmReset}
          />
        )}
        {!isOwnLogin && (
          <Row
            icon={login.isActive ? 'account-cancel-outline' : 'account-check-outline'}
            accent={login.isActive ? 'error' : 'success'}
            title={login.isActive ? 'Disable login' : 'Enable login'}
            subtitle={login.isActive ? 'Signs them out at once' : 'Lets them sign in again'}
            onPress={activation.isPending ? undefined : () => activation.mutate(!login.isActive)}
          />
        )}
      </RowGroup>
      <AccessSheet login={login} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

export function LoginScreen({ route }: DomainScreenProps<AdminStackParamList, 'Login'>) {
  const query = useGetUser(route.params.userId);
  return (
    <Screen title="Login" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(login) => (
          <>
            <IdentityCard
              title={login.name}
              subtitle={login.department}
              status={getLoginPill(login) ?? { label: 'Active', accent: 'success' }}
            />
            <DetailSection
              items={[
                { label: 'Username', value: login.username },
                { label: 'Roles', value: formatRoles(login.roles) },
                { label: 'Password', value: login.mustChangePassword ? 'Temporary' : 'Their own' },
              ]}
            />
            <LoginActions login={login} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
