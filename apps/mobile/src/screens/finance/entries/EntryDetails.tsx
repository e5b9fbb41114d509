import type { LedgerEntryDetail } from '@crewfold/api-client';

import { DetailSection, IdentityCard, ItemLinesSection, Notice, Panel, RowGroup, Section } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatNumber } from '../../../utils/numbers';
import { DebitCreditTable } from '../DebitCreditTable';
import { ENTRY_KINDS, getEntryStatus, getEntryTitle } from './entryLabels';
import { EntryRow } from './EntryRow';

const SOURCE_NOTES: Record<LedgerEntryDetail['source'], string | null> = {
  manual: null,
  opportunity:
    'This sale comes from a won deal. Edit it to add tax or an invoice number. Its items are changed in CRM.',
  payroll: 'This journal belongs to a payroll run. HR posts it, and corrections go in the next run.',
  bundle: 'This entry comes from a closed record in a workspace, so it cannot be edited.',
};

interface EntryDetailsProps {
  entry: LedgerEntryDetail;
  onOpenEntry: (id: string) => void;
}

export function EntryDetails({ entry, onOpenEntry }: EntryDetailsProps) {
  const format = useFormat();
  const { icon, accent } = ENTRY_KINDS[entry.kind];
  // A posted entry is never edited, so only payroll's, which cannot be reversed either, still needs its note.
  const sourceNote = entry.status === 'draft' || entry.source === 'payroll' ? SOURCE_NOTES[entry.source] : null;
  const hasTax = entry.taxAmount > 0;
  const isPartPaid = entry.outstanding > 0 && entry.outstanding < entry.total;
  return (
    <>
      <IdentityCard
        icon={icon}
        accent={accent}
        title={getEntryTitle(entry)}
        subtitle={entry.party ? entry.description : null}
        status={getEntryStatus(entry)}
      >
        <Panel
          title="Total"
          value={format.money(entry.total)}
          caption={isPartPaid ? `${format.money(entry.outstanding)} still owed` : undefined}
        />
      </IdentityCard>
      {sourceNote && <Notice message={sourceNote} />}
      <DetailSection
        items={[
          { label: 'Date', value: format.date(entry.date) },
          { label: 'Reference', value: entry.reference },
          { label: 'Before tax', value: hasTax ? format.money(entry.amount) : null },
          { label: `Tax at ${formatNumber(entry.taxRate, 3)}%`, value: hasTax ? format.money(entry.taxAmount) : null },
          { label: 'Payment', value: entry.paymentAccountName ?? (entry.kind === 'journal' ? null : 'On credit') },
        ]}
      />
      <ItemLinesSection lines={entry.lines} />
      {entry.relatedEntries.length > 0 && (
        <Section title="Related entries">
          <RowGroup>
            {entry.relatedEntries.map((related) => (
              <EntryRow key={related.id} isRelated entry={related} onPress={() => onOpenEntry(related.id)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {entry.journalLines.length > 0 && (
        <Section title="In the books">
          <DebitCreditTable
            rows={entry.journalLines.map(({ accountName, debit, credit }) => ({ name: accountName, debit, credit }))}
          />
        </Section>
      )}
    </>
  );
}
