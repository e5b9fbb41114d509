import type { RequestSummary } from '@crewfold/api-client';

import type { StatusPillProps } from '../../components';

export const REQUEST_STATUSES: Record<RequestSummary['status'], StatusPillProps> = {
  pending: { label: 'Pending', accent: 'warning' },
  approved: { label: 'Approved', accent: 'success' },
  refused: { label: 'Refused', accent: 'error' },
  cancelled: { label: 'Cancelled', accent: 'slate' },
};
