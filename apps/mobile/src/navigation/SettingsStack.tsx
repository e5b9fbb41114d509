import { createStackNavigator } from '@react-navigation/stack';

import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { STACK_OPTIONS } from './stackOptions';

export type SettingsStackParamList = {
  SettingsHome: undefined;
  ChangePassword: undefined;
};

const Stack = createStackNavigator<SettingsStackParamList>();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SettingsHome" component={SettingsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    </Stack.Navigator>
  );
}
