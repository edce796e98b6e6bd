import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Count } from '@/components/ui/Count';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useUserId } from '@/hooks/account/useProfile';
import { useUnsentMessages } from '@/hooks/chat/useUnsentMessages';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ChatThread } from '@/services/queries/chat-threads';
import { useChatDraftsStore } from '@/stores/chat-drafts.store';
import type { ColorToken } from '@/theme';
import { formatMessagePreview, getThreadSubtitle, getThreadTitle } from '@/utils/chat-threads';
import { countDays, formatRelativeDay, formatTime } from '@/utils/dates';

import { ThreadAvatar } from './ThreadAvatar';
import { WaitingBadge } from './WaitingBadge';

function usePreview(thread: ChatThread): { text: string; color: ColorToken } {
  const { t } = useTranslation(['chat', 'common']);
  const userId = useUserId();
  const draft = useChatDraftsStore(({ drafts }) => drafts[thread.id]);
  const unsentMessages = useUnsentMessages(thread.id);
  const { lastMessage, unreadCount } = thread;

  if (unsentMessages.some(({ status }) => status === 'refused')) {
    return { text: t('common:notSent'), color: '$danger' };
  }
  if (unsentMessages.length > 0) return { text: t('common:sending'), color: '$textSecondary' };
  if (draft && unreadCount === 0) {
    return { text: t('draft', { text: draft.body || t('photo') }), color: '$accent' };
  }
  if (!lastMessage) return { text: t(`invitations.${thread.kind}`), color: '$textSecondary' };
  const text = formatMessagePreview(lastMessage);
  return {
    text: lastMessage.senderId === userId ? t('ownPreview', { text }) : text,
    color: '$text',
  };
}

function LastActivity({ thread: { ownSide, waitingSince, lastMessage } }: { thread: ChatThread }) {
  const now = useNow();
  if (ownSide === 'team' && waitingSince) return <WaitingBadge waitingSince={waitingSince} />;
  if (!lastMessage) return null;
  const { sentAt } = lastMessage;
  return (
    <Text variant="caption" color="$textSecondary" flexShrink={0}>
      {countDays(sentAt, now) === 0 ? formatTime(sentAt) : formatRelativeDay(sentAt, now)}
    </Text>
  );
}

export function ThreadRow({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const preview = usePreview(thread);
  const { unreadCount, assignee, ownSide } = thread;
  const captions = [getThreadSubtitle(thread), ownSide === 'team' && assignee?.name];

  return (
    <PressableScale
      scale="card"
      accessibilityHint={unreadCount > 0 ? t('unread', { count: unreadCount }) : undefined}
      onPress={() => navigation.navigate('ChatThread', { threadId: thread.id })}
    >
      <XStack paddingVertical="$md" gap="$md" alignItems="center">
        <ThreadAvatar thread={thread} />
        <YStack flex={1} gap="$xxs">
          <XStack
            minHeight="$badge"
            columnGap="$sm"
            rowGap="$xxs"
            flexWrap="wrap"
            alignItems="center"
            justifyContent="space-between"
          >
            <Text variant="rowTitle" numberOfLines={1}>
              {getThreadTitle(thread)}
            </Text>
            <LastActivity thread={thread} />
          </XStack>
          <XStack gap="$sm" alignItems="center">
            <Text variant="bodySmall" color={preview.color} flex={1} numberOfLines={1}>
              {preview.text}
            </Text>
            <Count count={unreadCount} />
          </XStack>
          <Text variant="caption" color="$textSecondary" numberOfLines={1}>
            {captions.filter(Boolean).join(' · ')}
          </Text>
        </YStack>
      </XStack>
    </PressableScale>
  );
}
