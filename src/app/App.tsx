import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme, type GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { doubleTapGuard } from '../components/doubleTapGuard';
import { FeedbackProvider } from '../components/feedback/FeedbackProvider';
import { ServicesContext, useServices } from '../hooks/useServices';
import type { Adapters } from '../ports/adapters';
import { ErrorScreen } from '../screens/error/ErrorScreen';
import { ThemeProvider } from '../theme/ThemeProvider';
import { COLORS } from '../theme/tokens';
import { createServices, type Services } from '../core/createServices';
import { Navigator } from './Navigator';

interface AppProps {
  adapters: Adapters;
  /** Called when the first screen, or an error screen, can show. */
  onReady?: () => void;
}

/** Android remounts `App` when it recreates the activity, and two cores must never share the devices and files. */
const servicesByAdapters = new WeakMap<Adapters, Services>();

function getServices(adapters: Adapters): Services {
  const services = servicesByAdapters.get(adapters) ?? createServices(adapters);
  servicesByAdapters.set(adapters, services);
  return services;
}

/** Returns false, so the touch goes on to its target. */
function observeTouch({ nativeEvent }: GestureResponderEvent): boolean {
  doubleTapGuard.addTouch(nativeEvent);
  return false;
}

function AppContent(): ReactElement | null {
  const { adapters, capture, launcher } = useServices();
  const status = useStore(launcher.store);

  function handleError(error: unknown): void {
    adapters.logError('Rendering', error);
    capture.reportAppError();
  }

  if (status === 'loadingSettings') return null;
  if (status === 'unreadable' || status === 'newerFormat') {
    return <ErrorScreen kind={status} onRetry={() => void launcher.launchApp()} />;
  }
  return (
    <ErrorBoundary
      onError={handleError}
      fallbackRender={({ resetErrorBoundary }) => <ErrorScreen kind="unexpected" onRetry={resetErrorBoundary} />}
    >
      <FeedbackProvider>
        <Navigator />
      </FeedbackProvider>
    </ErrorBoundary>
  );
}

export function App({ adapters, onReady }: AppProps): ReactElement {
  const services = getServices(adapters);
  const hasSettings = useStore(services.launcher.store, (status) => status !== 'loadingSettings');
  const appearance = useStore(services.settings.store, (settings) => settings.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => void services.launcher.launchApp(), [services]);
  useEffect(() => adapters.display.setAppearance(appearance), [adapters, appearance]);
  useEffect(() => {
    if (hasSettings) onReady?.();
  }, [hasSettings, onReady]);

  return (
    <GestureHandlerRootView
      onStartShouldSetResponderCapture={observeTouch}
      style={{ flex: 1, backgroundColor: COLORS[colorScheme].background }}
    >
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider colorScheme={colorScheme}>
              <AppContent />
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
