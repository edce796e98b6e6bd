import { useCallback } from 'react';

import { useWorkspace } from '@/hooks/account/useWorkspace';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ChatThread } from '@/services/queries/chat-threads';
import type { Message } from '@/utils/chat-messages';

/** Opens New Manual Request for the thread's stay. Undefined for anyone but that property's staff. */
export function useCreateRequestAction(
  thread: ChatThread,
): ((message: Message) => void) | undefined {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const createRequest = useCallback(
    ({ threadId, body }: Message) =>
      navigation.navigate('ManualRequest', { stayId: threadId, note: body }),
    [navigation],
  );
  const isAtProperty =
    'propertyId' in workspace && workspace.propertyId === thread.stay?.propertyId;
  const isGuestChat = thread.kind === 'property' && thread.ownSide === 'team';
  return isAtProperty && isGuestChat ? createRequest : undefined;
}
