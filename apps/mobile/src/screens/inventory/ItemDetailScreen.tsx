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
} from '../../components';
import { INVENTORY_PATHS } from '../../constants/stalePaths';
import { buildDeletePrompt, useConfirmedAction, useDisclosure, useFormat, usePagedQuery } from '../../hooks';
import type { InventoryStackParamList } from '../../navigation/InventoryStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatQuantity } from '../../utils/itemLines';
import { AdjustStockSheet } from './components/AdjustStockSheet';
import { MovementRow } from './components/MovementRow';
import { getStockStatus } from './stockStatus';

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
  const deletion = useConfirmedAction({
    prompt: buildDeletePrompt('Delete this item?', 'Its stock level and history are deleted with it.'),
    send: () => deleteInventoryItem(id),
    invalidates: INVENTORY_PATHS,
    successMessage: 'Item deleted',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title="Item"
      isScrollable={false}
      actions={
        <>
          <IconButton icon="trash-can-outline" label="Delete item" onPress={deletion.request} />
          <IconButton icon="pencil-outline" label="Edit item" onPress={() => navigation.navigate('ItemForm', { id })} />
        </>
      }
      footer={<Button icon="plus-minus-variant" label="Adjust stock" onPress={adjustSheet.open} />}
    >
      <PagedList
        query={{ ...movements, refetch: () => Promise.all([refetchItem(), movements.refetch()]) }}
        header={<ItemSummary item={item} />}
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
