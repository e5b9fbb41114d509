import type { Work } from '@crewfold/api-client';
import { createStackNavigator } from '@react-navigation/stack';

import { ACCESS } from '../constants/access';
import { EditEntryScreen } from '../screens/timesheets/EditEntryScreen';
import { GroupTimesheetScreen } from '../screens/timesheets/GroupTimesheetScreen';
import { LinkTimecardScreen } from '../screens/timesheets/LinkTimecardScreen';
import { LogHoursScreen } from '../screens/timesheets/LogHoursScreen';
import { MemberTimesheetScreen } from '../screens/timesheets/MemberTimesheetScreen';
import { TimesheetScreen } from '../screens/timesheets/TimesheetScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

/** `rejectedId` names a rejected item of the offline queue, whose values the form starts from. */
export type TimesheetsStackParamList = {
  TimesheetHome: undefined;
  LogHours: { date?: string; work?: Work; rejectedId?: string } | undefined;
  EditEntry: { entryId: string };
  GroupTimesheet: { rejectedId?: string } | undefined;
  MemberTimesheet: { employeeId: string; name: string; date: string };
  LinkTimecard: undefined;
};

const Stack = createStackNavigator<TimesheetsStackParamList>();
const managersOnly = requireAccess(ACCESS.groupTimesheets);

export function TimesheetsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="TimesheetHome" component={TimesheetScreen} />
      <Stack.Screen name="LogHours" component={LogHoursScreen} />
      <Stack.Screen name="EditEntry" component={EditEntryScreen} />
      <Stack.Screen name="GroupTimesheet" component={GroupTimesheetScreen} layout={managersOnly} />
      <Stack.Screen name="MemberTimesheet" component={MemberTimesheetScreen} layout={managersOnly} />
      <Stack.Screen name="LinkTimecard" component={LinkTimecardScreen} />
    </Stack.Navigator>
  );
}
