import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedReplyRow } from '@/components/chat/SavedReplyRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ListGroupSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { SavedReplyForm } from '@/forms/saved-reply/saved-reply.form';
import { useDeleteSavedReply, useSavedReplies } from '@/hooks/chat/useSavedReplies';
import { localizeText } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import type { Schema } from '@/services/api/types';

export function SavedRepliesScreen({ route }: ScreenProps<'SavedReplies'>) {
  const { t } = useTranslation(['chat', 'common']);
  const { propertyId } = route.params;
  const query = useSavedReplies(propertyId);
  const deleteReply = useDeleteSavedReply();
  const [isAdding, setIsAdding] = useState(false);
  const [replyToDelete, setReplyToDelete] = useState<Schema<'SavedReplyReply'> | null>(null);
  const closeConfirmation = () => setReplyToDelete(null);

  return (
    <Screen
      header={<StackHeader title={t('savedReplies.title')} subtitle={t('savedReplies.shared')} />}
      footer={
        <ActionBar>
          <Button
            flex={1}
            icon="add"
            label={t('savedReplies.add')}
            onPress={() => setIsAdding(true)}
          />
        </ActionBar>
      }
    >
      <QueryState query={query} skeleton={<ListGroupSkeleton />}>
        {(replies) => (
          <ScrollBody onRefresh={query.refetch}>
            {replies.length === 0 ? (
              <EmptyState
                icon="quickreply"
                artwork="scene-warung"
                title={t('savedReplies.emptyTitle')}
                message={t('savedReplies.emptyHint')}
              />
            ) : (
              <ListGroup>
                {replies.map((reply) => (
                  <SavedReplyRow
                    key={reply.id}
                    text={reply.text}
                    action={
                      <IconButton
                        icon="delete-outline"
                        variant="plain"
                        label={`${t('common:actions.delete')}: ${localizeText(reply.text)}`}
                        onPress={() => setReplyToDelete(reply)}
                      />
                    }
                  />
                ))}
              </ListGroup>
            )}
          </ScrollBody>
        )}
      </QueryState>
      <SavedReplyForm
        propertyId={propertyId}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
      {replyToDelete && (
        <ConfirmSheet
          isOpen
          isDestructive
          onClose={closeConfirmation}
          title={t('savedReplies.deleteTitle')}
          message={localizeText(replyToDelete.text)}
          confirmLabel={t('common:actions.delete')}
          mutation={deleteReply}
          onConfirm={() => deleteReply.mutate(replyToDelete.id, { onSuccess: closeConfirmation })}
        />
      )}
    </Screen>
  );
}
