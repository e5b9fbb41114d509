import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { allowNumber, allowText } from '../../../utils/fieldSchemas';
import { calculateLinesTotal, listItemLines } from '../../../utils/itemLines';
import { calculatePercentage, parseDecimal } from '../../../utils/numbers';

export const counterSchema = z.object({
  title: allowText(),
  data: z.object({
    lines: listItemLines('Add at least one item'),
    payment: z.string(),
    taxRate: allowNumber({ min: 0, max: 100, maxDecimals: 3 }),
  }),
});

export type CounterValues = z.input<typeof counterSchema>;
export type CounterControl = Control<CounterValues, unknown, z.output<typeof counterSchema>>;

export function buildEmptyBill(taxRate: string): CounterValues {
  return { title: '', data: { lines: [], payment: 'cash', taxRate } };
}

/** Previews the server's amounts. */
export function calculateBill({ lines, taxRate }: CounterValues['data'], currency: string) {
  const amount = calculateLinesTotal(lines, currency);
  const tax = calculatePercentage(amount, parseDecimal(taxRate) ?? 0, currency);
  return { amount, tax, total: amount + tax };
}

export function stepQuantity(qty: string, step: number): string {
  return String(Number(((parseDecimal(qty) ?? 0) + step).toFixed(3)));
}
