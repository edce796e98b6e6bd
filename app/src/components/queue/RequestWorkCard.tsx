import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { StayChatButton } from '@/components/chat/StayChatButton';
import { RequestLines } from '@/components/requests/RequestLines';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { PhotoPreview } from '@/components/ui/PhotoPreview';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { formatDateTime } from '@/utils/dates';
import { formatPrice } from '@/utils/money';

import { RequestAlertStrip } from './RequestAlertStrip';

/** Who asked, and for what. */
export function RequestWorkCard({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation(['requestWork', 'requests', 'common']);
  const now = useNow();
  const { room, roomName, guestName, note, photo, preferredAt } = request;

  return (
    <Card padding="$none" gap="$none">
      <RequestAlertStrip request={request} now={now} />
      <YStack padding="$lg" gap="$md">
        <XStack gap="$md" alignItems="center">
          <YStack flex={1} gap="$xxs">
            <Text role="heading" variant="title">
              {t('common:room', { room })}
            </Text>
            <Text variant="label" color="$textSecondary">
              {request.stayId ? [guestName, roomName].filter(Boolean).join(' · ') : t('emptyRoom')}
            </Text>
          </YStack>
          {request.stayId ? (
            <StayChatButton stayId={request.stayId} label={t('messageGuest')} />
          ) : null}
        </XStack>
        <Divider />
        <RequestLines category={request.category} items={request.items} />
        {note !== '' && <Banner icon="sticky-note-2" message={note} />}
        {photo && <PhotoPreview url={photo.url} thumbnailUrl={photo.thumbnailUrl} />}
        <XStack gap="$md" alignItems="center" justifyContent="space-between">
          <Text variant="label" color={preferredAt ? '$info' : '$textSecondary'}>
            {preferredAt
              ? t('requests:preferredTime', { time: formatDateTime(preferredAt) })
              : t('asSoonAsPossible')}
          </Text>
          <Text variant="heading" flexShrink={0}>
            {formatPrice(request.totalIdr)}
          </Text>
        </XStack>
      </YStack>
    </Card>
  );
}
