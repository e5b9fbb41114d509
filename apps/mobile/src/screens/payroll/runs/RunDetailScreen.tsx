import { useGetPayrollRun } from '@crewfold/api-client';
import { useState } from 'react';

import {
  Button,
  IconButton,
  QueryView,
  Screen,
  SearchField,
  SegmentedControl,
  StatusPill,
  type Option,
} from '../../../components';
import { useDisclosure, useFormat, useShareDownload } from '../../../hooks';
import type { PayrollStackParamList } from '../../../navigation/PayrollStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { formatEmployeeCount, RUN_STATUS } from '../payrollText';
import { GratuitySheet } from './GratuitySheet';
import { RunActionSheet, type RunExport } from './RunActionSheet';
import { buildRunHero } from './runHero';
import { RunPayslipList } from './RunPayslipList';
import { useHasPinnedTotals } from './RunTotals';
import { useRunActions } from './useRunActions';

type Segment = 'payslips' | 'gratuity' | 'review';

export function RunDetailScreen({ navigation, route }: DomainScreenProps<PayrollStackParamList, 'RunDetail'>) {
  const { id } = route.params;
  const format = useFormat();
  const hasHero = useHasPinnedTotals();
  const query = useGetPayrollRun(id);
  const { recalculate, confirmPosting, isRecalculating, isPosting } = useRunActions();
  const share = useShareDownload();
  const actionSheet = useDisclosure();
  const [segment, setSegment] = useState<Segment>('payslips');
  const [search, setSearch] = useState('');
  const run = query.data;

  if (!run) {
    return (
      <Screen title="Payroll" hero={hasHero ? buildRunHero('Net pay', undefined, format) : undefined}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const segments: Option<Segment>[] = [
    { value: 'payslips', label: 'Payslips' },
    { value: 'gratuity', label: 'Gratuity' },
    { value: 'review', label: 'To review', count: run.reviewCount || undefined },
  ];
  const exportRun = (name: RunExport) =>
    share.mutate({ path: `/payroll/runs/${id}/exports/${name}`, name: `${name}-${run.month}.xlsx` });
  const listProps = {
    run,
    search,
    onOpenPayslip: (payslipId: string) => navigation.navigate('PayslipDetail', { id: payslipId }),
  };

  return (
    <Screen
      title={format.month(run.month)}
      hero={hasHero ? buildRunHero(`Net pay · ${formatEmployeeCount(run.payslipCount)}`, run, format) : undefined}
      isScrollable={false}
      actions={
        <>
          <StatusPill {...RUN_STATUS[run.status]} />
          <IconButton
            icon="dots-horizontal"
            label="More actions"
            variant={hasHero ? 'onGradient' : undefined}
            onPress={actionSheet.open}
          />
        </>
      }
      toolbar={
        <>
          <SegmentedControl options={segments} value={segment} onChange={setSegment} />
          <SearchField label="Search employees" onSearch={setSearch} />
        </>
      }
      footer={
        run.status === 'draft' ? (
          <Button
            label="Post draft entry"
            isLoading={isPosting || isRecalculating || share.isPending}
            onPress={() => void confirmPosting(run)}
          />
        ) : (
          <Button
            variant="outline"
            icon="bank-outline"
            label="Export bank transfers"
            isLoading={share.isPending}
            onPress={() => exportRun('bank-transfers')}
          />
        )
      }
    >
      {segment === 'gratuity' ? (
        <GratuitySheet {...listProps} />
      ) : (
        <RunPayslipList key={segment} {...listProps} needsReview={segment === 'review'} />
      )}
      <RunActionSheet
        run={run}
        isOpen={actionSheet.isOpen}
        onClose={actionSheet.close}
        onRecalculate={() => recalculate(run)}
        onExport={exportRun}
      />
    </Screen>
  );
}
