import { useState } from 'react';

import { showErrorToast } from '@/components/ui/Toast';
import { useTypingSignal } from '@/hooks/chat/useTyping';
import { useDevice } from '@/hooks/useDevice';
import { sendMessageCommand } from '@/services/outbox/commands/send-message';
import { enqueueCommand } from '@/services/outbox/outbox';
import {
  appendToDraft,
  EMPTY_DRAFT,
  getDraft,
  setDraft,
  useChatDraftsStore,
} from '@/stores/chat-drafts.store';
import { countCharacters, MAX_MESSAGE_LENGTH } from '@/utils/chat-messages';

export function useComposer(threadId: string, isUrgent: boolean) {
  const { haptics } = useDevice();
  const text = useChatDraftsStore(({ drafts }) => drafts[threadId]?.body ?? '');
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const signalTyping = useTypingSignal(threadId);
  const characterCount = countCharacters(text);
  const excessCharacterCount = Math.max(0, characterCount - MAX_MESSAGE_LENGTH);

  function changeText(body: string): void {
    setDraft(threadId, { body, translations: null });
    if (body !== '') signalTyping();
  }

  async function sendDraft(): Promise<void> {
    // Read from the store, which a second tap finds empty even before the next render.
    const draft = getDraft(threadId);
    const body = draft.body.trim();
    if (body === '' && photoUri === null) return;
    setDraft(threadId, EMPTY_DRAFT);
    setPhotoUri(null);
    haptics.triggerHaptic('impact');
    try {
      const payload = { ...draft, body, threadId, location: null };
      await enqueueCommand(sendMessageCommand, payload, { photoUri, isUrgent });
    } catch (error) {
      appendToDraft(threadId, draft);
      setPhotoUri(photoUri);
      showErrorToast(error);
    }
  }

  return {
    text,
    changeText,
    photoUri,
    setPhotoUri,
    excessCharacterCount,
    canSend: (characterCount > 0 || photoUri !== null) && excessCharacterCount === 0,
    sendDraft,
  };
}
