import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { UnsentMessage } from '@/services/outbox/commands/send-message';
import { getEntryPhotoUri } from '@/services/outbox/entries';
import { removeEntry, retryEntry } from '@/services/outbox/outbox';
import { appendToDraft, getDraft, updateDraft } from '@/stores/chat-drafts.store';
import { getMessageText } from '@/utils/chat-messages';
import { formatTime } from '@/utils/dates';

import { Bubble } from './Bubble';

export function UnsentMessageRow({ entry }: { entry: UnsentMessage }) {
  const { t } = useTranslation(['chat', 'common']);
  const { clientId, payload, photoFileName, refusal } = entry;
  const refusalText = refusal && `${t('common:notSent')}. ${refusal.message}`;
  useAnnouncement(refusalText);

  function moveToComposer() {
    const { threadId, body, translations } = payload;
    if (photoFileName && getDraft(threadId).photoFileName) {
      showToast({ type: 'info', message: t('composer.onePhotoOnly') });
      return;
    }
    if (photoFileName) updateDraft(threadId, { photoFileName });
    appendToDraft(threadId, { body, translations });
    void removeEntry(clientId);
  }

  return (
    <YStack paddingTop="$sm" gap="$xs">
      <XStack gap="$sm" alignItems="center" justifyContent="flex-end">
        <IconButton
          icon="delete-outline"
          variant="plain"
          size="sm"
          label={t('removeUnsent')}
          onPress={() => void removeEntry(clientId)}
        />
        <Bubble
          variant="unsent"
          text={getMessageText(payload)}
          photoUrl={getEntryPhotoUri(entry)}
          location={payload.location}
          time={formatTime(entry.createdAt)}
        />
      </XStack>
      <XStack aria-live="polite" paddingHorizontal="$xs" justifyContent="flex-end">
        {refusalText ? (
          <IconLabel icon="error" color="$danger" label={refusalText} />
        ) : (
          <IconLabel icon="schedule" label={t('common:sending')} />
        )}
      </XStack>
      {refusal && (
        <XStack paddingVertical="$xs" gap="$sm" justifyContent="flex-end">
          {(payload.body !== '' || photoFileName !== null) && (
            <Button
              size="small"
              variant="surface"
              label={t('common:actions.edit')}
              onPress={moveToComposer}
            />
          )}
          <Button
            size="small"
            variant="surface"
            label={t('common:actions.retry')}
            onPress={() => retryEntry(clientId)}
          />
        </XStack>
      )}
    </YStack>
  );
}
