import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './CrashScreen';
import { SessionSwitch } from './SessionSwitch';
import { ToastProvider } from '@/components/common/ToastProvider';
import { LocaleProvider } from '@/contexts/LocaleContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SessionManagerProvider } from '@/contexts/SessionManagerContext';
import { createQueryClient } from '@/services/lists/createQueryClient';
import type { Services } from '@/services/types';
import { createStylesHook } from '@/theme/useTheme';

export function App({ services }: { services: Services }): ReactElement {
  const styles = useStyles();
  // Serves the sign-in screen. Each session brings its own client.
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <LocaleProvider>
              {/* Outside the boundary, so that the outbox keeps sending after a render error. */}
              <SessionManagerProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => services.crashReporter.reportError(error)}
                >
                  <ToastProvider>
                    <SessionSwitch />
                  </ToastProvider>
                </ErrorBoundary>
              </SessionManagerProvider>
            </LocaleProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
