import { createStackNavigator } from '@react-navigation/stack';

import { InboxScreen } from '../screens/inbox/InboxScreen';
import { STACK_OPTIONS } from './stackOptions';

export type InboxStackParamList = {
  InboxHome: undefined;
};

const Stack = createStackNavigator<InboxStackParamList>();

export function InboxStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="InboxHome" component={InboxScreen} />
    </Stack.Navigator>
  );
}
