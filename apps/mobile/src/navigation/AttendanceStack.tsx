import { createStackNavigator } from '@react-navigation/stack';

import type { PickedRecord } from '../components';
import { ACCESS } from '../constants/access';
import type { EventType } from '../screens/attendance/attendanceEntries';
import { AttendanceHistoryScreen } from '../screens/attendance/AttendanceHistoryScreen';
import { AttendanceResultScreen } from '../screens/attendance/AttendanceResultScreen';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { CheckInScreen } from '../screens/attendance/CheckInScreen';
import { FaceEnrolmentScreen } from '../screens/attendance/FaceEnrolmentScreen';
import { SiteFormScreen } from '../screens/sites/SiteFormScreen';
import { SitesScreen } from '../screens/sites/SitesScreen';
import { CorrectionFormScreen } from '../screens/teamAttendance/CorrectionFormScreen';
import { ManualShiftScreen } from '../screens/teamAttendance/ManualShiftScreen';
import { MonthScreen } from '../screens/teamAttendance/MonthScreen';
import { ReviewScreen } from '../screens/teamAttendance/ReviewScreen';
import type { ShiftDraft } from '../screens/teamAttendance/shiftForm';
import { TeamScreen } from '../screens/teamAttendance/TeamScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

export type AttendanceStackParamList = {
  AttendanceHome: undefined;
  /** Without params, these two show the user's own. */
  AttendanceHistory: { employeeId: string } | undefined;
  Month: { employeeId: string; month?: string } | undefined;
  AttendanceResult: { eventId: string; type: EventType };
  CheckIn: { type: EventType };
  /** `nextType` is the event that the user was about to record. */
  FaceEnrolment: { nextType: EventType } | undefined;
  CorrectionForm: ShiftDraft | undefined;
  ManualShift: ShiftDraft & { employee?: PickedRecord };
  Team: undefined;
  Review: undefined;
  Sites: undefined;
  SiteForm: { id: string } | undefined;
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
      <Stack.Screen name="Month" component={MonthScreen} />
      <Stack.Screen name="CorrectionForm" component={CorrectionFormScreen} />
      <Stack.Group screenLayout={requireAccess(ACCESS.teamAttendance)}>
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="ManualShift" component={ManualShiftScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={requireAccess(ACCESS.geofences)}>
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Sites" component={SitesScreen} />
        <Stack.Screen name="SiteForm" component={SiteFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
