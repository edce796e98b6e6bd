import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { GuestStay } from '@/services/queries/stays';
import { formatArea } from '@/utils/areas';
import { formatDateRange } from '@/utils/dates';

export function StayCaption({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation();
  const details = [
    formatArea(stay.property.area),
    formatDateRange(stay.checkIn, stay.checkOut),
  ].filter(Boolean);
  return (
    <XStack gap="$md" alignItems="flex-end">
      <YStack flex={1} gap="$xxs">
        <Text role="heading" variant="display" color="$onArtwork" numberOfLines={2}>
          {stay.property.name}
        </Text>
        <Text variant="label" color="$onArtwork">
          {details.join(' · ')}
        </Text>
      </YStack>
      <YStack maxWidth="40%" gap="$xs" alignItems="flex-end">
        <Text variant="section" color="$onArtwork" textAlign="right">
          {t('room', { room: stay.room })}
        </Text>
        {stay.roomName !== '' && (
          <Text variant="label" color="$onArtwork" textAlign="right" numberOfLines={2}>
            {stay.roomName}
          </Text>
        )}
      </YStack>
    </XStack>
  );
}
