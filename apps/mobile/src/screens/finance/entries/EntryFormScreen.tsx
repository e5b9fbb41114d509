import { useGetLedgerEntry, type LedgerEntryDetail } from '@crewfold/api-client';

import { QueryScreen } from '../../../components';
import type { FinanceStackParamList } from '../../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../../navigation/types';
import type { EntryKind } from './entryLabels';
import { JournalForm } from './JournalForm';
import { OpportunitySaleForm } from './OpportunitySaleForm';
import { TradeEntryForm } from './TradeEntryForm';

interface EntryFormProps {
  kind: EntryKind;
  draft?: LedgerEntryDetail;
  onSaved: (entry: LedgerEntryDetail) => void;
}

function EntryForm({ kind, ...props }: EntryFormProps) {
  return kind === 'journal' ? <JournalForm {...props} /> : <TradeEntryForm kind={kind} {...props} />;
}

function EditEntryForm({ id, onSaved }: { id: string; onSaved: () => void }) {
  const query = useGetLedgerEntry(id);
  return (
    <QueryScreen title="Edit entry" query={query} isForm>
      {(draft) =>
        draft.source === 'opportunity' ? (
          <OpportunitySaleForm draft={draft} onSaved={onSaved} />
        ) : (
          <EntryForm kind={draft.kind} draft={draft} onSaved={onSaved} />
        )
      }
    </QueryScreen>
  );
}

export function EntryFormScreen({
  navigation,
  route: { params },
}: DomainScreenProps<FinanceStackParamList, 'EntryForm'>) {
  return 'id' in params ? (
    <EditEntryForm id={params.id} onSaved={() => navigation.goBack()} />
  ) : (
    <EntryForm kind={params.kind} onSaved={({ id }) => navigation.replace('EntryDetail', { id })} />
  );
}
