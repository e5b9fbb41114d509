import type { CrashReporterService } from '../types';

type FirebaseAppModule = typeof import('@react-native-firebase/app');
type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');
type CrashlyticsInstance = ReturnType<CrashlyticsModule['getCrashlytics']>;

/** `isConfigured` says whether the build links Firebase. If it does not, its modules are never evaluated. */
export function createCrashReporter(isConfigured: boolean): CrashReporterService {
  async function callCrashlytics(operation: (module: CrashlyticsModule, instance: CrashlyticsInstance) => unknown) {
    if (!isConfigured) {
      return;
    }
    try {
      /* eslint-disable @typescript-eslint/no-require-imports -- a static import needs the native module */
      const firebaseApp: FirebaseAppModule = require('@react-native-firebase/app');
      if (firebaseApp.getApps().length > 0) {
        const crashlytics: CrashlyticsModule = require('@react-native-firebase/crashlytics');
        await operation(crashlytics, crashlytics.getCrashlytics());
      }
      /* eslint-enable @typescript-eslint/no-require-imports */
    } catch {
      // A failure to report must never reach the user.
    }
  }

  // Creating the instance installs the handlers for uncaught errors, so do it before the first screen renders.
  void callCrashlytics(() => undefined);

  return {
    setUserId: (userId) => void callCrashlytics((module, instance) => module.setUserId(instance, userId ?? '')),
    recordError: (error) =>
      void callCrashlytics((module, instance) =>
        module.recordError(instance, error instanceof Error ? error : new Error(String(error))),
      ),
  };
}
