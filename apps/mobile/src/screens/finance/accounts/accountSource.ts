import { getListAccountsQueryKey, listAccounts, type Account, type ListAccountsUsage } from '@crewfold/api-client';

import type { PickedRecord, RecordSource } from '../../../components';

export const ACCOUNT_TYPE_LABELS: Record<Account['type'], string> = {
  asset: 'Asset',
  liability: 'Liability',
  equity: 'Equity',
  income: 'Income',
  expense: 'Expense',
};

/** The accounts that can be chosen for `usage`. An option's id is the account's code, which the ledger takes. */
export function createAccountSource(usage: ListAccountsUsage): RecordSource<Account> {
  return {
    getQueryKey: (params) => getListAccountsQueryKey({ usage, ...params }),
    list: (params, signal) => listAccounts({ usage, ...params }, signal),
    toOption: ({ code, name, type }) => ({ id: code, name, description: `${code} · ${ACCOUNT_TYPE_LABELS[type]}` }),
  };
}

export function toPickedAccount(record?: { account: string | null; accountName: string | null }): PickedRecord | null {
  return record?.account && record.accountName ? { id: record.account, name: record.accountName } : null;
}
