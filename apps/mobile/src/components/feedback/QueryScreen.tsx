import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { isAccessRevoked } from '../../utils/queries';
import { Screen } from '../layout/Screen';
import { QueryView } from './QueryView';

interface QueryScreenProps<Data> {
  title: string;
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isFetching' | 'isPaused' | 'refetch'>;
  /** Also waits for the refetch of a stale record, because a form keeps the values that it starts with. */
  isForm?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the states of `query` under `title` until it has data, then the screen that `children` builds from it. */
export function QueryScreen<Data>({ title, query, isForm = false, children }: QueryScreenProps<Data>) {
  // It stays true, so that a later refetch does not unmount the form and lose its input.
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && query.data !== undefined && !query.isFetching) {
    setHasSettled(true);
  }

  const { data, error, isPaused, refetch } = query;
  if (data !== undefined && (hasSettled || !isForm) && !isAccessRevoked(error)) {
    return children(data);
  }
  return (
    <Screen title={title}>
      <QueryView query={{ data: undefined, error, isPaused, refetch }}>{() => null}</QueryView>
    </Screen>
  );
}
