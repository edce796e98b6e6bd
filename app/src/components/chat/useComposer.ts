import { showErrorToast } from '@/components/ui/Toast';
import { useTypingSignal } from '@/hooks/chat/useTyping';
import { useDevice } from '@/hooks/useDevice';
import { sendMessageCommand } from '@/services/outbox/commands/send-message';
import { enqueueCommand } from '@/services/outbox/outbox';
import { EMPTY_DRAFT, getDraft, updateDraft, useChatDraftsStore } from '@/stores/chat-drafts.store';
import { countCharacters, MAX_MESSAGE_LENGTH } from '@/utils/chat-messages';

export function useComposer(threadId: string, isUrgent: boolean) {
  const { haptics, photos } = useDevice();
  const draft = useChatDraftsStore(({ drafts }) => drafts[threadId] ?? EMPTY_DRAFT);
  const photoUri = draft.photoFileName && photos.getPersistedPhotoUri(draft.photoFileName);
  const signalTyping = useTypingSignal(threadId);
  const characterCount = countCharacters(draft.body);
  const excessCharacterCount = Math.max(0, characterCount - MAX_MESSAGE_LENGTH);

  function changeText(body: string): void {
    updateDraft(threadId, { body, translations: null });
    if (body !== '') signalTyping();
  }

  async function attachPhoto(uri: string): Promise<void> {
    updateDraft(threadId, { photoFileName: await photos.persistPhoto(uri) });
  }

  function sendDraft(): void {
    // Read from the store, which a second tap finds empty even before the next render.
    const { body, translations, photoFileName } = getDraft(threadId);
    const payload = { threadId, body: body.trim(), translations, location: null };
    if (payload.body === '' && photoFileName === null) return;
    try {
      enqueueCommand(sendMessageCommand, payload, { photoFileName, isUrgent });
      updateDraft(threadId, EMPTY_DRAFT);
      haptics.triggerHaptic('impact');
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    text: draft.body,
    changeText,
    photoUri,
    attachPhoto,
    removePhoto: () => updateDraft(threadId, { photoFileName: null }),
    excessCharacterCount,
    canSend: (characterCount > 0 || photoUri !== null) && excessCharacterCount === 0,
    sendDraft,
  };
}
