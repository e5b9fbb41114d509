import { updateUser, type User } from '@crewfold/api-client';
import { z } from 'zod';

import { FormSheet, TextField } from '../../../components';
import { ACCESS } from '../../../constants/access';
import { LOGIN_PATHS } from '../../../constants/stalePaths';
import { useAccess, useApiForm } from '../../../hooks';
import { requireText } from '../../../utils/fieldSchemas';
import { rolesSchema } from '../logins';
import { RolesField } from './RolesField';

const schema = z.object({ username: requireText('Enter a username', 64), roles: rolesSchema });

export function AccessSheet({ login, ...sheetProps }: { login: User; isOpen: boolean; onClose: () => void }) {
  const isAdmin = useAccess(ACCESS.admin);
  const form = useApiForm({
    schema,
    defaultValues: { username: login.username, roles: login.roles },
    send: (values) => updateUser(login.id, values),
    invalidates: LOGIN_PATHS,
    successMessage: 'Login saved',
    onSuccess: sheetProps.onClose,
  });
  return (
    <FormSheet {...sheetProps} title="Edit login" subtitle={login.name} form={form} submitLabel="Save login">
      <TextField control={form.control} name="username" label="Username" autoCapitalize="none" autoCorrect={false} />
      {isAdmin && <RolesField control={form.control} name="roles" label="Roles" />}
    </FormSheet>
  );
}
