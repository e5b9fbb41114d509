import type { RequestSummary } from '@crewfold/api-client';

import { isAllowed } from '../../constants/access';
import type { Format } from '../../hooks';
import { useCurrentUser } from '../../store/sessionStore';
import { leaveKind } from '../leave/leaveKind';
import { overtimeKind } from '../overtime/overtimeKind';
import { correctionKind } from '../teamAttendance/correctionKind';
import type { RequestKindDefinition } from './types';

const REQUEST_KINDS: Record<RequestSummary['kind'], RequestKindDefinition> = {
  leave: leaveKind,
  overtime: overtimeKind,
  correction: correctionKind,
};

export function getRequestKind({ kind }: RequestSummary): RequestKindDefinition {
  return REQUEST_KINDS[kind];
}

/** The kinds whose module is enabled. */
export function useRequestKinds(): RequestKindDefinition[] {
  const user = useCurrentUser();
  return Object.values(REQUEST_KINDS).filter(({ access }) => isAllowed(user, access));
}

/** The kind's description, with a `summary` such as "15 to 17 March · 3 days". */
export function describeRequest(request: RequestSummary, format: Format) {
  const description = getRequestKind(request).describe(request, format);
  // A no-break space keeps each figure on the line of its unit.
  const extent = description.extent.replace(/(\d) /g, '$1\u00A0');
  return { ...description, summary: `${format.dateRange(request.startDate, request.endDate)} · ${extent}` };
}
