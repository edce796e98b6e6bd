import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { sendMessageCommand, type UnsentMessage } from '@/services/outbox/commands/send-message';

export function useUnsentMessages(threadId: string): UnsentMessage[] {
  return useOutboxEntries(sendMessageCommand).filter(
    ({ payload }) => payload.threadId === threadId,
  );
}

/** True while an urgent message has failed, or cannot even be tried. */
export function useHasUndeliveredAlert(threadId: string): boolean {
  const isOnline = useIsOnline();
  return useUnsentMessages(threadId).some(
    ({ isUrgent, status, failureCount }) =>
      isUrgent && (!isOnline || failureCount > 0 || status === 'refused'),
  );
}
