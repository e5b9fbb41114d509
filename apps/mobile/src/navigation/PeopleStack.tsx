import { createStackNavigator } from '@react-navigation/stack';

import { ExitScreen } from '../screens/people/ExitScreen';
import { HireScreen } from '../screens/people/HireScreen';
import { EditPersonScreen, NewPersonScreen } from '../screens/people/PersonFormScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PersonHistoryScreen } from '../screens/people/PersonHistoryScreen';
import { PersonScreen } from '../screens/people/PersonScreen';
import { STACK_OPTIONS } from './stackOptions';

export type PeopleStackParamList = {
  PeopleHome: undefined;
  Person: { employeeId: string; segment?: 'pay' };
  NewPerson: { status: 'active' | 'candidate' };
  EditPerson: { employeeId: string };
  PersonHistory: { employeeId: string };
  Hire: { employeeId: string };
  Exit: { employeeId: string };
};

const Stack = createStackNavigator<PeopleStackParamList>();

export function PeopleStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="PeopleHome" component={PeopleScreen} />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="NewPerson" component={NewPersonScreen} />
      <Stack.Screen name="EditPerson" component={EditPersonScreen} />
      <Stack.Screen name="PersonHistory" component={PersonHistoryScreen} />
      <Stack.Screen name="Hire" component={HireScreen} />
      <Stack.Screen name="Exit" component={ExitScreen} />
    </Stack.Navigator>
  );
}
