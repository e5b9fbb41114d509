import { useGetProfitAndLoss, useGetTrialBalance } from '@crewfold/api-client';
import { useState } from 'react';

import {
  DatePicker,
  EmptyState,
  FieldShell,
  IconButton,
  QueryView,
  Screen,
  SegmentedControl,
  toOptions,
} from '../../../components';
import { useFormat, useShareDownload } from '../../../hooks';
import type { FinanceStackParamList } from '../../../navigation/FinanceStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { PeriodPicker, type PeriodChoice } from './PeriodPicker';
import { getPresetPeriod } from './periods';
import { ProfitAndLossReport } from './ProfitAndLossReport';
import { TrialBalanceReport } from './TrialBalanceReport';

/** Each value is the report's path under /reports. */
const REPORT_OPTIONS = toOptions({ 'profit-and-loss': 'Profit and loss', 'trial-balance': 'Trial balance' });

function NoEntries() {
  return (
    <EmptyState
      icon="chart-bar"
      title="Nothing to report"
      message="Reports count posted entries only. Post a draft, or choose other dates."
    />
  );
}

export function ReportsScreen({ navigation }: DomainScreenProps<FinanceStackParamList, 'Reports'>) {
  const format = useFormat();
  const share = useShareDownload();
  const [reportName, setReportName] = useState<(typeof REPORT_OPTIONS)[number]['value']>('profit-and-loss');
  const [period, setPeriod] = useState<PeriodChoice>({
    preset: 'sixMonths',
    ...getPresetPeriod('sixMonths', format.today()),
  });
  const [balanceDate, setBalanceDate] = useState(format.today());

  const isProfitAndLoss = reportName === 'profit-and-loss';
  const params = isProfitAndLoss ? { from: period.from, to: period.to } : { to: balanceDate };
  const profitQuery = useGetProfitAndLoss(params, { query: { enabled: isProfitAndLoss } });
  const balanceQuery = useGetTrialBalance(params, { query: { enabled: !isProfitAndLoss } });
  const openAccount = ({ accountId }: { accountId: string }) =>
    navigation.navigate('AccountEntries', { id: accountId, ...params });
  const exportReport = () =>
    share.mutate({ path: `/reports/${reportName}/export`, params, name: `${reportName}.xlsx` });

  return (
    <Screen
      title="Reports"
      onRefresh={isProfitAndLoss ? profitQuery.refetch : balanceQuery.refetch}
      actions={
        <IconButton icon="export-variant" label="Export to Excel" isDisabled={share.isPending} onPress={exportReport} />
      }
      toolbar={<SegmentedControl options={REPORT_OPTIONS} value={reportName} onChange={setReportName} />}
    >
      {isProfitAndLoss ? (
        <>
          <PeriodPicker value={period} onChange={setPeriod} />
          <QueryView query={profitQuery}>
            {(report) =>
              report.rows.length === 0 ? (
                <NoEntries />
              ) : (
                <ProfitAndLossReport
                  report={report}
                  periodText={format.dateRange(period.from, period.to)}
                  onOpenAccount={openAccount}
                />
              )
            }
          </QueryView>
        </>
      ) : (
        <>
          <FieldShell label="As at">
            <DatePicker label="As at" value={balanceDate} onChange={setBalanceDate} />
          </FieldShell>
          <QueryView query={balanceQuery}>
            {(report) =>
              report.rows.length === 0 ? (
                <NoEntries />
              ) : (
                <TrialBalanceReport report={report} date={balanceDate} onOpenAccount={openAccount} />
              )
            }
          </QueryView>
        </>
      )}
    </Screen>
  );
}
