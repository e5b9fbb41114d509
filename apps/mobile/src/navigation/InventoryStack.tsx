import { createStackNavigator } from '@react-navigation/stack';

import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { ItemDetailScreen } from '../screens/inventory/ItemDetailScreen';
import { ItemFormScreen } from '../screens/inventory/ItemFormScreen';
import { ItemImportScreen } from '../screens/inventory/ItemImportScreen';
import { STACK_OPTIONS } from './stackOptions';

export type InventoryStackParamList = {
  InventoryHome: undefined;
  ItemDetail: { id: string };
  ItemForm: { id: string } | undefined;
  ItemImport: undefined;
};

const Stack = createStackNavigator<InventoryStackParamList>();

export function InventoryStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="InventoryHome" component={InventoryScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="ItemForm" component={ItemFormScreen} />
      <Stack.Screen name="ItemImport" component={ItemImportScreen} />
    </Stack.Navigator>
  );
}
