import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Says whether app.config.ts found the configuration for `feature` on this platform when the app was built. */
export function isFeatureConfigured(feature: 'hasFirebase' | 'hasGoogleMapsKey'): boolean {
  return Constants.expoConfig?.extra?.[feature]?.[Platform.OS] === true;
}
