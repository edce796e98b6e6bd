import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { localizeText } from '@/i18n';
import type { Schema } from '@/services/api/types';
import { formatTimeAgo } from '@/utils/durations';

type Notification = Schema<'NotificationReply'>;

// A notification's data names the entity that it is about. The first match wins.
const ICONS_BY_DATA_KEY: [string, IconName][] = [
  ['threadId', 'chat-bubble'],
  ['requestId', 'room-service'],
  ['bookingId', 'local-taxi'],
  ['reportId', 'verified'],
  ['consultationId', 'school'],
  ['stayId', 'king-bed'],
];

function getIcon({ data }: Notification): IconName {
  return ICONS_BY_DATA_KEY.find(([key]) => key in data)?.[1] ?? 'notifications';
}

interface NotificationCardProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { t } = useTranslation('notifications');
  const isUnread = notification.readAt === null;
  const title = localizeText(notification.title);
  const body = localizeText(notification.body);
  const age = formatTimeAgo(notification.createdAt, useNow());

  return (
    <Card
      aria-label={[isUnread && t('unread'), title, body, age].filter(Boolean).join(', ')}
      onPress={() => onPress(notification)}
    >
      <XStack gap="$md">
        <IconDisc icon={getIcon(notification)} tone={isUnread ? 'primary' : undefined} />
        <YStack flex={1} gap="$xxs">
          <Text variant={isUnread ? 'rowTitle' : 'value'}>{title}</Text>
          <Text variant="bodySmall" color="$textSecondary" numberOfLines={3}>
            {body}
          </Text>
          <Text variant="caption" color={isUnread ? '$accent' : '$textSecondary'}>
            {age}
          </Text>
        </YStack>
        {isUnread && (
          <YStack
            width="$dot"
            height="$dot"
            marginTop="$inline"
            borderRadius="$pill"
            backgroundColor="$accent"
          />
        )}
      </XStack>
    </Card>
  );
}
