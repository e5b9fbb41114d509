import type { OrganisationName } from '@crewfold/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useServices } from '../../services';

const STORAGE_KEY = 'crewfold.organisation';

/** The organisation that was last chosen on this phone: undefined while it is being read, null when there is none. */
export function useRememberedOrganisation() {
  const { crashReporter } = useServices();
  const [organisation, setOrganisation] = useState<OrganisationName | null>();

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY)
      .then((json) => setOrganisation(json ? (JSON.parse(json) as OrganisationName) : null))
      .catch(() => setOrganisation(null));
  }, []);

  function rememberOrganisation(nextOrganisation: OrganisationName | null) {
    setOrganisation(nextOrganisation);
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextOrganisation)).catch(crashReporter.recordError);
  }

  return { organisation, rememberOrganisation };
}
