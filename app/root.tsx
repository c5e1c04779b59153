import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashScreen } from '@/app/crash-screen';
import { ErrorBoundary } from '@/app/error-boundary';
import { AuthNavigator } from '@/app/navigation/auth-navigator';
import { ThemedNavigationContainer } from '@/app/navigation/themed-navigation-container';
import { SignedInApp } from '@/app/signed-in-app';
import { VideoOverlay } from '@/components/guides/player/video-overlay';
import { ToastHost } from '@/components/ui/toast-host';
import { createPublicApiClient } from '@/lib/api/api-client';
import { SessionManagerContext, useSessionManager } from '@/lib/auth/session-context';
import { createSessionManager } from '@/lib/auth/session-manager';
import { observeDeviceState } from '@/lib/data/connectivity';
import { type DeviceServices, DeviceServicesContext } from '@/lib/device/device-services';
import { useAppFonts } from '@/lib/fonts';
import { useReminderScheduler } from '@/lib/reminders/use-reminder-scheduler';
import { ThemeContext, useSystemTheme } from '@/lib/theme';

export function Root({ services }: { services: DeviceServices }): ReactElement {
  const theme = useSystemTheme();
  const [sessionManager] = useState(() =>
    createSessionManager(createPublicApiClient(services.apiUrl), services),
  );

  useEffect(() => observeDeviceState(), []);

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.closeSession();
  }, [sessionManager]);

  return (
    <DeviceServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <ErrorBoundary>
                  <SessionRouter />
                </ErrorBoundary>
                <VideoOverlay />
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </SessionManagerContext>
    </DeviceServicesContext>
  );
}

function SessionRouter(): ReactElement | null {
  const sessionManager = useSessionManager();
  const state = useStore(sessionManager.state);
  const isReady = useAppFonts() && state.status !== 'loading';
  useReminderScheduler(state);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (state.status === 'failed') {
    return <CrashScreen onRetry={sessionManager.restoreSession} />;
  }
  if (state.status === 'signed_in') {
    return <SignedInApp key={state.session.initialProfile.id} session={state.session} />;
  }
  return (
    <ThemedNavigationContainer>
      <AuthNavigator />
    </ThemedNavigationContainer>
  );
}
