import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { BareInput } from '@/components/ui/BareInput';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoSourceSheet } from '@/components/ui/PhotoSourceSheet';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { ChatThread } from '@/services/queries/chat-threads';
import { size, space } from '@/theme';
import { MAX_MESSAGE_LENGTH } from '@/utils/chat-messages';
import { formatNumber } from '@/utils/money';

import { SavedRepliesButton } from './SavedRepliesButton';
import { useComposer } from './useComposer';

const MAX_INPUT_HEIGHT = 134;

function getRecipient({ ownSide, kind, stay }: ChatThread) {
  if (ownSide === 'team') return 'guest';
  return kind === 'property' && stay ? stay.propertyType : 'support';
}

function AttachedPhoto({ uri, onRemove }: { uri: string; onRemove: () => void }) {
  const { t } = useTranslation('chat');
  return (
    <XStack gap="$md" alignItems="center">
      <Thumbnail url={uri} size="md" />
      <Text variant="label" color="$textSecondary" flex={1}>
        {t('composer.photoAttached')}
      </Text>
      <IconButton
        icon="close"
        variant="tonal"
        label={t('composer.removePhoto')}
        onPress={onRemove}
      />
    </XStack>
  );
}

export function Composer({ thread, isUrgent }: { thread: ChatThread; isUrgent: boolean }) {
  const { t } = useTranslation(['chat', 'common', 'ui']);
  const composer = useComposer(thread.id, isUrgent);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const placeholder = t(`composer.placeholders.${getRecipient(thread)}`);

  const notice = (
    <>
      {composer.photoUri ? (
        <AttachedPhoto uri={composer.photoUri} onRemove={composer.removePhoto} />
      ) : null}
      {composer.excessCharacterCount > 0 && (
        <Banner
          tone="danger"
          message={t('composer.tooLong', {
            limit: formatNumber(MAX_MESSAGE_LENGTH),
            excess: formatNumber(composer.excessCharacterCount),
          })}
        />
      )}
    </>
  );

  return (
    <ActionBar notice={notice}>
      <XStack
        flex={1}
        minHeight="$touchTarget"
        paddingHorizontal="$xs"
        alignItems="center"
        borderRadius="$card"
        backgroundColor="$surfaceVariant"
      >
        <IconButton
          icon="add-photo-alternate"
          variant="tonal"
          label={t('ui:photo.add')}
          onPress={() => setIsPickingPhoto(true)}
        />
        <BareInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={composer.text}
          onChangeText={composer.changeText}
          style={styles.input}
        />
        {thread.ownSide === 'team' && <SavedRepliesButton thread={thread} />}
      </XStack>
      <IconButton
        icon="send"
        size="xl"
        variant={composer.canSend ? 'primary' : 'tonal'}
        label={t('common:actions.send')}
        disabled={!composer.canSend}
        onPress={composer.sendDraft}
      />
      <PhotoSourceSheet
        isOpen={isPickingPhoto}
        onClose={() => setIsPickingPhoto(false)}
        onPick={({ uri }) => composer.attachPhoto(uri)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
});
