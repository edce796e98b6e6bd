import { useEffect, useState } from 'react';

import type { Runtime } from '@/services/runtime';
import { startServices } from '@/services/start-services';

/** Runs the services with the first `runtime` that it is given. Returns true once they are up. */
export function useServices(runtime: Runtime): boolean {
  const [initialRuntime] = useState(runtime);
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const startup = startServices(initialRuntime);
    void startup.then(() => setIsStarted(true));
    return () => void startup.then((stopServices) => stopServices());
  }, [initialRuntime]);

  return isStarted;
}
