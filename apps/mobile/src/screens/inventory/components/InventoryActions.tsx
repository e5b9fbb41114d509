import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components';

/** The header buttons of a screen that shows `InventoryList`. */
export function InventoryActions() {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="file-table-outline"
        label="Import or export items"
        onPress={() => navigation.navigate('Inventory', { screen: 'ItemImport' })}
      />
      <IconButton
        icon="plus"
        label="Add an item"
        variant="solid"
        onPress={() => navigation.navigate('Inventory', { screen: 'ItemForm' })}
      />
    </>
  );
}
