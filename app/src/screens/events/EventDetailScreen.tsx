import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { EventDateTile } from '@/components/events/EventDateTile';
import { GuidanceRow } from '@/components/explore/GuidanceRow';
import { MissingEntryScreen } from '@/components/explore/MissingEntryScreen';
import { ShareButton } from '@/components/explore/ShareButton';
import { DirectionsButton } from '@/components/map/DirectionsButton';
import { FindGuideButton } from '@/components/travel/FindGuideButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useEvents } from '@/hooks/events/useEvents';
import { useHomeOrigin } from '@/hooks/places/useExploreOrigin';
import { useCurrentStay } from '@/hooks/stays/useGuestStays';
import { useNow } from '@/hooks/useNow';
import { localizeText } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { formatEventDates, formatEventTime, isDuringStay } from '@/utils/events';
import { computeDistanceKm, formatDistance } from '@/utils/geography';

const GUIDANCE_TOPICS = [
  { topic: 'dress', icon: 'checkroom' },
  { topic: 'behaviour', icon: 'volunteer-activism' },
  { topic: 'photography', icon: 'photo-camera' },
] as const;

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation('events');
  const stay = useCurrentStay();
  const now = useNow();
  const home = useHomeOrigin();
  const query = useEvents();
  const occurrences = query.data?.filter(({ id }) => id === route.params.eventId) ?? [];
  // The start changes when an agent moves the event.
  const event =
    occurrences.find(({ startAt }) => startAt === route.params.startAt) ?? occurrences[0];
  if (!event) return <MissingEntryScreen title={t('title')} query={query} />;

  const { location } = event;
  const title = localizeText(event.title);
  const description = localizeText(event.description);
  const locationName = localizeText(event.locationName);
  const distance = location && formatDistance(computeDistanceKm(home.location, location));

  return (
    <HeroScreen
      url={event.photo?.url}
      artwork={event.artwork}
      pinnedTitle={title}
      leading={<BackButton />}
      trailing={
        <ShareButton lines={[title, formatEventDates(event, now), locationName, description]} />
      }
      caption={
        <XStack gap="$sm" flexWrap="wrap" alignItems="center" justifyContent="space-between">
          <Text role="heading" variant="display" color="$onArtwork" numberOfLines={3}>
            {title}
          </Text>
          {isDuringStay(event, stay) && <Badge label={t('duringStay')} tone="surface" />}
        </XStack>
      }
      footer={
        <ActionBar>
          <FindGuideButton
            eventTitle={title}
            eventStartAt={event.startAt}
            variant={location ? 'outline' : 'primary'}
          />
          {location && <DirectionsButton destination={location} />}
        </ActionBar>
      }
    >
      {description ? (
        <YStack padding="$xs">
          <Text>{description}</Text>
        </YStack>
      ) : null}
      <Card paddingVertical="$none" paddingHorizontal="$md">
        <ListRow
          leading={<EventDateTile event={event} />}
          title={formatEventTime(event, now)}
          subtitle={distance ? t('locationAndDistance', { locationName, distance }) : locationName}
        />
      </Card>
      {GUIDANCE_TOPICS.some(({ topic }) => localizeText(event[topic])) && (
        <Card>
          <Text role="heading" variant="section">
            {t('howToVisit')}
          </Text>
          {GUIDANCE_TOPICS.map(({ topic, icon }) => (
            <GuidanceRow
              key={topic}
              icon={icon}
              tone="warning"
              title={t(topic)}
              text={localizeText(event[topic])}
            />
          ))}
        </Card>
      )}
    </HeroScreen>
  );
}
