import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { QueryView } from './QueryView';

interface QueryScreenProps<Data> {
  title: string;
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isPaused' | 'refetch'>;
  children: (data: Data) => ReactNode;
}

/** Shows the states of `query` under `title` until it has data, then the screen that `children` builds from it. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
