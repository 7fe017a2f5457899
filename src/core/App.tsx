import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { PortalHost } from '../components/common/PortalHost';
import { Toast } from '../components/common/Toast';
import { LaunchErrorScreen } from '../components/screens/LaunchErrorScreen';
import { DependenciesContext, DeviceContext } from '../hooks/services';
import { i18n } from '../i18n/index';
import { NewerDatabaseError } from '../services/database/migrate';
import type { Services } from '../services/Services';
import { eraseLibrary, launch, type RunningApp } from '../stores/launch';
import { FONT_FILES } from '../theme/fonts';
import { logError } from '../utils/logError';
import { Navigator, SingleScreen } from './Navigator';

type Launch =
  | { status: 'launching' }
  | { status: 'running'; app: RunningApp }
  | { status: 'failed'; isNewer: boolean };

export function App({ services }: { services: Services }): ReactElement | null {
  const { device } = services;
  const [launched, retry] = useLaunch(services);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isWaiting =
    launched.status === 'launching' || (!hasFonts && !fontError);

  useEffect(() => device.setOrientation('upright'), [device]);

  useEffect(() => {
    if (!isWaiting) device.hideSplash();
  }, [device, isWaiting]);

  async function startAgain(): Promise<void> {
    await eraseLibrary(services).catch(error =>
      logError('Erasing the library', error),
    );
    retry();
  }

  if (isWaiting) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceContext value={device}>
            {launched.status === 'running' ? (
              <Screens app={launched.app} />
            ) : (
              <PortalHost>
                <SingleScreen>
                  <LaunchErrorScreen
                    isNewer={launched.isNewer}
                    onRetry={retry}
                    onStartAgain={startAgain}
                  />
                </SingleScreen>
              </PortalHost>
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

function useLaunch(services: Services): [launched: Launch, retry: () => void] {
  const [launched, setLaunched] = useState<Launch>({ status: 'launching' });
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    const launching = tryLaunching(services);
    void launching.then(setLaunched);
    return () => {
      void launching.then(
        result => result.status === 'running' && result.app.shutDown(),
      );
    };
  }, [services, attempt]);

  return [launched, () => setAttempt(count => count + 1)];
}

async function tryLaunching(services: Services): Promise<Launch> {
  try {
    return { status: 'running', app: await launch(services) };
  } catch (error) {
    logError('Launching', error);
    return { status: 'failed', isNewer: error instanceof NewerDatabaseError };
  }
}
