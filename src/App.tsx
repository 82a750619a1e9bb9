import { StatusBar } from 'expo-status-bar';
import {
  Fragment,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CrashFallback } from 'components/feedback/CrashFallback';
import { StatusView } from 'components/feedback/StatusView';
import { ToastHost } from 'components/feedback/toasts';
import {
  createDoubleTapDetector,
  DoubleTapContext,
} from 'components/ui/doubleTapGuard';
import { useAppStartup } from 'hooks/common/useAppStartup';
import { ServicesContext } from 'hooks/common/useServices';
import { AppNavigation } from 'navigators/AppNavigation';
import { colors } from 'theme';

import type { AppRuntime } from './createAppRuntime';

/** An entry point may wrap the screens in a frame of its own. */
export type AppFrame = ComponentType<{ children: ReactNode }>;

interface Props extends AppRuntime {
  Frame?: AppFrame;
}

function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { status, retry } = useAppStartup();
  if (status === 'loading') return null;
  if (status === 'ready') return children;
  return (
    <StatusView
      kind='error'
      title={t('common.startFailedTitle')}
      message={t('common.startFailedMessage')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

export function App({
  services,
  store,
  Frame = Fragment,
}: Props): ReactElement {
  const [detectDoubleTap] = useState(createDoubleTapDetector);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <StatusBar style='light' />
              <StartupGate>
                <Frame>
                  <ErrorBoundary FallbackComponent={CrashFallback}>
                    <DoubleTapContext value={detectDoubleTap}>
                      <AppNavigation />
                    </DoubleTapContext>
                  </ErrorBoundary>
                  <ToastHost />
                </Frame>
              </StartupGate>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
