import { getListInventoryItemsQueryKey, listInventoryItems, type InventoryItem } from '@crewfold/api-client';

import { formatQuantity } from '../../utils/itemLines';
import type { RecordSource } from '../overlays/RecordPickerSheet';

/** For `RecordField` and `RecordPickerSheet`. The search matches names, SKUs and whole barcodes. */
export const INVENTORY_SOURCE: RecordSource<InventoryItem> = {
  getQueryKey: getListInventoryItemsQueryKey,
  list: listInventoryItems,
  emptyMessage: 'Add or import your items under Inventory, on Home.',
  toOption: ({ id, name, sku, qty, unit }) => ({
    id,
    name,
    description: `${sku} · ${qty > 0 ? `${formatQuantity(qty, unit)} in stock` : 'Out of stock'}`,
  }),
};
