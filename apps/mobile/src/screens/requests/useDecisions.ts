import type { RequestSummary } from '@crewfold/api-client';
import { useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { REQUEST_PATHS } from '../../constants/stalePaths';
import { useApiAction, useDisclosure } from '../../hooks';
import type { DecisionButtonsProps } from './components/DecisionButtons';
import { getRequestKind } from './requestKinds';

/** An approved card leaves the list, so the second tap of a double tap would land on the next request. */
const DOUBLE_TAP_MS = 700;

/** The state of Approve and Refuse for one screen. Pass it once to `RefuseSheet`. */
export function useDecisions() {
  const refuseSheet = useDisclosure();
  const [refusedRequest, setRefusedRequest] = useState<RequestSummary | null>(null);
  const approval = useApiAction({
    send: (request: RequestSummary) => getRequestKind(request).approve(request.id),
    invalidates: REQUEST_PATHS,
    successMessage: 'Request approved',
  });
  const approve = useThrottledCallback((request: RequestSummary) => approval.mutate(request), DOUBLE_TAP_MS, {
    trailing: false,
  });

  function startRefusal(request: RequestSummary) {
    setRefusedRequest(request);
    refuseSheet.open();
  }

  /** Holds nothing of other requests, so that a decision re-renders only its own card. */
  function getButtonProps(request: RequestSummary): DecisionButtonsProps {
    return {
      request,
      isApproving: approval.isPending && approval.variables.id === request.id,
      onApprove: () => approve(request),
      onRefuse: () => startRefusal(request),
    };
  }

  return { getButtonProps, refusedRequest, refuseSheet };
}

export type Decisions = ReturnType<typeof useDecisions>;
