import { useListApprovers } from '@crewfold/api-client';

import { Notice, Row, RowGroup } from '../../../components';
import { formatCount } from '../../../utils/numbers';

/** Tells the user of a request form who will decide. */
export function ApproverCard() {
  const approvers = useListApprovers().data?.results;
  if (!approvers) {
    return null;
  }
  const [approver, ...others] = approvers;
  if (!approver) {
    return <Notice tone="warning" message="No one can approve this yet. It will wait until you have a manager." />;
  }
  return (
    <RowGroup>
      <Row
        avatarName={approver.name}
        title={others.length > 0 ? `${approver.name} and ${formatCount(others.length, 'other')}` : approver.name}
        subtitle="Will be asked to approve"
      />
    </RowGroup>
  );
}
