/** What the entry forms share: posting on save, and the request itself. */
import { createLedgerEntry, updateLedgerEntry, type LedgerEntry, type NewEntryRequest } from '@crewfold/api-client';
import { z } from 'zod';

import { allowChoice, allowNumber, allowRecord, allowText, requireChoice } from '../../../utils/fieldSchemas';
import { toPickedAccount } from '../accounts/accountSource';

export const POST_NOW_PROPS = {
  name: 'shouldPost',
  label: 'Post now',
  hint: 'A posted entry counts in reports. It can be reversed, but not edited.',
} as const;

export const COMMON_FIELD_SCHEMAS = {
  date: requireChoice('Choose a date'),
  description: allowText(300),
  reference: allowText(60),
  shouldPost: z.boolean(),
};

export function getCommonDefaults(entry: LedgerEntry | undefined, today: string) {
  return {
    date: entry?.date ?? today,
    description: entry?.description ?? '',
    reference: entry?.reference ?? '',
    shouldPost: false,
  };
}

/** The tax and the accounts of a sale, purchase or expense. */
export const BOOKKEEPING_FIELD_SCHEMAS = {
  taxRate: allowNumber({ min: 0, max: 100, maxDecimals: 3 }).transform((rate) => rate ?? 0),
  account: allowRecord(),
  paymentAccount: allowChoice(),
};

export function getBookkeepingDefaults(entry: LedgerEntry | undefined) {
  return {
    taxRate: String(entry?.taxRate || ''),
    account: toPickedAccount(entry),
    paymentAccount: entry?.paymentAccount ?? '',
  };
}

export function getSubmitLabel(shouldPost: boolean): string {
  return shouldPost ? 'Save and post' : 'Save draft';
}

/** Updates `draft`, or creates an entry when there is none. */
export function saveEntry(
  draft: LedgerEntry | undefined,
  { id, kind, shouldPost, ...details }: NewEntryRequest & { shouldPost: boolean },
) {
  const body = { ...details, status: shouldPost ? 'posted' : 'draft' } as const;
  return draft ? updateLedgerEntry(draft.id, body) : createLedgerEntry({ id, kind, ...body });
}
