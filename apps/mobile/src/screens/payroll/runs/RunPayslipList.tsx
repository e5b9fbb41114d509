import { getListRunPayslipsQueryKey, listRunPayslips, type PayrollRun } from '@crewfold/api-client';

import { PagedList, Row, type EmptyStateProps } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import { describeReviewReasons, summarisePayslip } from '../payrollText';
import { DraftNotices } from './DraftNotices';
import { RunTotals, useHasPinnedTotals } from './RunTotals';

const NO_PAYSLIPS: EmptyStateProps = {
  icon: 'account-off-outline',
  title: 'No payslips',
  message: 'Nobody was employed in this month. Check the join dates in People.',
};
const NOTHING_TO_REVIEW: EmptyStateProps = {
  icon: 'check-all',
  accent: 'success',
  title: 'Nothing to review',
  message: 'No joiners, leavers, absences, missing bank accounts or large changes in pay.',
};

export interface RunListProps {
  run: PayrollRun;
  search: string;
  onOpenPayslip: (id: string) => void;
}

export function RunPayslipList({ run, search, needsReview, onOpenPayslip }: RunListProps & { needsReview: boolean }) {
  const format = useFormat();
  const hasTotals = !useHasPinnedTotals() && !needsReview;
  const params = { search, needsReview };
  const query = usePagedQuery(getListRunPayslipsQueryKey(run.id, params), (cursor, signal) =>
    listRunPayslips(run.id, { ...params, cursor }, signal),
  );
  const describePayslip = needsReview ? describeReviewReasons : summarisePayslip;

  return (
    <PagedList
      query={query}
      isFiltered={search !== ''}
      header={
        search === '' &&
        (hasTotals || run.status === 'draft') && (
          <>
            {hasTotals && <RunTotals run={run} />}
            {run.status === 'draft' && <DraftNotices run={run} />}
          </>
        )
      }
      renderItem={(payslip) => (
        <Row
          avatarName={payslip.employeeName}
          title={payslip.employeeName}
          subtitle={describePayslip(payslip, format)}
          value={format.amount(payslip.net)}
          onPress={() => onOpenPayslip(payslip.id)}
        />
      )}
      empty={needsReview ? NOTHING_TO_REVIEW : NO_PAYSLIPS}
    />
  );
}
