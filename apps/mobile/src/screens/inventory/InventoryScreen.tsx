import { useGetInventorySummary } from '@crewfold/api-client';

import { Screen } from '../../components';
import { useFormat } from '../../hooks';
import { InventoryActions } from './components/InventoryActions';
import { InventoryList } from './components/InventoryList';

export function InventoryScreen() {
  const format = useFormat();
  const stockValue = useGetInventorySummary().data?.value;
  return (
    <Screen
      title="Inventory"
      subtitle={stockValue ? `Worth ${format.money(stockValue, { isRounded: true })}` : undefined}
      isScrollable={false}
      actions={<InventoryActions />}
    >
      <InventoryList />
    </Screen>
  );
}
