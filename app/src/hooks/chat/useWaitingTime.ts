import { useNow } from '@/hooks/useNow';
import { countMinutes, formatDuration } from '@/utils/durations';

/** The server alerts the team after this long. */
const ALERT_DELAY_MINUTES = 5;

export function useWaitingTime(waitingSince: string | null) {
  const now = useNow();
  const minutes = countMinutes(waitingSince ?? now, now);
  // Under a minute reads "1 min", since "Waiting 0 min" would suggest that nobody is.
  return {
    duration: formatDuration(Math.max(1, minutes)),
    isOverdue: minutes >= ALERT_DELAY_MINUTES,
  };
}
