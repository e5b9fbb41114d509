import { useNavigation } from '@react-navigation/native';

import { Card, FormScreen, Notice } from '../../components';
import { PasswordFields } from '../auth/PasswordFields';
import { usePasswordForm } from '../auth/usePasswordForm';

export function ChangePasswordScreen() {
  const navigation = useNavigation();
  const form = usePasswordForm({ onSuccess: () => navigation.goBack() });
  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <Card>
        <PasswordFields form={form} currentLabel="Current password" />
      </Card>
      <Notice message="You stay signed in here, and are signed out on other phones." />
    </FormScreen>
  );
}
