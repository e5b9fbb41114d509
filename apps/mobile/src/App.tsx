import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { restoreSession } from './store/session';
import { useSessionStore } from './store/sessionStore';

const FONTS = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

// `AppProviders` hides the splash once the first screen, or the crash screen, is ready.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useSessionStore((state) => state.isRestored);

  useEffect(() => {
    void restoreSession(services);
  }, [services]);

  if (!isRestored || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
