/** Inventory lines as a form holds them. `ItemLinesField` edits them. */
import type { InventoryItem, ItemLine } from '@crewfold/api-client';
import { z } from 'zod';

import { requireNumber } from './fieldSchemas';
import { formatNumber, parseDecimal, roundMoney } from './numbers';

const lineSchema = z
  .object({
    inventoryItemId: z.string(),
    name: z.string(),
    unit: z.string(),
    /** The stock when the item was picked. A saved line has none. */
    stockQty: z.number().nullable(),
    qty: requireNumber('Enter a quantity', { min: 0.001, maxDecimals: 3 }),
    unitPrice: requireNumber('Enter a price', { min: 0 }),
  })
  .transform(({ inventoryItemId, qty, unitPrice }) => ({ inventoryItemId, qty, unitPrice }));

export type ItemLineValue = z.input<typeof lineSchema>;

/** Outputs the API's lines, and requires one when given a `message`. */
export function listItemLines(message?: string) {
  return z.array(lineSchema).min(message ? 1 : 0, message);
}

export function createItemLine({ id, name, unit, qty, unitPrice }: InventoryItem): ItemLineValue {
  return { inventoryItemId: id, name, unit, stockQty: qty, qty: '1', unitPrice: String(unitPrice) };
}

/** Turns a saved document's lines into a form's default values. */
export function toItemLineValues(lines: readonly ItemLine[]): ItemLineValue[] {
  return lines.map(({ inventoryItemId, name, unit, qty, unitPrice }) => ({
    inventoryItemId,
    name,
    unit,
    stockQty: null,
    qty: String(qty),
    unitPrice: String(unitPrice),
  }));
}

/** Previews the server's total: each line is rounded once. Unreadable text counts as 0. */
export function calculateLinesTotal(lines: readonly ItemLineValue[], currency: string): number {
  return lines.reduce(
    (total, line) => total + roundMoney((parseDecimal(line.qty) ?? 0) * (parseDecimal(line.unitPrice) ?? 0), currency),
    0,
  );
}

/** "12.5 m" */
export function formatQuantity(qty: number, unit: string): string {
  return `${formatNumber(qty, 3)} ${unit}`;
}
