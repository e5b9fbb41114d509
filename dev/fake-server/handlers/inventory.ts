import type { InventoryItem, InventorySummary, StockMovement } from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';

export function createFakeInventoryItem(overrides: Partial<InventoryItem> = {}): InventoryItem {
  return {
    id: 'item-1',
    sku: 'CEM-50',
    name: 'Cement',
    barcode: '',
    unit: 'bags',
    unitPrice: 17.5,
    reorderLevel: null,
    qty: 40,
    isLow: false,
    ...overrides,
  };
}

const OPENING_MOVEMENT: StockMovement = {
  id: 'movement-1',
  kind: 'opening',
  sourceId: null,
  description: 'Opening stock',
  qty: 40,
  qtyAfter: 40,
  actorName: 'Meera Pillai',
  createdAt: '2027-03-01T05:00:00Z',
};

export const inventoryHandlers = [
  replyWithPage('/inventory', [createFakeInventoryItem()]),
  replyWith('post', '/inventory', createFakeInventoryItem()),
  replyWith<InventorySummary>('get', '/inventory/summary', { itemCount: 1, lowCount: 0, outCount: 0, value: 700 }),
  replyWith('get', '/inventory/:id', createFakeInventoryItem()),
  replyWith('post', '/inventory/:id/adjust', createFakeInventoryItem()),
  replyWithPage('/inventory/:id/movements', [OPENING_MOVEMENT]),
];
