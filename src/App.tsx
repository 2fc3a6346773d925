import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CrashView } from '@/components/app/CrashView';
import { ConfettiHost } from '@/components/reads/ConfettiHost';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { PlatformComponentsContext, ServicesContext } from '@/contexts/services';
import { AppThemeProvider, useAppTheme } from '@/contexts/theme';
import { useLaunch } from '@/hooks/useLaunch';
import { initializeI18n } from '@/i18n/setup';
import { AppNavigation } from '@/navigation/AppNavigation';
import { RecoveryScreen } from '@/screens/RecoveryScreen';
import type { AppDependencies } from '@/services/dependencies';

void SplashScreen.preventAutoHideAsync();
initializeI18n(getLocales()[0].languageTag, getCalendars()[0].uses24hourClock ?? undefined);

interface AppProps {
  dependencies: AppDependencies;
}

function AppContent({ dependencies }: AppProps) {
  const { colors, isDark } = useAppTheme();
  const { launch, retryLaunch, completeLaunch } = useLaunch(dependencies);
  useEffect(() => {
    if (launch.status !== 'pending') SplashScreen.hide();
  }, [launch.status]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {launch.status === 'failed' && (
        <NavigationContainer documentTitle={{ enabled: false }}>
          <SheetHost>
            <RecoveryScreen
              device={dependencies}
              error={launch.error}
              onRetry={retryLaunch}
              onRecovered={completeLaunch}
            />
          </SheetHost>
        </NavigationContainer>
      )}
      {launch.status === 'ready' && (
        <ServicesContext value={launch.services}>
          <QueryClientProvider client={launch.queryClient}>
            <ErrorBoundary FallbackComponent={CrashView}>
              <AppNavigation />
            </ErrorBoundary>
          </QueryClientProvider>
        </ServicesContext>
      )}
      <ConfettiHost />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** The root component. It expects a safe-area provider above it. */
export function App({ dependencies }: AppProps) {
  return (
    <PlatformComponentsContext value={dependencies.components}>
      <AppThemeProvider>
        <AppContent dependencies={dependencies} />
      </AppThemeProvider>
    </PlatformComponentsContext>
  );
}
