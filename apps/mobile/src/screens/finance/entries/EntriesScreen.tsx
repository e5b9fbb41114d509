import { getListLedgerEntriesQueryKey, listLedgerEntries, type ListLedgerEntriesParams } from '@crewfold/api-client';
import { useState } from 'react';

import {
  FilterChips,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  toOptions,
  type EmptyStateProps,
} from '../../../components';
import { useDisclosure, useFormat, usePagedQuery } from '../../../hooks';
import type { FinanceStackParamList } from '../../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { ENTRY_KINDS, type EntryKind } from './entryLabels';
import { EntryRow } from './EntryRow';
import { NewEntrySheet } from './NewEntrySheet';

const FILTER_OPTIONS = toOptions({ all: 'All', draft: 'Drafts', unpaid: 'Unpaid', posted: 'Posted' });

export type EntryFilter = (typeof FILTER_OPTIONS)[number]['value'];

const FILTER_PARAMS: Record<EntryFilter, ListLedgerEntriesParams> = {
  all: {},
  draft: { status: 'draft' },
  unpaid: { isUnpaid: true },
  posted: { status: 'posted' },
};

/** An empty list of work to do is good news, not a failed search. */
const FINISHED_STATES: Partial<Record<EntryFilter, EmptyStateProps>> = {
  draft: { icon: 'check-all', accent: 'success', title: 'Nothing to post', message: 'New drafts appear here.' },
  unpaid: {
    icon: 'check-all',
    accent: 'success',
    title: 'Nothing is unpaid',
    message: 'Posted entries on credit appear here until they are paid.',
  },
};

export function EntriesScreen({ navigation, route }: DomainScreenProps<FinanceStackParamList, 'Entries'>) {
  const { kind } = route.params;
  const format = useFormat();
  const newEntrySheet = useDisclosure();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(route.params.filter ?? 'all');
  const params = { kind, search: search || undefined, ...FILTER_PARAMS[filter] };
  const query = usePagedQuery(getListLedgerEntriesQueryKey(params), (cursor, signal) =>
    listLedgerEntries({ ...params, cursor }, signal),
  );

  const { name, plural, icon, accent } = kind
    ? ENTRY_KINDS[kind]
    : { ...ENTRY_KINDS.journal, name: 'Entry', plural: 'Entries' };
  const openForm = (formKind: EntryKind) => navigation.navigate('EntryForm', { kind: formKind });
  const addAction = { label: `New ${name.toLowerCase()}`, onPress: kind ? () => openForm(kind) : newEntrySheet.open };

  return (
    <Screen
      title={plural}
      subtitle={`Amounts in ${format.currency}`}
      isScrollable={false}
      actions={<IconButton icon="plus" variant="solid" {...addAction} />}
      toolbar={
        <>
          <SearchField label={`Search ${plural.toLowerCase()}`} onSearch={setSearch} />
          <FilterChips
            label="Status"
            options={FILTER_OPTIONS.filter(({ value }) => value !== 'unpaid' || kind !== 'journal')}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <PagedList
        query={query}
        isFiltered={search !== '' || filter === 'posted'}
        getGroupTitle={(entry) => format.month(entry.date)}
        renderItem={(entry) => (
          <EntryRow entry={entry} onPress={() => navigation.navigate('EntryDetail', { id: entry.id })} />
        )}
        empty={
          FINISHED_STATES[filter] ?? {
            icon,
            accent,
            title: `No ${plural.toLowerCase()} yet`,
            message:
              kind === 'journal'
                ? 'Start with your opening balances. Payments and payroll also appear here.'
                : 'Record the first one, and Crewfold does the double entry for you.',
            action: { ...addAction, icon: 'plus' },
          }
        }
      />
      <NewEntrySheet isOpen={newEntrySheet.isOpen} onClose={newEntrySheet.close} onChoose={openForm} />
    </Screen>
  );
}
