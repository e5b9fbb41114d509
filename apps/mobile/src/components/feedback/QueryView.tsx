import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isAccessRevoked } from '../../utils/queries';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isPaused' | 'refetch'>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline and error states of `query`. Cached data stays visible when a refetch fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && !isAccessRevoked(query.error)) {
    return children(query.data);
  }
  if (query.error || query.isPaused) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton ?? <SkeletonRows rowCount={4} />;
}
