import { useEffect, useState } from 'react';

import type { Services } from '../services/Services';
import { launch, type RunningApp } from '../stores/launch';

interface Launch {
  app: RunningApp | 'launching' | 'failed';
  retry(): void;
}

export function useLaunch(services: Services): Launch {
  const [app, setApp] = useState<Launch['app']>('launching');
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    const launching = launch(services).catch(() => 'failed' as const);
    void launching.then(setApp);
    return () => {
      void launching.then(
        running => running !== 'failed' && running.shutDown(),
      );
    };
  }, [services, attempt]);

  return { app, retry: () => setAttempt(attempt + 1) };
}
