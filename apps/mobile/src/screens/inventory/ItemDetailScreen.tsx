import {
  deleteInventoryItem,
  getListStockMovementsQueryKey,
  listStockMovements,
  useGetInventoryItem,
  type InventoryItem,
} from '@crewfold/api-client';

import {
  ActionSheet,
  Button,
  DetailSection,
  IconButton,
  IdentityCard,
  PagedList,
  Panel,
  QueryView,
  Screen,
  Section,
  useConfirm,
} from '../../components';
import { useApiAction, useDisclosure, useFormat, usePagedQuery } from '../../hooks';
import type { InventoryStackParamList } from '../../navigation/InventoryStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatQuantity } from '../../utils/itemLines';
import { isAccessRevoked } from '../../utils/queries';
import { AdjustStockSheet } from './AdjustStockSheet';
import { MovementRow } from './MovementRow';
import { getStockStatus, INVENTORY_PATHS } from './stockStatus';

function ItemSummary({ item }: { item: InventoryItem }) {
  const format = useFormat();
  const status = getStockStatus(item);
  return (
    <>
      <IdentityCard icon="package-variant-closed" accent="orange" title={item.name} subtitle={item.sku} status={status}>
        <Panel title="In stock" value={formatQuantity(item.qty, item.unit)} accent={status?.accent ?? 'success'} />
      </IdentityCard>
      <DetailSection
        items={[
          { label: 'Unit price', value: format.money(item.unitPrice) },
          { label: 'Stock value', value: format.money(item.qty * item.unitPrice) },
          {
            label: 'Low stock level',
            value: item.reorderLevel === null ? null : formatQuantity(item.reorderLevel, item.unit),
          },
          { label: 'Barcode', value: item.barcode },
        ]}
      />
      <Section title="History" />
    </>
  );
}

export function ItemDetailScreen({ navigation, route }: DomainScreenProps<InventoryStackParamList, 'ItemDetail'>) {
  const { id } = route.params;
  const query = useGetInventoryItem(id);
  const movements = usePagedQuery(getListStockMovementsQueryKey(id), (cursor, signal) =>
    listStockMovements(id, { cursor }, signal),
  );
  const menu = useDisclosure();
  const adjustSheet = useDisclosure();
  const confirm = useConfirm();
  const deletion = useApiAction({
    send: () => deleteInventoryItem(id),
    invalidates: INVENTORY_PATHS,
    successMessage: 'Item deleted',
    onSuccess: () => navigation.goBack(),
  });

  async function requestDeletion() {
    const message = 'Its stock level and history are deleted with it.';
    if (await confirm({ title: 'Delete this item?', message, confirmLabel: 'Delete', isDestructive: true })) {
      deletion.mutate();
    }
  }

  const item = query.data;
  if (!item || isAccessRevoked(query.error)) {
    return (
      <Screen title="Item">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title="Item"
      isScrollable={false}
      actions={<IconButton icon="dots-horizontal" label="More actions" onPress={menu.open} />}
      footer={<Button icon="plus-minus-variant" label="Adjust stock" onPress={adjustSheet.open} />}
    >
      <PagedList
        query={{ ...movements, refetch: () => Promise.all([query.refetch(), movements.refetch()]) }}
        header={<ItemSummary item={item} />}
        renderItem={(movement) => <MovementRow movement={movement} />}
        empty={{ icon: 'history', title: 'No movements yet', message: 'Purchases, sales and adjustments appear here.' }}
      />
      <AdjustStockSheet item={item} isOpen={adjustSheet.isOpen} onClose={adjustSheet.close} />
      <ActionSheet
        title={item.name}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[
          { label: 'Edit item', icon: 'pencil-outline', onPress: () => navigation.navigate('ItemForm', { id }) },
          { label: 'Delete item', icon: 'trash-can-outline', isDestructive: true, onPress: requestDeletion },
        ]}
      />
    </Screen>
  );
}
