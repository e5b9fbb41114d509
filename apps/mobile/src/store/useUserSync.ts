import { useGetMe } from '@crewfold/api-client';
import { useEffect } from 'react';

import { useServices } from '../services';
import { storeUser } from './session';
import { useSessionStore } from './sessionStore';

/** Keeps the signed-in user equal to `GET /me`. Invalidate `/me` after changing the user or their organisation. */
export function useUserSync(): void {
  const { crashReporter } = useServices();
  const { data: user } = useGetMe();

  useEffect(() => {
    if (user && user.id === useSessionStore.getState().user?.id) {
      storeUser(user).catch(crashReporter.recordError);
    }
  }, [user, crashReporter]);
}
