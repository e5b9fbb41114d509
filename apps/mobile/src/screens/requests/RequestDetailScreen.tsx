import { useGetRequest, type RequestDetail } from '@crewfold/api-client';

import { DetailSection, IdentityCard, Notice, Panel, QueryView, Screen, Text } from '../../components';
import { useFormat } from '../../hooks';
import type { RequestStackParamList } from '../../navigation/RequestStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { CancelButton } from './components/CancelButton';
import { DecisionButtons } from './components/DecisionButtons';
import { DecisionContext } from './components/DecisionContext';
import { RefuseSheet } from './components/RefuseSheet';
import { RequestHistory } from './components/RequestHistory';
import { REQUEST_STATUSES } from './constants';
import { describeRequest } from './requestKinds';
import { useDecisions } from './useDecisions';

function RequestContent({ request }: { request: RequestDetail }) {
  const isOwn = useCurrentUser().employeeId === request.employeeId;
  const { title, icon, accent, summary, details } = describeRequest(request, useFormat());
  const identity = isOwn
    ? { title, icon, accent, subtitle: summary }
    : { title: request.employeeName, subtitle: `${title}\n${summary}` };
  return (
    <>
      <IdentityCard {...identity} status={REQUEST_STATUSES[request.status]} />
      {request.refuseReason ? (
        <Panel title="Why it was refused" accent="error">
          <Text>{request.refuseReason}</Text>
        </Panel>
      ) : null}
      <DetailSection items={[...details, { label: 'Reason', value: request.reason }]} />
      <DecisionContext request={request} />
      <RequestHistory request={request} />
      {request.canCancel && <CancelButton request={request} />}
      {isOwn && request.leave && request.status === 'approved' && !request.canCancel && (
        <Notice message="This leave has started. Ask HR if it needs to be cancelled." />
      )}
    </>
  );
}

export function RequestDetailScreen({ route }: DomainScreenProps<RequestStackParamList, 'RequestDetail'>) {
  const query = useGetRequest(route.params.id, { query: { staleTime: 0 } });
  const decisions = useDecisions();
  return (
    <Screen
      title="Request"
      onRefresh={query.refetch}
      footer={query.data?.canDecide && <DecisionButtons {...decisions.getButtonProps(query.data)} />}
    >
      <QueryView query={query}>{(request) => <RequestContent request={request} />}</QueryView>
      <RefuseSheet decisions={decisions} />
    </Screen>
  );
}
