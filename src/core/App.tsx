import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { ErrorPage } from '../components/common/ErrorPage';
import { PortalHost } from '../components/common/PortalHost';
import { Toast } from '../components/common/Toast';
import { DependenciesContext, DeviceContext } from '../hooks/services';
import { i18n } from '../i18n/index';
import type { Services } from '../services/Services';
import type { RunningApp } from '../stores/launch';
import { FONT_FILES } from '../theme/fonts';
import { Navigator } from './Navigator';
import { useLaunch } from './useLaunch';

export function App({ services }: { services: Services }): ReactElement | null {
  const { device } = services;
  const { app, retry } = useLaunch(services);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isWaiting = app === 'launching' || (!hasFonts && !fontError);

  useEffect(() => device.setOrientation('upright'), [device]);

  useEffect(() => {
    if (!isWaiting) device.hideSplash();
  }, [device, isWaiting]);

  if (isWaiting) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceContext value={device}>
            <StatusBar />
            {app === 'failed' ? (
              <ErrorPage what="library" onRetry={retry} />
            ) : (
              <Screens app={app} />
            )}
          </DeviceContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens({ app }: { app: RunningApp }): ReactElement {
  return (
    <Provider store={app.store}>
      <DependenciesContext value={app.dependencies}>
        <ErrorBoundary>
          <PortalHost>
            <Navigator />
          </PortalHost>
          <Toast />
        </ErrorBoundary>
      </DependenciesContext>
    </Provider>
  );
}
