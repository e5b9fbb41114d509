import { createStackNavigator } from '@react-navigation/stack';

import { ACCESS } from '../constants/access';
import { OvertimeFormScreen } from '../screens/overtime/OvertimeFormScreen';
import { EmployeeRequestsScreen } from '../screens/requests/EmployeeRequestsScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

export type RequestStackParamList = {
  /** Opens a request of any kind. */
  RequestDetail: { id: string };
  EmployeeRequests: { employeeId: string };
  OvertimeForm: undefined;
};

const Stack = createStackNavigator<RequestStackParamList>();

export function RequestStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
      <Stack.Screen name="EmployeeRequests" component={EmployeeRequestsScreen} layout={requireAccess(ACCESS.people)} />
      <Stack.Screen name="OvertimeForm" component={OvertimeFormScreen} layout={requireAccess(ACCESS.leave)} />
    </Stack.Navigator>
  );
}
