import { z } from 'zod';

import { allowText, requireChoice, requireNumber } from '../../utils/fieldSchemas';
import { parseHours } from '../../utils/numbers';

export const AMOUNT_RANGES = { hours: { min: 0.5, max: 12 }, days: { min: 1, max: 5 } } as const;

/** The values that decide what the employee gets. */
export const overtimeTermsSchema = z
  .object({
    date: requireChoice('Choose a date'),
    unit: z.enum(['hours', 'days']),
    amount: requireNumber('Enter the extra time', { parse: parseHours, maxDecimals: 2 }),
    compensation: z.enum(['leave', 'cash']),
  })
  .superRefine(({ unit, amount }, context) => {
    const { min, max } = AMOUNT_RANGES[unit];
    if (amount < min || amount > max) {
      context.addIssue({ code: 'custom', path: ['amount'], message: `Enter between ${min} and ${max} ${unit}` });
    }
  });

export const overtimeSchema = overtimeTermsSchema.safeExtend({ reason: allowText(500) });

export type OvertimeInput = z.input<typeof overtimeSchema>;
export type OvertimeOutput = z.output<typeof overtimeSchema>;
