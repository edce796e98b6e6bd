import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useCurrentStay } from '@/hooks/stays/useGuestStays';
import { useNow } from '@/hooks/useNow';
import { localizeText } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { CalendarEvent } from '@/services/queries/events';
import { formatEventDates, isDuringStay } from '@/utils/events';

export function EventCard({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const stay = useCurrentStay();
  const now = useNow();
  const openEvent = () =>
    navigation.navigate('EventDetail', { eventId: event.id, startAt: event.startAt });

  return (
    <Card padding="$md" onPress={openEvent}>
      <XStack gap="$md" alignItems="center">
        <Thumbnail url={event.photo?.thumbnailUrl} artwork={event.artwork} icon="event" size="lg" />
        <YStack flex={1} gap="$xxs">
          <XStack
            columnGap="$sm"
            flexWrap="wrap"
            alignItems="center"
            justifyContent="space-between"
          >
            <Text variant="labelStrong" color="$accent">
              {formatEventDates(event, now)}
            </Text>
            {isDuringStay(event, stay) && <Badge label={t('duringStay')} tone="warning" />}
          </XStack>
          <Text variant="heading" numberOfLines={2}>
            {localizeText(event.title)}
          </Text>
          <Text variant="label" color="$textSecondary" numberOfLines={2}>
            {localizeText(event.locationName)}
          </Text>
        </YStack>
      </XStack>
    </Card>
  );
}
