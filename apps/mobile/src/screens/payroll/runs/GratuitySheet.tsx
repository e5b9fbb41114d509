import { getListGratuityLinesQueryKey, listGratuityLines } from '@crewfold/api-client';

import { PagedList, Panel, Row } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import { formatCount } from '../../../utils/numbers';
import type { RunListProps } from './RunPayslipList';

export function GratuitySheet({ run, search, onOpenPayslip }: RunListProps) {
  const format = useFormat();
  const query = usePagedQuery(getListGratuityLinesQueryKey(run.id, { search }), (cursor, signal) =>
    listGratuityLines(run.id, { search, cursor }, signal),
  );

  return (
    <PagedList
      query={query}
      isFiltered={search !== ''}
      getKey={(line) => line.payslipId}
      header={
        search === '' && (
          <Panel
            title={run.status === 'draft' ? 'Draft journal entry' : 'Posted journal entry'}
            value={format.money(run.gratuityTotal)}
            caption={`${format.money(run.gratuityToDate)} set aside to date for these employees`}
          />
        )
      }
      renderItem={(line) => (
        <Row
          avatarName={line.employeeName}
          title={line.employeeName}
          subtitle={`${formatCount(line.yearsOfService, 'year')} · ${format.amount(line.toDate)} to date`}
          value={format.amount(line.accrued + line.correction)}
          onPress={() => onOpenPayslip(line.payslipId)}
        />
      )}
      empty={{ icon: 'piggy-bank-outline', title: 'No gratuity', message: 'Nobody was employed in this month.' }}
    />
  );
}
