import { parseDecimal, roundMoney } from '../../../utils/numbers';

export interface JournalBalance {
  debit: number;
  credit: number;
  difference: number;
  /** The side that `difference` is missing from, or null when the sides are equal. */
  shortSide: 'debit' | 'credit' | null;
}

/** Sums the typed lines. Unreadable text counts as 0. */
export function calculateJournalBalance(
  lines: readonly Record<'debit' | 'credit', string>[],
  currency: string,
): JournalBalance {
  const sumSide = (side: 'debit' | 'credit') =>
    lines.reduce((sum, line) => sum + roundMoney(parseDecimal(line[side]) ?? 0, currency), 0);
  const [debit, credit] = [sumSide('debit'), sumSide('credit')];
  const difference = roundMoney(Math.abs(debit - credit), currency);
  const smallerSide = debit > credit ? 'credit' : 'debit';
  return { debit, credit, difference, shortSide: difference > 0 ? smallerSide : null };
}
