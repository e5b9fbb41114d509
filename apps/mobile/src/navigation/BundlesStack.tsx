import { createStackNavigator } from '@react-navigation/stack';

import type { BundleKey } from '../constants/bundles';
import { BundleHubScreen } from '../screens/bundles/BundleHubScreen';
import { BundleItemFormScreen } from '../screens/bundles/BundleItemFormScreen';
import { BundleItemListScreen } from '../screens/bundles/BundleItemListScreen';
import { BundleItemDetailScreen } from '../screens/bundles/BundleItemDetailScreen';
import { CounterScreen } from '../screens/bundles/counter/CounterScreen';
import { requireAccess } from './AccessGuard';
import { STACK_OPTIONS } from './stackOptions';

export type BundlesStackParamList = {
  BundleHub: { bundle: BundleKey };
  /** `linkedTo` is the id of an item that the listed or new items refer to. */
  BundleItemList: { bundle: BundleKey; kind: string; linkedTo?: string };
  BundleItem: { bundle: BundleKey; id: string };
  /** With `isClosing`, saving also closes the item. */
  BundleItemForm: { bundle: BundleKey; kind: string; id?: string; linkedTo?: string; isClosing?: boolean };
  Counter: undefined;
};

const Stack = createStackNavigator<BundlesStackParamList>();

export function BundlesStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="BundleHub" component={BundleHubScreen} />
      <Stack.Screen name="BundleItemList" component={BundleItemListScreen} />
      <Stack.Screen name="BundleItem" component={BundleItemDetailScreen} />
      <Stack.Screen name="BundleItemForm" component={BundleItemFormScreen} />
      <Stack.Screen name="Counter" component={CounterScreen} layout={requireAccess({ modules: ['retail'] })} />
    </Stack.Navigator>
  );
}
