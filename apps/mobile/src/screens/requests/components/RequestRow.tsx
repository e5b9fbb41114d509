import type { RequestSummary } from '@crewfold/api-client';

import { Row } from '../../../components';
import { useFormat } from '../../../hooks';
import { REQUEST_STATUSES } from '../constants';
import { describeRequest } from '../requestKinds';

interface RequestRowProps {
  request: RequestSummary;
  /** Leads with the person, for a list of several people's requests. */
  hasEmployee: boolean;
  onPress: () => void;
}

export function RequestRow({ request, hasEmployee, onPress }: RequestRowProps) {
  const { title, icon, accent, summary } = describeRequest(request, useFormat());
  const { employeeName } = request;
  const identity = hasEmployee
    ? { avatarName: employeeName, title: employeeName, subtitle: `${title}\n${summary}` }
    : { icon, accent, title, subtitle: summary };
  return <Row {...identity} status={REQUEST_STATUSES[request.status]} onPress={onPress} />;
}
