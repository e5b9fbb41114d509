import type {
  Account,
  FinanceSummary,
  LedgerEntryDetail,
  ProfitAndLoss,
  ReportRow,
  TrialBalance,
} from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';

export function createFakeLedgerEntry(overrides: Partial<LedgerEntryDetail> = {}): LedgerEntryDetail {
  return {
    id: 'entry-1',
    kind: 'sale',
    status: 'draft',
    date: '2027-03-01',
    amount: 1000,
    taxRate: 0,
    taxAmount: 0,
    total: 1000,
    account: '4000',
    accountName: 'Sales',
    paymentAccount: null,
    paymentAccountName: null,
    party: 'Dune Towers',
    description: '',
    reference: '',
    source: 'manual',
    refId: null,
    reversesId: null,
    settlesId: null,
    outstanding: 0,
    reversedAmount: 0,
    netDebit: null,
    lines: [],
    journalLines: [
      { account: '1100', accountName: 'Accounts receivable', debit: 1000, credit: 0 },
      { account: '4000', accountName: 'Sales', debit: 0, credit: 1000 },
    ],
    relatedEntries: [],
    ...overrides,
  };
}

export function createReportRow(overrides: Partial<ReportRow> = {}): ReportRow {
  return {
    accountId: 'account-2',
    code: '6100',
    name: 'Rent',
    type: 'expense',
    debit: 200,
    credit: 0,
    amount: 200,
    ...overrides,
  };
}

const BANK_ACCOUNT: Account = {
  id: 'account-1',
  code: '1010',
  name: 'Bank',
  type: 'asset',
  systemKey: 'bank',
  isPaymentAccount: true,
  isArchived: false,
  balance: 0,
};

export const financeHandlers = [
  replyWithPage('/accounts', [BANK_ACCOUNT]),
  replyWith('get', '/accounts/:id', BANK_ACCOUNT),
  replyWithPage('/ledger', [createFakeLedgerEntry()]),
  replyWith('post', '/ledger', createFakeLedgerEntry()),
  replyWith('get', '/ledger/:id', createFakeLedgerEntry()),
  replyWith('patch', '/ledger/:id', createFakeLedgerEntry()),
  replyWith('post', '/ledger/:id/:action', createFakeLedgerEntry({ status: 'posted' })),
  replyWith<FinanceSummary>('get', '/reports/summary', {
    cash: 0,
    receivable: 0,
    payable: 200,
    monthProfit: -200,
    draftCount: 1,
  }),
  replyWith<TrialBalance>('get', '/reports/trial-balance', { rows: [], totalDebit: 0, totalCredit: 0 }),
  replyWith<ProfitAndLoss>('get', '/reports/profit-and-loss', {
    rows: [createReportRow()],
    months: [{ month: '2027-03', income: 0, costs: 200 }],
    totalIncome: 0,
    totalCosts: 200,
    netProfit: -200,
  }),
];
