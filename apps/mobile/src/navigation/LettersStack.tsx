import { createStackNavigator } from '@react-navigation/stack';

import { ACCESS } from '../constants/access';
import { LetterDetailScreen } from '../screens/letters/LetterDetailScreen';
import { LetterFormScreen } from '../screens/letters/LetterFormScreen';
import { LetterListScreen } from '../screens/letters/LetterListScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

type EmployeeParams = { employee?: { id: string; name: string } } | undefined;

export type LettersStackParamList = {
  LetterList: EmployeeParams;
  LetterDetail: { id: string };
  LetterForm: EmployeeParams;
};

const Stack = createStackNavigator<LettersStackParamList>();

export function LettersStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="LetterList" component={LetterListScreen} />
      <Stack.Screen name="LetterDetail" component={LetterDetailScreen} />
      <Stack.Screen name="LetterForm" component={LetterFormScreen} layout={requireAccess(ACCESS.issueLetters)} />
    </Stack.Navigator>
  );
}
