import { createStackNavigator } from '@react-navigation/stack';

import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { STACK_OPTIONS } from './stackOptions';

export type AuthStackParamList = {
  SignIn: undefined;
  PasswordReset: { organisationCode: string; username: string };
};

const Stack = createStackNavigator<AuthStackParamList>();

/** The screens for a user who is signed out. */
export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
