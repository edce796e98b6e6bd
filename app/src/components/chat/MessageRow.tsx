import { XStack } from '@tamagui/stacks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { getMessageText, type Message } from '@/utils/chat-messages';
import { formatTime } from '@/utils/dates';

import { Bubble } from './Bubble';

interface MessageRowProps {
  message: Message;
  isOutgoing: boolean;
  showsSender: boolean;
  onCreateRequest?: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOutgoing,
  showsSender,
  onCreateRequest,
}: MessageRowProps) {
  const { t } = useTranslation('chat');
  const senderName = message.senderName || t('deletedAccount');
  const isErased = !message.body && !message.photo && !message.location;

  return (
    <XStack
      paddingTop="$sm"
      gap="$sm"
      alignItems="flex-end"
      justifyContent={isOutgoing ? 'flex-end' : 'flex-start'}
    >
      {!isOutgoing && <Avatar name={senderName} size="xs" />}
      <Bubble
        variant={isOutgoing ? 'outgoing' : 'incoming'}
        text={isErased ? t('erasedMessage') : getMessageText(message)}
        photoUrl={message.photo?.url ?? null}
        location={message.location}
        senderName={showsSender ? senderName : undefined}
        time={formatTime(message.sentAt)}
      />
      {onCreateRequest && !isOutgoing && !isErased && (
        <IconButton
          icon="playlist-add"
          variant="tonal"
          size="sm"
          label={t('createRequest')}
          onPress={() => onCreateRequest(message)}
        />
      )}
    </XStack>
  );
});
