import { createStackNavigator } from '@react-navigation/stack';

import { ACCESS } from '../constants/access';
import { AllocationFormScreen } from '../screens/leave/AllocationFormScreen';
import { AllocationsScreen } from '../screens/leave/AllocationsScreen';
import { EmployeeBalancesScreen } from '../screens/leave/EmployeeBalancesScreen';
import { LeaveFormScreen } from '../screens/leave/LeaveFormScreen';
import { LeaveHomeScreen } from '../screens/leave/LeaveHomeScreen';
import { LeaveMovementsScreen } from '../screens/leave/LeaveMovementsScreen';
import { LeaveTypeFormScreen } from '../screens/leave/LeaveTypeFormScreen';
import { LeaveTypesScreen } from '../screens/leave/LeaveTypesScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

export type LeaveStackParamList = {
  LeaveHome: undefined;
  LeaveForm: undefined;
  /** Without `employeeId`, the user's own. */
  LeaveMovements: { type: string; employeeId?: string };
  EmployeeBalances: { employeeId: string };
  LeaveTypes: undefined;
  LeaveTypeForm: { id: string } | undefined;
  Allocations: undefined;
  AllocationForm: undefined;
};

const Stack = createStackNavigator<LeaveStackParamList>();

export function LeaveStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="LeaveHome" component={LeaveHomeScreen} />
      <Stack.Screen name="LeaveForm" component={LeaveFormScreen} />
      <Stack.Screen name="LeaveMovements" component={LeaveMovementsScreen} />
      <Stack.Group screenLayout={requireAccess(ACCESS.people)}>
        <Stack.Screen name="EmployeeBalances" component={EmployeeBalancesScreen} />
        <Stack.Screen name="LeaveTypes" component={LeaveTypesScreen} />
        <Stack.Screen name="LeaveTypeForm" component={LeaveTypeFormScreen} />
        <Stack.Screen name="Allocations" component={AllocationsScreen} />
        <Stack.Screen name="AllocationForm" component={AllocationFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
