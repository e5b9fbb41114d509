import { useServices } from '../services';

/** Returns a function that opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { system, crashReporter } = useServices();
  return () => void system.openSettings().catch(crashReporter.recordError);
}
