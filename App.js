// The app. index.js passes native `adapters`; the preview and the tests pass fakes.
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CelebrationHost from './src/components/celebrations/CelebrationHost';
import DirectionRoot from './src/components/common/DirectionRoot';
import ErrorBoundary from './src/components/common/ErrorBoundary';
import FatalError from './src/components/common/FatalError';
import ToastProvider from './src/components/common/ToastProvider';
import TouchBlockerProvider from './src/components/common/TouchBlockerProvider';
import AppProviders from './src/context/AppProviders';
import { useStartup } from './src/hooks/useStartup';
import RootNavigator from './src/navigation/RootNavigator';

export default function App({ adapters }) {
  const { isSettled, services, retryStartup } = useStartup(adapters);
  if (!isSettled) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {services ? (
        <AppProviders services={services}>
          <DirectionRoot>
            <ErrorBoundary logger={adapters.logger}>
              <ToastProvider>
                <TouchBlockerProvider>
                  <RootNavigator />
                  <CelebrationHost />
                </TouchBlockerProvider>
              </ToastProvider>
            </ErrorBoundary>
          </DirectionRoot>
        </AppProviders>
      ) : (
        <>
          <StatusBar style="light" />
          <FatalError kind="startupError" onRetry={retryStartup} />
        </>
      )}
    </SafeAreaProvider>
  );
}
