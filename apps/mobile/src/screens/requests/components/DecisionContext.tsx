import type { RequestDetail } from '@crewfold/api-client';

import { Panel, Row, RowGroup, Section } from '../../../components';
import { useFormat } from '../../../hooks';
import { describeBalanceAfter } from '../../leave/leaveText';
import { REQUEST_STATUSES } from '../constants';

/** What approving would leave: the employee's balance, and the team on those dates. */
export function DecisionContext({ request: { balanceAfter, teamAbsences } }: { request: RequestDetail }) {
  const format = useFormat();
  return (
    <>
      {balanceAfter !== null && (
        <Panel
          title="Balance"
          value={describeBalanceAfter(balanceAfter)}
          accent={balanceAfter < 0 ? 'error' : 'primary'}
        />
      )}
      {teamAbsences && (
        <Section title="Also away">
          <RowGroup>
            {teamAbsences.length === 0 && (
              <Row icon="account-group-outline" accent="success" title="No teammates are away on these dates" />
            )}
            {teamAbsences.map(({ id, employeeName, startDate, endDate, status }) => (
              <Row
                key={id}
                avatarName={employeeName}
                title={employeeName}
                subtitle={format.dateRange(startDate, endDate)}
                status={REQUEST_STATUSES[status]}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
