import type { LedgerEntry } from '@crewfold/api-client';

import { Row } from '../../../components';
import { useFormat } from '../../../hooks';
import { getEntryStatus, getEntryTitle, getEntryTypeName } from './entryLabels';

interface EntryRowProps {
  entry: LedgerEntry;
  /** Defaults to the entry's total, which is negative for a reversal. */
  amount?: number;
  /** Titles the row by its type, in a list whose entries share a party. */
  isRelated?: boolean;
  onPress: () => void;
}

export function EntryRow({
  entry,
  amount = entry.reversesId ? -entry.total : entry.total,
  isRelated,
  onPress,
}: EntryRowProps) {
  const format = useFormat();
  const detail = isRelated ? entry.description : (entry.party && entry.description) || getEntryTypeName(entry);
  return (
    <Row
      title={isRelated ? getEntryTypeName(entry) : getEntryTitle(entry)}
      subtitle={[format.date(entry.date, 'short'), detail].filter(Boolean).join(' · ')}
      value={format.amount(amount)}
      status={getEntryStatus(entry)}
      onPress={onPress}
    />
  );
}
