import { getListInventoryItemsQueryKey, listInventoryItems, type InventoryItem } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { INVENTORY_SOURCE, ListPlaceholder, Row, RowGroup, Text } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';

/** The first page of items that match `search`. */
export function Catalogue({ search, onPick }: { search: string; onPick: (item: InventoryItem) => void }) {
  const format = useFormat();
  const navigation = useNavigation();
  const query = usePagedQuery(getListInventoryItemsQueryKey({ search }), (cursor, signal) =>
    listInventoryItems({ search, cursor }, signal),
  );
  if (query.items.length === 0) {
    const openInventory = () => navigation.navigate('Inventory', { screen: 'InventoryHome' });
    return (
      <ListPlaceholder
        query={query}
        isFiltered={search !== ''}
        empty={{
          icon: 'package-variant-closed',
          title: 'Nothing to sell yet',
          message: 'Add your items to the inventory, with their prices and barcodes.',
          action: { label: 'Open inventory', icon: 'arrow-right', onPress: openInventory },
        }}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {query.items.map((item) => (
          <Row
            key={item.id}
            title={item.name}
            subtitle={INVENTORY_SOURCE.toOption(item).description}
            value={format.amount(item.unitPrice)}
            onPress={() => onPick(item)}
          />
        ))}
      </RowGroup>
      {query.hasNextPage && (
        <Text variant="caption" isCentered>
          Search to find the other items.
        </Text>
      )}
    </>
  );
}
