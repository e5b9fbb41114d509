import { createStackNavigator } from '@react-navigation/stack';

import { HolidaysScreen } from '../screens/holidays/HolidaysScreen';
import { STACK_OPTIONS } from './stackOptions';

export type HolidaysStackParamList = {
  HolidayList: undefined;
};

const Stack = createStackNavigator<HolidaysStackParamList>();

export function HolidaysStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="HolidayList" component={HolidaysScreen} />
    </Stack.Navigator>
  );
}
