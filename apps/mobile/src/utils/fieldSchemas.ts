/** Zod schemas for the values that the form fields hold. Each outputs what the API takes. */
import { z } from 'zod';

import { formatNumber, parseDecimal } from './numbers';

export function requireText(message: string, maxLength = 200) {
  return z.string().trim().min(1, message).max(maxLength, `Use at most ${maxLength} characters`);
}

export function allowText(maxLength = 200) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

/** For a date, time, month or select field, which holds '' or null until the user chooses. */
export function requireChoice<Value extends string = string>(message: string) {
  return z.custom<Value | '' | null>().transform((value, context) => {
    if (!value) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value as Value;
  });
}

/** Outputs null when nothing is chosen. */
export function allowChoice<Value extends string = string>() {
  return z.custom<Value | '' | null>().transform((value) => (value || null) as Value | null);
}

interface NumberRules {
  min?: number;
  max?: number;
  maxDecimals?: number;
  /** Defaults to `parseDecimal`. */
  parse?: (text: string) => number | null;
}

function findNumberError(value: number, { min, max, maxDecimals }: NumberRules): string | null {
  if (min !== undefined && value < min) {
    return `Enter ${formatNumber(min, 3)} or more`;
  }
  if (max !== undefined && value > max) {
    return `Enter ${formatNumber(max, 3)} or less`;
  }
  if (maxDecimals !== undefined && Number(value.toFixed(maxDecimals)) !== value) {
    return maxDecimals === 0 ? 'Enter a whole number' : `Use at most ${maxDecimals} decimal places`;
  }
  return null;
}

function readNumber(text: string, rules: NumberRules, context: z.RefinementCtx): number {
  const value = (rules.parse ?? parseDecimal)(text);
  const message = value === null ? 'Enter a number such as 1250 or 7.5' : findNumberError(value, rules);
  if (message) {
    context.addIssue({ code: 'custom', message });
  }
  return value ?? z.NEVER;
}

/** For `NumberField` and `MoneyField`, which hold the typed text. */
export function requireNumber(message: string, rules: NumberRules = {}) {
  return z
    .string()
    .trim()
    .min(1, message)
    .transform((text, context) => readNumber(text, rules, context));
}

/** Outputs null for an empty field. */
export function allowNumber(rules: NumberRules = {}) {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? null : readNumber(text, rules, context)));
}

const pickedRecordSchema = z.object({ id: z.string(), name: z.string() });

/** For `RecordField` and `EmployeeField`, which hold `{ id, name }` or null. Outputs the id. */
export function requireRecord(message: string) {
  return allowRecord().pipe(z.string({ error: message }));
}

export function allowRecord() {
  return pickedRecordSchema.nullable().transform((record) => record?.id ?? null);
}

/** For `RecordsField` and `EmployeesField`. Outputs the ids, and requires one when given a `message`. */
export function listRecords(message?: string) {
  return z
    .array(pickedRecordSchema)
    .min(message ? 1 : 0, message)
    .transform((records) => records.map(({ id }) => id));
}

export function allowEmail() {
  return allowText(254).refine(
    (text) => text === '' || z.email().safeParse(text).success,
    'Enter an address such as name@example.com',
  );
}
