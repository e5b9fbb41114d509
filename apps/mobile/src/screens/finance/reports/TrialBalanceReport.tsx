import type { ReportRow, TrialBalance } from '@crewfold/api-client';

import { Panel } from '../../../components';
import { useFormat } from '../../../hooks';
import { DebitCreditTable } from '../DebitCreditTable';

interface TrialBalanceReportProps {
  report: TrialBalance;
  date: string;
  onOpenAccount: (row: ReportRow) => void;
}

export function TrialBalanceReport({ report, date, onOpenAccount }: TrialBalanceReportProps) {
  const format = useFormat();
  const { rows, totalDebit, totalCredit } = report;
  const isBalanced = totalDebit === totalCredit;
  return (
    <>
      <Panel
        title={isBalanced ? 'In balance' : 'Out of balance'}
        value={format.money(totalDebit)}
        accent={isBalanced ? 'success' : 'error'}
        caption={`Posted entries up to ${format.date(date)}. Tap an account to see them.`}
      />
      <DebitCreditTable
        rows={[
          ...rows.map((row) => ({ ...row, onPress: () => onOpenAccount(row) })),
          { name: 'Total', debit: totalDebit, credit: totalCredit, isTotal: true },
        ]}
      />
    </>
  );
}
