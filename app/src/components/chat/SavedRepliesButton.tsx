import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { BUILT_IN_REPLIES } from '@/constants/saved-replies';
import { useSavedReplies } from '@/hooks/chat/useSavedReplies';
import { localizeText } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Schema } from '@/services/api/types';
import type { ChatThread } from '@/services/queries/chat-threads';
import { appendToDraft } from '@/stores/chat-drafts.store';

import { SavedReplyRow } from './SavedReplyRow';

export function SavedRepliesButton({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const propertyId = thread.kind === 'property' ? thread.stay?.propertyId : undefined;
  const { data: savedReplies = [] } = useSavedReplies(propertyId);
  const replies = [...savedReplies.map(({ text }) => text), ...BUILT_IN_REPLIES[thread.kind]];

  function insertReply(translations: Schema<'LocalizedText'>) {
    appendToDraft(thread.id, { body: localizeText(translations), translations });
    setIsOpen(false);
  }

  function openEditor() {
    setIsOpen(false);
    navigation.navigate('SavedReplies', { propertyId });
  }

  return (
    <>
      <IconButton
        icon="quickreply"
        variant="tonal"
        label={t('savedReplies.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('savedReplies.title')}
        subtitle={t('savedReplies.hint')}
        footer={
          <Button
            variant="outline"
            icon="edit"
            label={t('savedReplies.edit')}
            onPress={openEditor}
          />
        }
      >
        <ListGroup>
          {replies.map((text, index) => (
            <SavedReplyRow key={index} text={text} onPress={() => insertReply(text)} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
