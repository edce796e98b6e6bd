import type { Message } from '@/utils/chat-messages';

import { createPersistedStore } from './persisted-store';

/** `translations` is set while `body` is a saved reply that the user has not edited. */
type DraftText = Pick<Message, 'body' | 'translations'>;

interface ChatDraft extends DraftText {
  photoFileName: string | null;
}

interface ChatDraftsState {
  drafts: Record<string, ChatDraft>;
}

export const EMPTY_DRAFT: ChatDraft = { body: '', translations: null, photoFileName: null };

/** A draft of version 1 has no `photoFileName`. */
function migrateDrafts(storedState: unknown): ChatDraftsState {
  const { drafts } = storedState as { drafts: Record<string, DraftText> };
  const entries = Object.entries(drafts).map(([threadId, draft]) => [
    threadId,
    { ...draft, photoFileName: null },
  ]);
  return { drafts: Object.fromEntries(entries) };
}

export const useChatDraftsStore = createPersistedStore<ChatDraftsState>({
  name: 'chatDrafts',
  scope: 'user',
  version: 2,
  initialState: { drafts: {} },
  migrate: migrateDrafts,
});

export function getDraft(threadId: string): ChatDraft {
  return useChatDraftsStore.getState().drafts[threadId] ?? EMPTY_DRAFT;
}

export function updateDraft(threadId: string, changes: Partial<ChatDraft>): void {
  const draft = { ...getDraft(threadId), ...changes };
  const drafts = { ...useChatDraftsStore.getState().drafts, [threadId]: draft };
  if (draft.body === '' && draft.photoFileName === null) delete drafts[threadId];
  useChatDraftsStore.setState({ drafts });
}

/** Puts `addition` below what is already typed, so that neither is lost. */
export function appendToDraft(threadId: string, addition: DraftText): void {
  if (addition.body === '') return;
  const { body } = getDraft(threadId);
  const merged = { body: `${body}\n${addition.body}`, translations: null };
  updateDraft(threadId, body.trim() === '' ? addition : merged);
}
