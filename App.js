import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { UiProvider } from './src/components/UiProvider';
import { AdaptersContext } from './src/context/AdaptersContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import { reportError } from './src/services/errorReporting';
import { discardRefetchableQueries } from './src/services/realtime/driverState';
import { queryClient } from './src/services/storage/queryClient';
import { fontAssets } from './src/styles/fontAssets';
import { layout } from './src/styles/layout';

/** The entry calls `startServices(adapters)` before it renders this component. */
export default function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <UiProvider>
              <StatusBar style="light" />
              <ErrorBoundary
                onError={reportError}
                onReset={discardRefetchableQueries}
                fallbackRender={({ resetErrorBoundary }) => (
                  <RecoveryScreen cause="render_failed" onRetry={resetErrorBoundary} />
                )}
              >
                <RootNavigator />
              </ErrorBoundary>
            </UiProvider>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
