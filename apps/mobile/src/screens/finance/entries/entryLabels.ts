import type { LedgerEntry, LedgerEntryDetail } from '@crewfold/api-client';

import type { IconName, StatusPillProps } from '../../../components';
import type { Accent } from '../../../constants/theme';

export type EntryKind = LedgerEntry['kind'];
export type TradeKind = Exclude<EntryKind, 'journal'>;

interface KindDescription {
  name: string;
  plural: string;
  caption: string;
  icon: IconName;
  accent: Accent;
}

export const ENTRY_KINDS: Record<EntryKind, KindDescription> = {
  sale: { name: 'Sale', plural: 'Sales', caption: 'Goods and work sold', icon: 'cash-plus', accent: 'success' },
  purchase: {
    name: 'Purchase',
    plural: 'Purchases',
    caption: 'Stock and materials',
    icon: 'cart-outline',
    accent: 'blue',
  },
  expense: {
    name: 'Expense',
    plural: 'Expenses',
    caption: 'Rent, fuel and bills',
    icon: 'receipt-text-outline',
    accent: 'orange',
  },
  journal: {
    name: 'Journal',
    plural: 'Journals',
    caption: 'Debits and credits',
    icon: 'book-open-outline',
    accent: 'indigo',
  },
};

export const ENTRY_KIND_ORDER: readonly EntryKind[] = ['sale', 'purchase', 'expense', 'journal'];

export function getPartyLabel(kind: EntryKind): string {
  return { sale: 'Customer', purchase: 'Supplier', expense: 'Paid to', journal: 'Name' }[kind];
}

/** "Sale", "Payment" or "Sale reversal" */
export function getEntryTypeName({ kind, reversesId, settlesId }: LedgerEntry): string {
  const name = kind === 'journal' && settlesId ? 'Payment' : ENTRY_KINDS[kind].name;
  return reversesId ? `${name} reversal` : name;
}

export function getEntryTitle(entry: LedgerEntry): string {
  return entry.party || entry.description || entry.accountName || getEntryTypeName(entry);
}

export function isFullyReversed({ amount, reversedAmount }: LedgerEntry): boolean {
  return reversedAmount > 0 && reversedAmount >= amount;
}

/** The server reverses an entry only after its payments. */
export function hasPayments({ id, relatedEntries }: LedgerEntryDetail): boolean {
  return relatedEntries.some((related) => related.settlesId === id && !related.reversesId && !isFullyReversed(related));
}

export function getEntryStatus(entry: LedgerEntry): StatusPillProps {
  if (entry.status === 'draft') {
    return { label: 'Draft', accent: 'warning' };
  }
  if (entry.reversesId) {
    return { label: 'Reversal', accent: 'slate' };
  }
  if (isFullyReversed(entry)) {
    return { label: 'Reversed', accent: 'slate' };
  }
  if (entry.outstanding > 0) {
    return { label: entry.outstanding < entry.total ? 'Part paid' : 'Unpaid', accent: 'blue' };
  }
  return { label: entry.kind === 'journal' ? 'Posted' : 'Paid', accent: 'success' };
}
