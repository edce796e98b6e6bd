import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { SettingsButton } from '@/components/ui/SettingsButton';
import { Text } from '@/components/ui/Text';
import { useUserId } from '@/hooks/account/useProfile';
import { useHasUndeliveredAlert, useUnsentMessages } from '@/hooks/chat/useUnsentMessages';
import { useLocationSharing } from '@/hooks/emergency/useLocationSharing';
import type { GuestStay } from '@/services/queries/stays';
import { formatCoordinates } from '@/utils/geography';

import { UndeliveredAlert } from './UndeliveredAlert';

function AlertProgress({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const isSending = useUnsentMessages(threadId).some(({ isUrgent }) => isUrgent);
  const hasUndeliveredAlert = useHasUndeliveredAlert(threadId);
  if (hasUndeliveredAlert) return <UndeliveredAlert />;
  return isSending ? <Banner tone="neutral" icon="schedule" message={t('sending')} /> : null;
}

/** Where the user is, as text to read out on a call, and the button that shares it. */
export function LocationCard({ stay }: { stay: GuestStay | null }) {
  const { t } = useTranslation(['emergency', 'common']);
  const userId = useUserId();
  const property = stay?.property;
  const { shareLocation, isLocating, position, failure, deliveredSource } =
    useLocationSharing(property);

  const title = stay
    ? `${stay.property.name}, ${t('common:room', { room: stay.room })}`
    : t('location.title');
  const lines = [
    property?.address,
    property && t('location.property', { coordinates: formatCoordinates(property) }),
    position && t('location.phone', { coordinates: formatCoordinates(position) }),
    !property && !position && t('location.hint'),
  ];

  return (
    <Card>
      <XStack gap="$md">
        <IconDisc icon="place" />
        <YStack flex={1} gap="$xxs">
          <Text variant="rowTitle">{title}</Text>
          <Text selectable variant="label" color="$textSecondary">
            {lines.filter(Boolean).join('\n')}
          </Text>
        </YStack>
      </XStack>
      {userId ? <AlertProgress threadId={userId} /> : null}
      {failure && (
        <Banner
          icon="location-off"
          message={t(`location.failures.${failure}`)}
          action={failure === 'denied' && <SettingsButton />}
        />
      )}
      {deliveredSource && (
        <Banner
          tone="success"
          icon="check-circle"
          message={t(`location.delivered.${deliveredSource}`)}
        />
      )}
      <Button
        size="medium"
        icon="my-location"
        label={t(userId ? 'location.share' : 'location.show')}
        isLoading={isLocating}
        onPress={() => void shareLocation()}
      />
    </Card>
  );
}
