import { queryOptions } from '@tanstack/react-query';
import { Image } from 'expo-image';

import {
  applyReceipt,
  findGapIndex,
  getSettledSequence,
  mergeMessages,
  type Message,
} from '@/utils/chat-messages';

import { api, getData } from '../api/client';
import type { Schema } from '../api/types';
import { updateQueries } from '../cache/entities';
import { queryClient } from '../cache/query-client';
import { reportError } from '../crash-reports';
import { markDelivered } from '../outbox/entries';

const MESSAGES_KEY = ['chatMessages'];
const RETAINED_MESSAGE_COUNT = 50;

function getMessagesKey(threadId: string): string[] {
  return [...MESSAGES_KEY, threadId];
}

function getCachedMessages(threadId: string): Message[] {
  return queryClient.getQueryData<Message[]>(getMessagesKey(threadId)) ?? [];
}

function fetchPage(threadId: string, query: { afterSequence?: number; cursor?: number }) {
  return getData(
    api.GET('/api/v1/chat-threads/{threadId}/messages', { params: { path: { threadId }, query } }),
  );
}

async function fetchNewMessages(threadId: string): Promise<Message[]> {
  const afterSequence = getSettledSequence(getCachedMessages(threadId));
  const page = await fetchPage(threadId, { afterSequence });
  const messages = mergeMessages(getCachedMessages(threadId), page.items);
  if (page.nextCursor === null || findGapIndex(messages) === -1) return messages;
  // More than a page was missed. The older messages load again on scroll.
  return messages.filter(({ sequence }) => sequence >= Number(page.nextCursor));
}

/** The thread's latest messages, oldest first. A refetch asks only for what may have changed. */
export function getMessagesQuery(threadId: string) {
  return queryOptions({
    queryKey: getMessagesKey(threadId),
    queryFn: () => fetchNewMessages(threadId),
    refetchOnMount: 'always',
  });
}

export async function fetchOlderMessages(threadId: string): Promise<void> {
  const { items } = await fetchPage(threadId, { cursor: getCachedMessages(threadId)[0]?.sequence });
  updateQueries<Message[]>(getMessagesKey(threadId), (messages) => mergeMessages(messages, items));
}

/** Keeps the stored cache small after the user has scrolled far back. */
export function dropOlderMessages(threadId: string): void {
  updateQueries<Message[]>(getMessagesKey(threadId), (messages) =>
    messages.slice(-RETAINED_MESSAGE_COUNT),
  );
}

/** Empties every thread's cache, photos included. A thread on screen is fetched again. */
export function discardMessages(): void {
  const hasPhoto = queryClient
    .getQueriesData<Message[]>({ queryKey: MESSAGES_KEY })
    .some(([, messages]) => messages?.some(({ photo }) => photo !== null));
  if (hasPhoto) Image.clearDiskCache().catch(reportError);
  void queryClient.resetQueries({ queryKey: MESSAGES_KEY });
}

export function storeMessage(message: Message): void {
  const queryKey = getMessagesKey(message.threadId);
  updateQueries<Message[]>(queryKey, (messages) => mergeMessages(messages, [message]));
  markDelivered(message.clientId, message.id);
  if (findGapIndex(getCachedMessages(message.threadId)) !== -1) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function storeReceipt(receipt: Schema<'MessagesReadEvent'>): void {
  updateQueries<Message[]>(getMessagesKey(receipt.threadId), (messages) =>
    applyReceipt(messages, receipt),
  );
}
