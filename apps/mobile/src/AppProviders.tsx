import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, type InitialState } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from './components/feedback/CrashScreen';
import { ConfirmProvider } from './components/overlays/ConfirmDialog';
import { ToastProvider } from './components/overlays/Toast';
import { PaperThemeProvider } from './components/PaperThemeProvider';
import { createNavigationTheme } from './constants/libraryThemes';
import { useTheme } from './hooks';
import { ServicesProvider, type Services } from './services';
import { DataProvider } from './store/DataProvider';
import { useSessionStore } from './store/sessionStore';

interface AppProvidersProps {
  services: Services;
  /** The route to open first. Defaults to the navigator's first screen. */
  initialState?: InitialState;
  children: ReactNode;
}

export function AppProviders({ services, initialState, children }: AppProvidersProps) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const userId = useSessionStore((state) => state.user?.id ?? null);
  const { crashReporter } = services;

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  function reportCrash(error: unknown) {
    crashReporter.recordError(error);
    SplashScreen.hide();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <StatusBar style="auto" />
            {/* The key discards every screen, overlay and cached query when the user changes. */}
            <ErrorBoundary key={userId} FallbackComponent={CrashScreen} onError={reportCrash}>
              <DataProvider userId={userId}>
                <PaperThemeProvider>
                  <NavigationContainer
                    theme={navigationTheme}
                    initialState={initialState}
                    documentTitle={{ enabled: false }}
                    onReady={() => SplashScreen.hide()}
                  >
                    <ToastProvider>
                      <ConfirmProvider>
                        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                      </ConfirmProvider>
                    </ToastProvider>
                  </NavigationContainer>
                </PaperThemeProvider>
              </DataProvider>
            </ErrorBoundary>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
