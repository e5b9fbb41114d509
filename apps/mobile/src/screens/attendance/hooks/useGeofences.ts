import { getListGeofencesQueryKey, listGeofences } from '@crewfold/api-client';

import { usePagedQuery } from '../../../hooks';

/** Loads every page, since any geofence may contain the position. */
export function useGeofences() {
  return usePagedQuery(getListGeofencesQueryKey({}), (cursor, signal) => listGeofences({ cursor }, signal), {
    loadsAllPages: true,
  });
}
