import { createStackNavigator } from '@react-navigation/stack';

import { ACCESS } from '../constants/access';
import { DeviceFormScreen } from '../screens/devices/DeviceFormScreen';
import { DeviceListScreen } from '../screens/devices/DeviceListScreen';
import { DeviceDetailScreen } from '../screens/devices/DeviceDetailScreen';
import { MetricHistoryScreen } from '../screens/devices/history/MetricHistoryScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

export type DevicesStackParamList = {
  DeviceList: undefined;
  Device: { id: string };
  MetricHistory: { id: string; metric: string };
  DeviceForm: { id: string } | undefined;
};

const Stack = createStackNavigator<DevicesStackParamList>();

export function DevicesStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DeviceList" component={DeviceListScreen} />
      <Stack.Screen name="Device" component={DeviceDetailScreen} />
      <Stack.Screen name="MetricHistory" component={MetricHistoryScreen} />
      <Stack.Screen name="DeviceForm" component={DeviceFormScreen} layout={requireAccess(ACCESS.admin)} />
    </Stack.Navigator>
  );
}
