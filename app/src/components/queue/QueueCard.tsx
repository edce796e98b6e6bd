import { XStack, YStack } from '@tamagui/stacks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { RequestStatusBadge } from '@/components/requests/RequestStatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { CHANNEL_ICONS } from '@/constants/queue';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { formatShortDateTime } from '@/utils/dates';
import { countMinutes, formatDuration } from '@/utils/durations';
import { formatRupiah } from '@/utils/money';
import { isOverdue } from '@/utils/queue';
import { isOpenRequest } from '@/utils/service-requests';

import { AcceptButton } from './AcceptButton';
import { QueueCardSummary } from './QueueCardSummary';
import { RequestAlertStrip } from './RequestAlertStrip';

interface PartProps {
  request: ServiceRequest;
  now: number;
}

function RequestFacts({ request, now }: PartProps) {
  const { t } = useTranslation(['queue', 'requests']);
  const { channel, category, totalIdr, preferredAt } = request;
  return (
    <XStack flex={1} columnGap="$sm" rowGap="$xs" flexWrap="wrap" alignItems="center">
      <Badge label={t(`channels.${channel}`)} icon={CHANNEL_ICONS[channel]} />
      <Text variant="label" color="$textSecondary">
        {totalIdr > 0 ? formatRupiah(totalIdr) : t(`requests:categories.${category}`)}
      </Text>
      {preferredAt && request.status === 'new' && (
        <Badge
          tone="info"
          icon="event"
          label={t('requests:preferredTime', { time: formatShortDateTime(preferredAt, now) })}
        />
      )}
    </XStack>
  );
}

function RequestProgress({ request, now }: PartProps) {
  const { t } = useTranslation('queue');
  const { assigneeName, promisedAt } = request;
  if (!isOpenRequest(request)) return <RequestStatusBadge status={request.status} />;
  return (
    <XStack maxWidth="50%" gap="$sm" alignItems="center">
      <YStack flexShrink={1} alignItems="flex-end">
        <Text variant="labelStrong" color={assigneeName ? '$text' : '$warning'} numberOfLines={1}>
          {assigneeName ?? t('unassigned')}
        </Text>
        {promisedAt && (
          <Text variant="caption" color="$textSecondary">
            {t('byTime', { time: formatShortDateTime(promisedAt, now) })}
          </Text>
        )}
      </YStack>
      {assigneeName && <Avatar name={assigneeName} size="sm" />}
    </XStack>
  );
}

export const QueueCard = memo(function QueueCard({ request }: { request: ServiceRequest }) {
  useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const isAlert = isOverdue(request, now);
  const ageText = isOpenRequest(request)
    ? formatDuration(countMinutes(request.createdAt, now))
    : formatShortDateTime(request.createdAt, now);
  const openRequest = () => navigation.navigate('RequestWork', { requestId: request.id });

  return (
    // The whole card takes a tap, while a screen reader gets the summary and Accept separately.
    <Pressable accessible={false} tabIndex={-1} testID="queue-card" onPress={openRequest}>
      <Card padding="$none" gap="$none">
        <RequestAlertStrip request={request} now={now} />
        <YStack padding="$lg" gap="$md">
          <PressableScale scale="card" onPress={openRequest}>
            <QueueCardSummary
              room={request.room}
              guestName={request.guestName}
              content={request}
              isAlert={isAlert}
              trailing={!isAlert && <IconLabel icon="schedule" label={ageText} />}
            />
          </PressableScale>
          <XStack gap="$sm" alignItems="center">
            <RequestFacts request={request} now={now} />
            {request.status === 'new' ? (
              // The key resets the button's pending state when the list recycles this card.
              <AcceptButton key={request.id} request={request} />
            ) : (
              <RequestProgress request={request} now={now} />
            )}
          </XStack>
        </YStack>
      </Card>
    </Pressable>
  );
});
