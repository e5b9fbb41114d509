import { useListRequests, type RequestSummary } from '@crewfold/api-client';

import { Card, Notice, QueryView, Row, Section, SkeletonRows } from '../../../components';
import { useFormat } from '../../../hooks';
import { DecisionButtons } from '../../requests/components/DecisionButtons';
import { RefuseSheet } from '../../requests/components/RefuseSheet';
import { describeRequest } from '../../requests/requestKinds';
import { useDecisions, type Decisions } from '../../requests/useDecisions';

/** Always refetches, because a cached list may lack a request that the exit would cancel. */
export function usePendingRequests(employeeId: string) {
  return useListRequests({ employeeId, status: 'pending', order: 'oldest' }, { query: { staleTime: 0, gcTime: 0 } });
}

function PendingRequestCard({ request, decisions }: { request: RequestSummary; decisions: Decisions }) {
  const { title, icon, accent, summary } = describeRequest(request, useFormat());
  const subtitle = request.reason ? `${summary}\n“${request.reason}”` : summary;
  return (
    <Card>
      <Row isFlush icon={icon} accent={accent} title={title} subtitle={subtitle} />
      {request.canDecide && <DecisionButtons {...decisions.getButtonProps(request)} />}
    </Card>
  );
}

/** The requests that a leaver's exit will cancel, each with its decision. It renders nothing when there are none. */
export function PendingRequests({ employeeId }: { employeeId: string }) {
  const query = usePendingRequests(employeeId);
  const decisions = useDecisions();
  return (
    <>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {({ results }) =>
          results.length > 0 && (
            <Section title="Still to decide">
              <Notice tone="warning" message="The exit cancels these. Overtime is paid only if it is approved first." />
              {results.map((request) => (
                <PendingRequestCard key={request.id} request={request} decisions={decisions} />
              ))}
            </Section>
          )
        }
      </QueryView>
      <RefuseSheet decisions={decisions} />
    </>
  );
}
