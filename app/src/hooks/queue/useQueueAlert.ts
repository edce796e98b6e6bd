import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { reportError } from '@/services/crash-reports';
import type { ServiceRequest } from '@/services/queries/service-requests';

export const ALERT_INTERVAL_MS = 20_000;

/**
 * While the queue is in view, keeps the screen on, plays the alert sound when a request arrives,
 * and repeats it until every request is accepted.
 */
export function useQueueAlert(requests: ServiceRequest[] = []): void {
  const { alertSound, keepAwake } = useDevice();
  const isFocused = useIsFocused();
  const newRequestCount = requests.filter(({ status }) => status === 'new').length;
  const previousCount = useRef(0);
  const isAlerting = isFocused && newRequestCount > 0;
  const playSound = useCallback(() => void alertSound.playSound().catch(reportError), [alertSound]);

  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));

  useEffect(() => {
    if (isFocused && newRequestCount > previousCount.current) playSound();
    previousCount.current = newRequestCount;
  }, [isFocused, newRequestCount, playSound]);

  useEffect(() => {
    if (!isAlerting) return;
    const timer = setInterval(playSound, ALERT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAlerting, playSound]);
}
