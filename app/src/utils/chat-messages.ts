import { localizeText } from '@/i18n';
import type { Schema } from '@/services/api/types';

export type Message = Schema<'MessageReply'>;
export type ChatSide = Schema<'ChatSide'>;

export const MAX_MESSAGE_LENGTH = 2000;

/** Counts code points, as the server does, so that an emoji is not counted twice. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** A saved reply shows in the reader's own language. */
export function getMessageText({ body, translations }: Pick<Message, 'body' | 'translations'>) {
  return translations ? localizeText(translations) : body;
}

/** Returns the messages of both lists once each, oldest first. A read receipt is never lost. */
export function mergeMessages(current: Message[], incoming: Message[]): Message[] {
  const messagesBySequence = new Map(current.map((message) => [message.sequence, message]));
  for (const message of incoming) {
    const isStale = message.readAt === null && messagesBySequence.has(message.sequence);
    if (!isStale) messagesBySequence.set(message.sequence, message);
  }
  return [...messagesBySequence.values()].sort((a, b) => a.sequence - b.sequence);
}

/** The index of the first message that follows a missed one, or -1. */
export function findGapIndex(messages: Message[]): number {
  const firstSequence = messages[0]?.sequence ?? 0;
  return messages.findIndex(({ sequence }, index) => sequence !== firstSequence + index);
}

/** The sequence number up to which `messages` cannot change: none is missing, and all are read. */
export function getSettledSequence(messages: Message[]): number {
  const gapIndex = findGapIndex(messages);
  const contiguousMessages = gapIndex === -1 ? messages : messages.slice(0, gapIndex);
  const firstUnread = contiguousMessages.find(({ readAt }) => readAt === null);
  return firstUnread ? firstUnread.sequence - 1 : (contiguousMessages.at(-1)?.sequence ?? 0);
}

export function applyReceipt(messages: Message[], receipt: Schema<'MessagesReadEvent'>): Message[] {
  return messages.map((message) => {
    const isCovered = message.side !== receipt.readerSide && message.sequence <= receipt.sequence;
    return isCovered && message.readAt === null ? { ...message, readAt: receipt.readAt } : message;
  });
}
