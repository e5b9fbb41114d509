import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../../../hooks';
import { useServices } from '../../../services';
import { recordClockReading } from '../clockGuard';

/** Stores the time whenever the app enters or leaves the foreground, or its connection changes. */
export function useClockRecorder(): void {
  const { crashReporter } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    const recordNow = () => void recordClockReading({ nowMs: Date.now(), isOnline }).catch(crashReporter.recordError);
    // At launch the device counts as online until its state is known, and that must not reset the stored time.
    void recordClockReading({ nowMs: Date.now(), isOnline: false }).catch(crashReporter.recordError);
    const subscription = AppState.addEventListener('change', recordNow);
    return () => subscription.remove();
  }, [isOnline, crashReporter]);
}
