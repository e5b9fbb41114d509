import { getListPayrollRunsQueryKey, listPayrollRuns, type PayrollRun } from '@crewfold/api-client';

import { Button, PagedList, Row, Screen } from '../../../components';
import { useDisclosure, useFormat, usePagedQuery } from '../../../hooks';
import type { PayrollStackParamList } from '../../../navigation/PayrollStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { formatMonthName } from '../../../utils/dates';
import { formatEmployeeCount, RUN_STATUS } from '../payrollText';
import { MonthEndSheet } from './MonthEndSheet';
import { buildRunHero } from './runHero';

export function RunListScreen({ navigation }: DomainScreenProps<PayrollStackParamList, 'RunList'>) {
  const format = useFormat();
  const monthEndSheet = useDisclosure();
  const query = usePagedQuery(getListPayrollRunsQueryKey(), (cursor, signal) => listPayrollRuns({ cursor }, signal));
  const latestRun = query.items[0];
  const heroLabel = latestRun ? `Net pay · ${format.month(latestRun.month)}` : 'Net pay';
  const isEmpty = query.isLoaded && !latestRun;

  function openRun({ id }: PayrollRun) {
    navigation.navigate('RunDetail', { id });
  }

  return (
    <Screen
      title="Payroll"
      hero={isEmpty ? undefined : buildRunHero(heroLabel, latestRun, format)}
      isScrollable={false}
      footer={latestRun && <Button label="Run month end" onPress={monthEndSheet.open} />}
    >
      <PagedList
        query={query}
        getGroupTitle={(run) => run.month.slice(0, 4)}
        renderItem={(run) => (
          <Row
            icon={run.status === 'draft' ? 'file-document-edit-outline' : 'file-check-outline'}
            accent={RUN_STATUS[run.status].accent}
            title={formatMonthName(run.month)}
            subtitle={formatEmployeeCount(run.payslipCount)}
            value={format.amount(run.totals)}
            status={RUN_STATUS[run.status]}
            onPress={() => openRun(run)}
          />
        )}
        empty={{
          icon: 'cash-multiple',
          title: 'No payroll yet',
          message: 'A draft is prepared on the last day of each month. You can also run one now and check it first.',
          action: { label: 'Run month end', onPress: monthEndSheet.open },
        }}
      />
      <MonthEndSheet isOpen={monthEndSheet.isOpen} onClose={monthEndSheet.close} onCalculated={openRun} />
    </Screen>
  );
}
