import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { useServices } from '../services';

interface PermissionService<Status> {
  getPermission: () => Promise<Status>;
  requestPermission: () => Promise<Status>;
}

/** `status` is null until it has been read, and is read again when the user returns from the system settings. */
export function usePermission<Status extends string>(service: PermissionService<Status>) {
  const { crashReporter } = useServices();
  const [status, setStatus] = useState<Status | null>(null);

  const refreshPermission = useCallback(
    () => service.getPermission().then(setStatus, crashReporter.recordError),
    [service, crashReporter],
  );
  const requestPermission = useCallback(
    () => service.requestPermission().then(setStatus, crashReporter.recordError),
    [service, crashReporter],
  );

  useEffect(() => {
    void refreshPermission();
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && void refreshPermission()),
    ];
    if (Platform.OS === 'android') {
      // Location can be turned on in the notification shade, which takes the focus but leaves the app active.
      subscriptions.push(AppState.addEventListener('focus', () => void refreshPermission()));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [refreshPermission]);

  return { status, refreshPermission, requestPermission };
}
