import { getListGeofencesQueryKey, listGeofences } from '@crewfold/api-client';
import { useEffect } from 'react';

import { usePagedQuery } from '../../../hooks';

/** Loads every page, since any geofence may contain the position. */
export function useGeofences() {
  const query = usePagedQuery(getListGeofencesQueryKey({}), (cursor, signal) => listGeofences({ cursor }, signal));
  const { hasNextPage, loadNextPage } = query;

  useEffect(() => {
    if (hasNextPage) {
      loadNextPage();
    }
  }, [hasNextPage, loadNextPage]);

  return query;
}
