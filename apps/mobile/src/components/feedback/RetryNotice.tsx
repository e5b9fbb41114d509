import type { UseQueryResult } from '@tanstack/react-query';

import { Notice } from './Notice';

interface RetryNoticeProps {
  query: Pick<UseQueryResult<unknown, unknown>, 'data' | 'error' | 'isPaused' | 'refetch'>;
  /** What `query` loads, such as "The figures". */
  subject: string;
}

/** For a query that the screen works without. It renders nothing unless that failed or is offline, with no data. */
export function RetryNotice({ query, subject }: RetryNoticeProps) {
  if (query.data !== undefined || !(query.error || query.isPaused)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`${subject} could not be loaded.`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}
