import {
  deleteInventoryItem,
  getListStockMovementsQueryKey,
  listStockMovements,
  useGetInventoryItem,
  type InventoryItem,
} from '@crewfold/api-client';

import {
  Button,
  DetailSection,
  IconButton,
  IdentityCard,
  PagedList,
  Panel,
  QueryScreen,
  Screen,
  Section,
  useConfirm,
} from '../../components';
import { INVENTORY_PATHS } from '../../constants/stalePaths';
import { useApiAction, useDisclosure, useFormat, usePagedQuery } from '../../hooks';
import type { InventoryStackParamList } from '../../navigation/InventoryStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatQuantity } from '../../utils/itemLines';
import { AdjustStockSheet } from './AdjustStockSheet';
import { MovementRow } from './MovementRow';
import { getStockStatus } from './stockStatus';

function ItemSummary({ item, onEdit }: { item: InventoryItem; onEdit: () => void }) {
  const format = useFormat();
  const status = getStockStatus(item);
  return (
    <>
      <IdentityCard icon="package-variant-closed" accent="orange" title={item.name} subtitle={item.sku} status={status}>
        <Panel title="In stock" value={formatQuantity(item.qty, item.unit)} accent={status?.accent ?? 'success'} />
      </IdentityCard>
      <Section title="Details" action={{ label: 'Edit', onPress: onEdit }} />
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

type Props = DomainScreenProps<InventoryStackParamList, 'ItemDetail'>;

interface ItemDetailProps extends Pick<Props, 'navigation'> {
  item: InventoryItem;
  refetchItem: () => Promise<unknown>;
}

function ItemDetail({ item, refetchItem, navigation }: ItemDetailProps) {
  const { id } = item;
  const movements = usePagedQuery(getListStockMovementsQueryKey(id), (cursor, signal) =>
    listStockMovements(id, { cursor }, signal),
  );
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

  return (
    <Screen
      title="Item"
      isScrollable={false}
      actions={<IconButton icon="trash-can-outline" label="Delete item" onPress={requestDeletion} />}
      footer={<Button icon="plus-minus-variant" label="Adjust stock" onPress={adjustSheet.open} />}
    >
      <PagedList
        query={{ ...movements, refetch: () => Promise.all([refetchItem(), movements.refetch()]) }}
        header={<ItemSummary item={item} onEdit={() => navigation.navigate('ItemForm', { id })} />}
        renderItem={(movement) => <MovementRow movement={movement} />}
        empty={{ icon: 'history', title: 'No movements yet', message: 'Purchases, sales and adjustments appear here.' }}
      />
      <AdjustStockSheet item={item} isOpen={adjustSheet.isOpen} onClose={adjustSheet.close} />
    </Screen>
  );
}

export function ItemDetailScreen({ navigation, route }: Props) {
  const query = useGetInventoryItem(route.params.id);
  return (
    <QueryScreen title="Item" query={query}>
      {(item) => <ItemDetail item={item} refetchItem={query.refetch} navigation={navigation} />}
    </QueryScreen>
  );
}
