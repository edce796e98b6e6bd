import type { UnsentMessage } from '@/services/outbox/commands/send-message';

import type { ChatSide, Message } from './chat-messages';
import { toPlainDate } from './dates';

export interface Viewer {
  userId: string;
  side: ChatSide;
}

/** A receipt is a row of its own, so that moving it renders no message again. */
export type ChatRow = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'message'; message: Message; isOutgoing: boolean; showsSender: boolean }
  | { type: 'receipt'; readAt: string | null }
  | { type: 'unsent'; entry: UnsentMessage }
);

// A time zone conversion is slow, and the rows are rebuilt for every new message.
const datesByMessage = new WeakMap<Message, string>();

function getMessageDate(message: Message): string {
  const date = datesByMessage.get(message) ?? toPlainDate(message.sentAt);
  datesByMessage.set(message, date);
  return date;
}

/** A team answers as one, so a colleague's message is outgoing; a family member's is not. */
function isOutgoingMessage(message: Message, viewer: Viewer): boolean {
  return viewer.side === 'team' ? message.side === 'team' : message.senderId === viewer.userId;
}

export function buildChatRows(
  messages: Message[],
  unsentMessages: UnsentMessage[],
  viewer: Viewer,
): ChatRow[] {
  const outgoingMessages = messages.filter((message) => isOutgoingMessage(message, viewer));
  const lastRead = outgoingMessages.filter(({ readAt }) => readAt !== null).at(-1);
  const rows: ChatRow[] = [];

  messages.forEach((message, index) => {
    const previous = messages[index - 1];
    const date = getMessageDate(message);
    const startsDay = !previous || getMessageDate(previous) !== date;
    if (startsDay) rows.push({ type: 'day', key: `day:${message.id}`, date });
    rows.push({
      type: 'message',
      key: message.id,
      message,
      isOutgoing: isOutgoingMessage(message, viewer),
      showsSender:
        message.senderId !== viewer.userId && (startsDay || previous.senderId !== message.senderId),
    });
    if (message === lastRead || message === outgoingMessages.at(-1)) {
      rows.push({ type: 'receipt', key: `receipt:${message.id}`, readAt: message.readAt });
    }
  });
  for (const entry of unsentMessages) rows.push({ type: 'unsent', key: entry.clientId, entry });
  return rows;
}
