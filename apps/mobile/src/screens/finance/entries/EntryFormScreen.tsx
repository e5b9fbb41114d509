import { useGetLedgerEntry, type LedgerEntryDetail } from '@crewfold/api-client';

import { QueryView, Screen } from '../../../components';
import type { FinanceStackParamList } from '../../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../../navigation/types';
import type { EntryKind } from './entryLabels';
import { JournalForm } from './JournalForm';
import { TradeEntryForm } from './TradeEntryForm';

interface EntryFormProps {
  kind: EntryKind;
  draft?: LedgerEntryDetail;
  onSaved: (entry: LedgerEntryDetail) => void;
}

function EntryForm({ kind, ...props }: EntryFormProps) {
  return kind === 'journal' ? <JournalForm {...props} /> : <TradeEntryForm kind={kind} {...props} />;
}

function EditEntryScreen({ id, onSaved }: { id: string; onSaved: () => void }) {
  const query = useGetLedgerEntry(id);
  if (query.data) {
    return <EntryForm kind={query.data.kind} draft={query.data} onSaved={onSaved} />;
  }
  return (
    <Screen title="Edit entry">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function EntryFormScreen({
  navigation,
  route: { params },
}: DomainScreenProps<FinanceStackParamList, 'EntryForm'>) {
  return 'id' in params ? (
    <EditEntryScreen id={params.id} onSaved={() => navigation.goBack()} />
  ) : (
    <EntryForm kind={params.kind} onSaved={({ id }) => navigation.replace('EntryDetail', { id })} />
  );
}
