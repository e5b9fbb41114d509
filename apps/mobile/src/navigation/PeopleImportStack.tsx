import { createStackNavigator } from '@react-navigation/stack';

import { ImportPeopleScreen } from '../screens/peopleImport/ImportPeopleScreen';
import { OneTimeLoginsScreen } from '../screens/peopleImport/OneTimeLoginsScreen';
import { STACK_OPTIONS } from './stackOptions';

export type PeopleImportStackParamList = {
  ImportPeople: undefined;
  OneTimeLogins: undefined;
};

const Stack = createStackNavigator<PeopleImportStackParamList>();

export function PeopleImportStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ImportPeople" component={ImportPeopleScreen} />
      <Stack.Screen name="OneTimeLogins" component={OneTimeLoginsScreen} />
    </Stack.Navigator>
  );
}
