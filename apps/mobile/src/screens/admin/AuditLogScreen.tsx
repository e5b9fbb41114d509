import { getListAuditEntriesQueryKey, listAuditEntries, type AuditEntry } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, Screen, SearchBar } from '../../components';
import { usePagedQuery } from '../../hooks';
import { AUDIT_CATEGORIES } from './auditChanges';
import { AuditEntryList } from './components/AuditEntryList';
import { AuditFilterButton, type AuditFilter } from './components/AuditFilterButton';

type Category = AuditEntry['category'];

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(AUDIT_CATEGORIES).map(([value, { label }]) => ({ value: value as Category, label })),
];

export function AuditLogScreen() {
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<Category>();
  const [filter, setFilter] = useState<AuditFilter>({});
  const params = { search, category, from: filter.from, to: filter.to, actorEmployeeId: filter.actor?.id };
  const query = usePagedQuery(getListAuditEntriesQueryKey(params), (cursor, signal) =>
    listAuditEntries({ ...params, cursor }, signal),
  );
  return (
    <Screen
      title="Audit log"
      isScrollable={false}
      toolbar={
        <>
          <SearchBar label="Search changes" onSearch={setSearch}>
            <AuditFilterButton value={filter} onChange={setFilter} />
          </SearchBar>
          <FilterChips label="Category" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
        </>
      }
    >
      <AuditEntryList query={query} isFiltered={Object.values(params).some(Boolean)} />
    </Screen>
  );
}
