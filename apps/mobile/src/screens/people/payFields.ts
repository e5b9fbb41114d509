import type { Employee } from '@crewfold/api-client';

import { allowNumber, requireNumber } from '../../utils/fieldSchemas';

export const optionalAmountSchema = allowNumber({ min: 0 }).transform((amount) => amount ?? 0);

export const PAY_SCHEMAS = {
  monthlyBasic: requireNumber('Enter the monthly basic', { min: 0 }),
  monthlyAllowances: optionalAmountSchema,
};

/** A money field shows its placeholder for 0. */
export function toAmountText(amount: number | undefined): string {
  return amount ? String(amount) : '';
}

export function getPayDefaults(employee: Employee | undefined) {
  return {
    monthlyBasic: toAmountText(employee?.monthlyBasic),
    monthlyAllowances: toAmountText(employee?.monthlyAllowances),
  };
}
