import type { LedgerEntry } from '@crewfold/api-client';

import { Row } from '../../../components';
import { useFormat } from '../../../hooks';
import { getEntryStatus, getEntryTitle, getEntryTypeName } from './entryLabels';

interface EntryRowProps {
  entry: LedgerEntry;
  /** Defaults to the entry's total, which is negative for a reversal. */
  amount?: number;
  onPress: () => void;
}

export function EntryRow({ entry, amount = entry.reversesId ? -entry.total : entry.total, onPress }: EntryRowProps) {
  const format = useFormat();
  const detail = (entry.party && entry.description) || getEntryTypeName(entry);
  return (
    <Row
      title={getEntryTitle(entry)}
      subtitle={`${format.date(entry.date, 'short')} · ${detail}`}
      value={format.amount(amount)}
      status={getEntryStatus(entry)}
      onPress={onPress}
    />
  );
}
