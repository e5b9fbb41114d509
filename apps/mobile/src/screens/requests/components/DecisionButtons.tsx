import type { RequestSummary } from '@crewfold/api-client';

import { Button, Columns } from '../../../components';
import type { Decisions } from '../useDecisions';

export function DecisionButtons({ request, decisions }: { request: RequestSummary; decisions: Decisions }) {
  const isApproving = decisions.approvingId === request.id;
  return (
    <Columns>
      <Button
        variant="outline"
        label="Refuse"
        accessibilityLabel={`Refuse ${request.employeeName}'s request`}
        isDisabled={isApproving}
        onPress={() => decisions.startRefusal(request)}
      />
      <Button
        variant="solid"
        label="Approve"
        accessibilityLabel={`Approve ${request.employeeName}'s request`}
        isLoading={isApproving}
        onPress={() => decisions.approve(request)}
      />
    </Columns>
  );
}
