import { createStackNavigator } from '@react-navigation/stack';

import { FirstPasswordScreen } from '../screens/auth/FirstPasswordScreen';
import { useCurrentUser, useSessionStore } from '../store/sessionStore';
import { useLiveUpdates } from '../store/useLiveUpdates';
import { useUserSync } from '../store/useUserSync';
import { requireAccess } from './AccessGuard';
import { AuthStack } from './AuthStack';
import { STACK_OPTIONS } from './stackOptions';
import { STACKS } from './stacks';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

function SignedInNavigator() {
  const { mustChangePassword } = useCurrentUser();
  useUserSync();
  useLiveUpdates({ isEnabled: !mustChangePassword });

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {mustChangePassword ? (
        <Stack.Screen name="FirstPassword" component={FirstPasswordScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(STACKS).map(([name, { access, getComponent }]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} layout={requireAccess(access)} />
          ))}
        </>
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return isSignedIn ? <SignedInNavigator /> : <AuthStack />;
}
