import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/components/ui/useIsNarrowLayout';
import type { GuestStay } from '@/services/queries/stays';
import { formatArea } from '@/utils/areas';
import { formatDateRange } from '@/utils/dates';

export function StayCaption({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const details = [formatArea(stay.property.area), formatDateRange(stay.checkIn, stay.checkOut)];
  const room = t('room', { room: stay.room });
  const property = (
    <>
      <Text role="heading" variant="display" color="$onArtwork" numberOfLines={3}>
        {stay.property.name}
      </Text>
      <Text variant="label" color="$onArtwork">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </>
  );

  if (isNarrow) {
    return (
      <YStack gap="$xxs">
        {property}
        <Text variant="rowTitle" color="$onArtwork">
          {[room, stay.roomName].filter(Boolean).join(' · ')}
        </Text>
      </YStack>
    );
  }
  return (
    <XStack gap="$md" alignItems="flex-end">
      <YStack flex={1} gap="$xxs">
        {property}
      </YStack>
      <YStack maxWidth="40%" gap="$xs" alignItems="flex-end">
        <Text variant="section" color="$onArtwork" textAlign="right">
          {room}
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
