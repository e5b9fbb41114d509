import {
  createUser,
  getListEmployeesWithoutLoginQueryKey,
  listEmployeesWithoutLogin,
  type Colleague,
  type User,
} from '@crewfold/api-client';
import { useState } from 'react';
import { z } from 'zod';

import {
  Button,
  Card,
  createColleagueSource,
  FormScreen,
  IdentityCard,
  RecordField,
  Screen,
  TextField,
  type RecordSource,
} from '../../components';
import { ACCESS, formatRoles } from '../../constants/access';
import { LOGIN_PATHS } from '../../constants/stalePaths';
import { useAccess, useApiForm } from '../../hooks';
import type { AdminStackParamList } from '../../navigation/AdminStack';
import type { DomainScreenProps } from '../../navigation/types';
import { requireRecord, requireText } from '../../utils/fieldSchemas';
import { newPasswordSchema } from '../auth/usePasswordForm';
import { RolesField } from './components/RolesField';
import { SignInDetails, type Credentials } from './components/SignInDetails';
import { generatePassword, rolesSchema, suggestUsername } from './logins';

const EMPLOYEES_WITHOUT_LOGIN: RecordSource<Colleague> = {
  ...createColleagueSource(),
  getQueryKey: getListEmployeesWithoutLoginQueryKey,
  list: listEmployeesWithoutLogin,
  emptyMessage: 'Everyone already has a login. HR adds new employees in People.',
};

const schema = z.object({
  employeeId: requireRecord('Choose an employee'),
  username: requireText('Enter a username', 64),
  password: newPasswordSchema,
  roles: rolesSchema,
});

export function NewLoginScreen({ navigation, route }: DomainScreenProps<AdminStackParamList, 'NewLogin'>) {
  const employee = route.params?.employee ?? null;
  const isAdmin = useAccess(ACCESS.admin);
  const [suggestedPassword] = useState(generatePassword);
  const [issuedLogin, setIssuedLogin] = useState<User & Credentials>();
  const form = useApiForm({
    schema,
    defaultValues: {
      employeeId: employee,
      username: suggestUsername(employee?.name ?? ''),
      password: suggestedPassword,
      roles: ['employee'],
    },
    send: async (values, { id }) => ({ ...(await createUser({ ...values, id })), password: values.password }),
    invalidates: LOGIN_PATHS,
    onSuccess: setIssuedLogin,
  });

  if (issuedLogin) {
    return (
      <Screen title="Login issued" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <IdentityCard title={issuedLogin.name} subtitle={formatRoles(issuedLogin.roles)} />
        <SignInDetails username={issuedLogin.username} password={issuedLogin.password} />
      </Screen>
    );
  }
  return (
    <FormScreen title="New login" form={form} submitLabel="Issue login">
      <Card>
        <RecordField
          icon="account-outline"
          source={EMPLOYEES_WITHOUT_LOGIN}
          control={form.control}
          name="employeeId"
          label="Employee"
          onPicked={({ name }) => form.setValue('username', suggestUsername(name))}
        />
        <TextField
          control={form.control}
          name="username"
          label="Username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
        />
        <TextField
          control={form.control}
          name="password"
          label="Temporary password"
          hint="They replace it when they first sign in."
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      {isAdmin && <RolesField control={form.control} name="roles" label="Roles" />}
    </FormScreen>
  );
}
