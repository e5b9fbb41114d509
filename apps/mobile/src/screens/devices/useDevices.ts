import { getListDevicesQueryKey, listDevices } from '@crewfold/api-client';
import { useIsFocused } from '@react-navigation/native';

import { usePagedQuery } from '../../hooks';

/** Readings are polled: a push for every batch of a large fleet would cause far more refetches than this. */
const POLL_INTERVAL_MS = 5000;

export function usePollInterval(): number | false {
  return useIsFocused() ? POLL_INTERVAL_MS : false;
}

export function useDevices(search = '') {
  return usePagedQuery(
    getListDevicesQueryKey({ search }),
    (cursor, signal) => listDevices({ search, cursor }, signal),
    {
      refetchInterval: usePollInterval(),
    },
  );
}
