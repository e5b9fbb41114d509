import { getListLeadsQueryKey, listLeads, useCountLeads, type Lead } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, ListFilters, PagedList, Row, SearchField } from '../../../components';
import { usePagedQuery } from '../../../hooks';
import { LEAD_STATUSES } from '../crmStatuses';

export function LeadList({ onAdd, onOpen }: { onAdd: () => void; onOpen: (id: string) => void }) {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Lead['status']>();
  const params = { search, status };
  const query = usePagedQuery(getListLeadsQueryKey(params), (cursor, signal) =>
    listLeads({ ...params, cursor }, signal),
  );
  const counts = useCountLeads().data;
  const statusOptions = (Object.keys(LEAD_STATUSES) as Lead['status'][]).map((value) => ({
    value,
    label: LEAD_STATUSES[value].label,
    count: counts?.[value],
  }));

  return (
    <>
      <ListFilters>
        <SearchField label="Search leads" onSearch={setSearch} />
        <FilterChips
          label="Status"
          options={[{ value: undefined, label: 'All' }, ...statusOptions]}
          value={status}
          onChange={setStatus}
        />
      </ListFilters>
      <PagedList
        query={query}
        isFiltered={search !== '' || status !== undefined}
        renderItem={(lead) => (
          <Row
            avatarName={lead.name}
            title={lead.name}
            subtitle={[lead.contactName, lead.source].filter(Boolean).join(' · ')}
            status={LEAD_STATUSES[lead.status]}
            onPress={() => onOpen(lead.id)}
          />
        )}
        empty={{
          icon: 'account-plus-outline',
          title: 'No leads yet',
          message: 'Add anyone who might buy, and convert them when there is a deal to work on.',
          action: { label: 'Add a lead', icon: 'plus', onPress: onAdd },
        }}
      />
    </>
  );
}
