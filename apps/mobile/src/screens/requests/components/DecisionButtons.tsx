import type { RequestSummary } from '@crewfold/api-client';

import { Button, Columns } from '../../../components';

export interface DecisionButtonsProps {
  request: RequestSummary;
  isApproving: boolean;
  onApprove: () => void;
  onRefuse: () => void;
}

export function DecisionButtons({ request, isApproving, onApprove, onRefuse }: DecisionButtonsProps) {
  return (
    <Columns>
      <Button
        variant="outline"
        label="Refuse"
        accessibilityLabel={`Refuse ${request.employeeName}'s request`}
        isDisabled={isApproving}
        onPress={onRefuse}
      />
      <Button
        variant="solid"
        label="Approve"
        accessibilityLabel={`Approve ${request.employeeName}'s request`}
        isLoading={isApproving}
        onPress={onApprove}
      />
    </Columns>
  );
}
