import type { InventoryItem } from '@crewfold/api-client';

import type { StatusPillProps } from '../../components';

export function getStockStatus({ qty, isLow }: InventoryItem): StatusPillProps | null {
  if (qty === 0) {
    return { label: 'Out of stock', accent: 'error' };
  }
  return isLow ? { label: 'Low stock', accent: 'warning' } : null;
}
