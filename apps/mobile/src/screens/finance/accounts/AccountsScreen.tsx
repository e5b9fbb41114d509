import { getListAccountsQueryKey, listAccounts, type Account } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, IconButton, PagedList, Row, Screen, SearchField, toOptions } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import type { FinanceStackParamList } from '../../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { ACCOUNT_TYPE_LABELS } from './accountSource';

const TYPE_OPTIONS = [{ value: undefined, label: 'All' }, ...toOptions(ACCOUNT_TYPE_LABELS)];

export function AccountsScreen({ navigation }: DomainScreenProps<FinanceStackParamList, 'Accounts'>) {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [type, setType] = useState<Account['type']>();
  const params = { search: search || undefined, type };
  const query = usePagedQuery(getListAccountsQueryKey(params), (cursor, signal) =>
    listAccounts({ ...params, cursor }, signal),
  );

  return (
    <Screen
      title="Accounts"
      subtitle={`Balances in ${format.currency}`}
      isScrollable={false}
      actions={
        <IconButton
          icon="plus"
          label="New account"
          variant="solid"
          onPress={() => navigation.navigate('AccountForm')}
        />
      }
      toolbar={
        <>
          <SearchField label="Search accounts" onSearch={setSearch} />
          <FilterChips label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />
        </>
      }
    >
      <PagedList
        query={query}
        isFiltered={search !== '' || type !== undefined}
        renderItem={(account) => (
          <Row
            title={account.name}
            subtitle={`${account.code} · ${ACCOUNT_TYPE_LABELS[account.type]}`}
            value={format.amount(account.balance)}
            status={account.isArchived ? { label: 'Archived', accent: 'slate' } : null}
            onPress={() => navigation.navigate('AccountEntries', { id: account.id })}
          />
        )}
        empty={{
          icon: 'file-tree-outline',
          title: 'No accounts yet',
          message: 'Add the first one with the plus button.',
        }}
      />
    </Screen>
  );
}
