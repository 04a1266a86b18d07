import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { ToastHost } from '@/components/overlays/ToastHost';
import { navigationRef } from '@/navigation/navigationRef';
import { AdaptersContext, type Adapters } from '@/services/device';
import { queryClient } from '@/services/queries/queryClient';
import { ThemeProvider } from '@/theme/ThemeProvider';

export const SAFE_AREA_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

type TestProvidersProps = PropsWithChildren<{
  adapters: Adapters;
  navigationState: InitialState;
}>;

/** The providers of `App`, without the persisted cache. */
export function TestProviders({
  adapters,
  navigationState,
  children,
}: TestProvidersProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <GestureHandlerRootView>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <NavigationContainer ref={navigationRef} initialState={navigationState}>
                <OverlayProvider>{children}</OverlayProvider>
                <ToastHost />
              </NavigationContainer>
            </ThemeProvider>
          </QueryClientProvider>
        </AdaptersContext>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
