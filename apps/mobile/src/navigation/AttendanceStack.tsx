import { createStackNavigator } from '@react-navigation/stack';

import type { EventType } from '../screens/attendance/attendanceEntries';
import { AttendanceHistoryScreen } from '../screens/attendance/AttendanceHistoryScreen';
import { AttendanceResultScreen } from '../screens/attendance/AttendanceResultScreen';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { CheckInScreen } from '../screens/attendance/CheckInScreen';
import { FaceEnrolmentScreen } from '../screens/attendance/FaceEnrolmentScreen';
import { STACK_OPTIONS } from './stackOptions';

export type AttendanceStackParamList = {
  AttendanceHome: undefined;
  AttendanceHistory: undefined;
  AttendanceResult: { eventId: string; type: EventType };
  CheckIn: { type: EventType };
  /** `nextType` is the event that the user was about to record. */
  FaceEnrolment: { nextType: EventType } | undefined;
};

const Stack = createStackNavigator<AttendanceStackParamList>();

export function AttendanceStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="AttendanceHome" component={AttendanceScreen} />
      <Stack.Screen name="AttendanceHistory" component={AttendanceHistoryScreen} />
      <Stack.Screen name="AttendanceResult" component={AttendanceResultScreen} />
      <Stack.Screen name="CheckIn" component={CheckInScreen} />
      <Stack.Screen name="FaceEnrolment" component={FaceEnrolmentScreen} />
    </Stack.Navigator>
  );
}
