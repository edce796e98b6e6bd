import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { AlertStrip } from '@/components/ui/AlertStrip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { useClaimThread } from '@/hooks/chat/useThreadActions';
import { useWaitingTime } from '@/hooks/chat/useWaitingTime';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ChatThread } from '@/services/queries/chat-threads';
import { formatMessagePreview, getThreadSubtitle, getThreadTitle } from '@/utils/chat-threads';

import { ThreadAvatar } from './ThreadAvatar';

export function UrgentThreadCard({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const claimThread = useClaimThread();
  const { duration } = useWaitingTime(thread.waitingSince);
  const openThread = () => navigation.navigate('ChatThread', { threadId: thread.id });
  // The claim moves the card, which can unmount it before a callback of `mutate` would run.
  const claimAndOpenThread = () => claimThread.mutateAsync(thread).then(openThread, showErrorToast);

  return (
    <Card padding="$none" gap="$none" marginBottom="$md">
      <AlertStrip
        icon="emergency"
        label={thread.waitingSince ? t('inbox.urgentWaiting', { duration }) : t('urgent')}
        trailingLabel={thread.assignee?.name ?? t('inbox.unclaimed')}
      />
      <YStack padding="$lg" gap="$md">
        <PressableScale scale="card" onPress={openThread}>
          <YStack gap="$md">
            <XStack gap="$md" alignItems="center">
              <ThreadAvatar thread={thread} />
              <YStack flex={1} gap="$xxs">
                <Text variant="rowTitle">{getThreadTitle(thread)}</Text>
                <Text variant="label" color="$textSecondary">
                  {getThreadSubtitle(thread)}
                </Text>
              </YStack>
            </XStack>
            {thread.lastMessage && (
              <Text numberOfLines={3}>{formatMessagePreview(thread.lastMessage)}</Text>
            )}
          </YStack>
        </PressableScale>
        <XStack gap="$md" alignItems="center">
          <XStack flex={1}>
            {thread.hasSharedLocation && (
              <IconLabel
                icon="my-location"
                color="$accent"
                variant="label"
                label={t('locationShared')}
              />
            )}
          </XStack>
          {thread.assignee ? (
            <Button size="medium" variant="tonal" label={t('inbox.open')} onPress={openThread} />
          ) : (
            <Button
              size="medium"
              label={t('inbox.claimAndReply')}
              isLoading={claimThread.isPending}
              onPress={() => void claimAndOpenThread()}
            />
          )}
        </XStack>
      </YStack>
    </Card>
  );
}
