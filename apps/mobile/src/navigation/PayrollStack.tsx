import { createStackNavigator } from '@react-navigation/stack';

import { ACCESS } from '../constants/access';
import { PayslipDetailScreen } from '../screens/payroll/payslips/PayslipDetailScreen';
import { PayslipListScreen } from '../screens/payroll/payslips/PayslipListScreen';
import { RunDetailScreen } from '../screens/payroll/runs/RunDetailScreen';
import { RunListScreen } from '../screens/payroll/runs/RunListScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

export type PayrollStackParamList = {
  PayslipList: undefined;
  PayslipDetail: { id: string };
  RunList: undefined;
  RunDetail: { id: string };
};

const Stack = createStackNavigator<PayrollStackParamList>();

export function PayrollStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="PayslipList" component={PayslipListScreen} />
      <Stack.Screen name="PayslipDetail" component={PayslipDetailScreen} />
      <Stack.Screen name="RunList" component={RunListScreen} layout={requireAccess(ACCESS.payroll)} />
      <Stack.Screen name="RunDetail" component={RunDetailScreen} layout={requireAccess(ACCESS.payroll)} />
    </Stack.Navigator>
  );
}
