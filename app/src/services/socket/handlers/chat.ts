import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import { syncChatErasures } from '@/services/queries/chat-erasures';
import { storeMessage, storeReceipt } from '@/services/queries/chat-messages';
import { refetchThreads } from '@/services/queries/chat-threads';
import { NOTIFICATIONS_KEY } from '@/services/queries/notifications';
import { getUserId } from '@/stores/session.store';

import type { SocketHandlers } from '../events';

declare module '../events' {
  interface ServerEvents {
    'chat:erased': Schema<'ChatErasedEvent'>;
    'message:new': Schema<'MessageReply'>;
    'message:read': Schema<'MessagesReadEvent'>;
    'thread:updated': Schema<'ThreadReference'>;
    typing: Schema<'TypingEvent'>;
  }
  interface ClientEvents {
    'message:send': { payload: Schema<'MessageInput'>; reply: Schema<'MessageReply'> };
    'message:read': { payload: Schema<'ReadMessagesInput'>; reply: null };
    typing: { payload: Schema<'ThreadReference'>; reply: null };
  }
}

export const chatHandlers: SocketHandlers = {
  // A call that fails here is made again at the next connect.
  'chat:erased': () => void syncChatErasures().catch(() => undefined),
  'message:new'(message) {
    storeMessage(message);
    void refetchThreads();
  },
  'message:read'(receipt) {
    storeReceipt(receipt);
    if (receipt.readerId !== getUserId()) return;
    void refetchThreads();
    // Reading a thread also reads its notifications.
    void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
  },
  'thread:updated': () => void refetchThreads(),
};
