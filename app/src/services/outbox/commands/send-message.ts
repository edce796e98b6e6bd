import { api, getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { storeMessage } from '@/services/queries/chat-messages';
import { refetchThreads } from '@/services/queries/chat-threads';
import { emitEvent } from '@/services/socket/client';
import type { Message } from '@/utils/chat-messages';

import type { OutboxCommand, OutboxEntry } from '../types';

export type MessagePayload = Pick<Message, 'threadId' | 'body' | 'translations' | 'location'>;
export type UnsentMessage = OutboxEntry<MessagePayload>;

async function postMessage(body: Schema<'MessageInput'>): Promise<Message> {
  const message = await getData(api.POST('/api/v1/messages', { body }));
  void refetchThreads();
  return message;
}

/** Uses HTTP when the socket is down or has just failed: some hotel networks block WebSockets. */
async function deliverMessage(entry: UnsentMessage): Promise<Message> {
  const { clientId, payload, photoId, isUrgent, failureCount } = entry;
  const input = { ...payload, clientId, photoId, urgent: isUrgent };
  if (failureCount > 0) return postMessage(input);
  try {
    return await emitEvent('message:send', input);
  } catch (error) {
    if (hasErrorCode(error, 'offline')) return postMessage(input);
    throw error;
  }
}

export const sendMessageCommand: OutboxCommand<MessagePayload> = {
  kind: 'sendMessage',
  async send(entry) {
    const message = await deliverMessage(entry);
    storeMessage(message);
    return message.id;
  },
};
