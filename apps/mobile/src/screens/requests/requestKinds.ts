import type { RequestSummary } from '@crewfold/api-client';

import { isAllowed } from '../../constants/access';
import type { Format } from '../../hooks';
import { useCurrentUser } from '../../store/sessionStore';
import { leaveKind } from '../leave/leaveKind';
import { overtimeKind } from '../overtime/overtimeKind';
import type { RequestKindDefinition } from './types';

/** One entry per kind of request. */
const REQUEST_KINDS: readonly RequestKindDefinition[] = [leaveKind, overtimeKind];

export function getRequestKind({ kind }: RequestSummary): RequestKindDefinition {
  const definition = REQUEST_KINDS.find((candidate) => candidate.kind === kind);
  if (!definition) {
    throw new Error(`REQUEST_KINDS has no entry for kind ${kind}`);
  }
  return definition;
}

/** The kinds whose module is enabled. */
export function useRequestKinds(): RequestKindDefinition[] {
  const user = useCurrentUser();
  return REQUEST_KINDS.filter(({ access }) => isAllowed(user, access));
}

/** The kind's description, with a `summary` such as "15 to 17 March · 3 days". */
export function describeRequest(request: RequestSummary, format: Format) {
  const description = getRequestKind(request).describe(request, format);
  return { ...description, summary: `${format.dateRange(request.startDate, request.endDate)} · ${description.extent}` };
}
