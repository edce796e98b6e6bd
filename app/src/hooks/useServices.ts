import { useEffect, useState } from 'react';

import { reportError } from '@/services/crash-reports';
import type { Runtime } from '@/services/runtime';
import { startServices } from '@/services/start-services';
import { applyLanguage } from '@/stores/preferences.store';

interface Services {
  status: 'starting' | 'started' | 'failed';
  retryStart: () => void;
}

/** Runs the services with the first `runtime` that it is given. */
export function useServices(runtime: Runtime): Services {
  const [initialRuntime] = useState(runtime);
  const [status, setStatus] = useState<Services['status']>('starting');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = startServices(initialRuntime).then(
      (stopServices) => {
        setStatus('started');
        return stopServices;
      },
      (error: unknown) => {
        reportError(error);
        applyLanguage();
        setStatus('failed');
      },
    );
    return () => void startup.then((stopServices) => stopServices?.());
  }, [initialRuntime, retryCount]);

  function retryStart(): void {
    setStatus('starting');
    setRetryCount(retryCount + 1);
  }

  return { status, retryStart };
}
