import type { RequestDetail } from '@crewfold/api-client';

import { Row, RowGroup, Section } from '../../../components';
import { useFormat } from '../../../hooks';

export function RequestHistory({ request }: { request: RequestDetail }) {
  const format = useFormat();
  const isRefused = request.status === 'refused';
  return (
    <Section title="History">
      <RowGroup>
        <Row
          icon="send-outline"
          accent="blue"
          title={`Sent by ${request.employeeName}`}
          subtitle={format.dateTime(request.createdAt)}
        />
        {request.status === 'pending' && (
          <Row
            icon="clock-outline"
            accent="warning"
            title="Waiting for a decision"
            subtitle={request.approverNames.join(', ') || 'No one can approve this yet'}
          />
        )}
        {request.decidedAt && (
          <Row
            icon={isRefused ? 'close' : 'check'}
            accent={isRefused ? 'error' : 'success'}
            title={`${isRefused ? 'Refused' : 'Approved'} by ${request.decidedByName}`}
            subtitle={format.dateTime(request.decidedAt)}
          />
        )}
        {request.cancelledAt && (
          <Row
            icon="cancel"
            accent="slate"
            title={request.cancelledByName ? `Cancelled by ${request.cancelledByName}` : 'Cancelled'}
            subtitle={format.dateTime(request.cancelledAt)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
