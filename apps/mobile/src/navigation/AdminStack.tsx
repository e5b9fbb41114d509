import { createStackNavigator } from '@react-navigation/stack';

import type { PickedRecord } from '../components';
import { ACCESS } from '../constants/access';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { AuditLogScreen } from '../screens/admin/AuditLogScreen';
import { LoginListScreen } from '../screens/admin/LoginListScreen';
import { LoginScreen } from '../screens/admin/LoginScreen';
import { ModulesScreen } from '../screens/admin/ModulesScreen';
import { NewLoginScreen } from '../screens/admin/NewLoginScreen';
import { OrganisationScreen } from '../screens/admin/OrganisationScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

export type AdminStackParamList = {
  AdminHome: undefined;
  Organisation: undefined;
  Modules: undefined;
  AuditLog: undefined;
  LoginList: undefined;
  Login: { userId: string };
  NewLogin: { employee: PickedRecord } | undefined;
};

const Stack = createStackNavigator<AdminStackParamList>();

/** HR reaches the two login screens from a person. The rest is for admins. */
export function AdminStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Group screenLayout={requireAccess(ACCESS.admin)}>
        <Stack.Screen name="AdminHome" component={AdminScreen} />
        <Stack.Screen name="Organisation" component={OrganisationScreen} />
        <Stack.Screen name="Modules" component={ModulesScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <Stack.Screen name="LoginList" component={LoginListScreen} />
      </Stack.Group>
      <Stack.Screen name="Login" component={LoginScreen} />
      <Stack.Screen name="NewLogin" component={NewLoginScreen} />
    </Stack.Navigator>
  );
}
