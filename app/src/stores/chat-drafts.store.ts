import type { Message } from '@/utils/chat-messages';

import { createPersistedStore } from './persisted-store';

/** `translations` is set while `body` is a saved reply that the user has not edited. */
export type ChatDraft = Pick<Message, 'body' | 'translations'>;

export const EMPTY_DRAFT: ChatDraft = { body: '', translations: null };

export const useChatDraftsStore = createPersistedStore<{ drafts: Record<string, ChatDraft> }>({
  name: 'chatDrafts',
  scope: 'user',
  version: 1,
  initialState: { drafts: {} },
});

export function getDraft(threadId: string): ChatDraft {
  return useChatDraftsStore.getState().drafts[threadId] ?? EMPTY_DRAFT;
}

export function setDraft(threadId: string, draft: ChatDraft): void {
  const drafts = { ...useChatDraftsStore.getState().drafts, [threadId]: draft };
  if (draft.body === '') delete drafts[threadId];
  useChatDraftsStore.setState({ drafts });
}

/** Puts `addition` below what is already typed, so that neither is lost. */
export function appendToDraft(threadId: string, addition: ChatDraft): void {
  const { body } = getDraft(threadId);
  const merged = { body: `${body}\n${addition.body}`, translations: null };
  setDraft(threadId, body.trim() === '' ? addition : merged);
}
