import '../global.css';

import { NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RenderErrorBoundary } from '@/components/feedback/RenderErrorBoundary';
import { ToastHost } from '@/components/overlays/ToastHost';
import { useAppStartup } from '@/hooks/useAppStartup';
import { navigationRef } from '@/navigation/navigationRef';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AdaptersContext, type Adapters } from '@/services/device';
import { queryClient } from '@/services/queries/queryClient';
import { persistOptions } from '@/services/queries/queryPersistence';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

type AppProps = { adapters: Adapters };

void SplashScreen.preventAutoHideAsync();

function ThemedNavigation(): ReactElement {
  const navigationTheme = useNavigationTheme();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
      <ToastHost />
    </NavigationContainer>
  );
}

/** The entry point supplies the adapters and a safe-area provider. */
export function App({ adapters }: AppProps): ReactElement | null {
  const isReady = useAppStartup(adapters);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AdaptersContext value={adapters}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <ThemeProvider>
              <RenderErrorBoundary>
                <ThemedNavigation />
              </RenderErrorBoundary>
            </ThemeProvider>
          </PersistQueryClientProvider>
        </AdaptersContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
