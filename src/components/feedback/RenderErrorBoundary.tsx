import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { ScreenBackground } from '@/components/layout/ScreenBackground';
import { queryClient } from '@/services/queries/queryClient';

import { ErrorState } from './ErrorState';

function RenderErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScreenBackground>
      <View className="flex-1 justify-center px-4">
        <ErrorState error={error} onRetry={resetErrorBoundary} />
      </View>
    </ScreenBackground>
  );
}

/** Keeps a render error from closing the app. Retry clears the query cache, which may have caused it. */
export function RenderErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={RenderErrorFallback} onReset={() => queryClient.clear()}>
      {children}
    </ErrorBoundary>
  );
}
