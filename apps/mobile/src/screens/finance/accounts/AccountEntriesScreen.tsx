import { getListLedgerEntriesQueryKey, listLedgerEntries, useGetAccount, type Account } from '@crewfold/api-client';

import { IconButton, PagedList, QueryScreen, Screen } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import type { FinanceStackParamList } from '../../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { EntryRow } from '../entries/EntryRow';

type Props = DomainScreenProps<FinanceStackParamList, 'AccountEntries'>;

function AccountEntries({ account, navigation, route }: Props & { account: Account }) {
  const { id, from, to } = route.params;
  const format = useFormat();
  const params = { accountId: id, status: 'posted', from, to } as const;
  const query = usePagedQuery(getListLedgerEntriesQueryKey(params), (cursor, signal) =>
    listLedgerEntries({ ...params, cursor }, signal),
  );

  const sign = account.type === 'asset' || account.type === 'expense' ? 1 : -1;
  const period = to && (from ? format.dateRange(from, to) : `Up to ${format.date(to)}`);
  return (
    <Screen
      title={account.name}
      subtitle={period ?? `Balance ${format.money(account.balance)}`}
      isScrollable={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit account"
          onPress={() => navigation.navigate('AccountForm', { id })}
        />
      }
    >
      <PagedList
        query={query}
        getGroupTitle={(entry) => format.month(entry.date)}
        renderItem={(entry) => (
          <EntryRow
            entry={entry}
            amount={sign * (entry.netDebit ?? 0)}
            onPress={() => navigation.navigate('EntryDetail', { id: entry.id })}
          />
        )}
        empty={{
          icon: 'book-open-outline',
          title: 'No entries yet',
          message: 'Entries appear here once they are posted to this account.',
        }}
      />
    </Screen>
  );
}

/** The posted entries behind an account's balance, or behind its figure in a report. */
export function AccountEntriesScreen(props: Props) {
  const query = useGetAccount(props.route.params.id);
  return (
    <QueryScreen title="Account" query={query}>
      {(account) => <AccountEntries account={account} {...props} />}
    </QueryScreen>
  );
}
