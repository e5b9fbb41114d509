import {
  getListInventoryItemsQueryKey,
  listInventoryItems,
  useGetInventorySummary,
  type ListInventoryItemsStock,
} from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FilterChips, ListFilters, PagedList, Row, SearchField } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import { formatQuantity } from '../../../utils/itemLines';
import { getStockStatus } from '../stockStatus';

/** The searchable stock list. Put it in a `Screen` with `isScrollable={false}`, and `InventoryActions` in its header. */
export function InventoryList() {
  const navigation = useNavigation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [stock, setStock] = useState<ListInventoryItemsStock>();
  const params = { search: search || undefined, stock };
  const summary = useGetInventorySummary();
  const query = usePagedQuery(getListInventoryItemsQueryKey(params), (cursor, signal) =>
    listInventoryItems({ ...params, cursor }, signal),
  );

  return (
    <>
      <ListFilters>
        <SearchField label="Search name, SKU or barcode" onSearch={setSearch} />
        <FilterChips
          label="Stock level"
          value={stock}
          onChange={setStock}
          options={[
            { value: undefined, label: 'All', count: summary.data?.itemCount },
            { value: 'low', label: 'Low stock', count: summary.data?.lowCount },
            { value: 'out', label: 'Out of stock', count: summary.data?.outCount },
          ]}
        />
      </ListFilters>
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), summary.refetch()]) }}
        isFiltered={search !== '' || stock !== undefined}
        renderItem={(item) => (
          <Row
            title={item.name}
            subtitle={`${item.sku} · ${format.money(item.unitPrice)}`}
            value={formatQuantity(item.qty, item.unit)}
            status={getStockStatus(item)}
            onPress={() => navigation.navigate('Inventory', { screen: 'ItemDetail', params: { id: item.id } })}
          />
        )}
        empty={{
          icon: 'package-variant-closed',
          accent: 'orange',
          title: 'No items yet',
          message: 'Add what you buy and sell, or import your list from a spreadsheet.',
          action: {
            label: 'Add an item',
            icon: 'plus',
            onPress: () => navigation.navigate('Inventory', { screen: 'ItemForm' }),
          },
        }}
      />
    </>
  );
}
