import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { GuidanceRow } from '@/components/explore/GuidanceRow';
import { MissingEntryScreen } from '@/components/explore/MissingEntryScreen';
import { ShareButton } from '@/components/explore/ShareButton';
import { DirectionsButton } from '@/components/map/DirectionsButton';
import { PlaceMapCard } from '@/components/places/PlaceMapCard';
import { BookRideButton } from '@/components/travel/BookRideButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Card } from '@/components/ui/Card';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import { PLACE_CATEGORY_ICONS } from '@/constants/place-categories';
import { useHomeOrigin } from '@/hooks/places/useExploreOrigin';
import { usePlaces } from '@/hooks/places/usePlaces';
import { localizeText } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { formatArea } from '@/utils/areas';
import { computeDistanceKm, formatCoordinates, formatDistance } from '@/utils/geography';

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const { t } = useTranslation(['explore', 'common']);
  const home = useHomeOrigin();
  const query = usePlaces();
  const place = query.data?.find(({ id }) => id === route.params.placeId);
  if (!place) return <MissingEntryScreen title={t('common:tabs.explore')} query={query} />;

  const description = localizeText(place.description);
  const distance = formatDistance(computeDistanceKm(home.location, place.location));
  return (
    <HeroScreen
      url={place.photo?.url}
      artwork={place.artwork}
      pinnedTitle={place.name}
      leading={<BackButton />}
      trailing={
        <ShareButton lines={[place.name, description, formatCoordinates(place.location)]} />
      }
      caption={
        <YStack gap="$xxs">
          <Text role="heading" variant="display" color="$onArtwork" numberOfLines={3}>
            {place.name}
          </Text>
          <IconLabel
            icon={PLACE_CATEGORY_ICONS[place.category]}
            label={`${t(`categories.${place.category}`)} · ${formatArea(place.area)}`}
            variant="label"
            color="$onArtwork"
          />
        </YStack>
      }
      footer={
        <ActionBar>
          <BookRideButton place={place} />
          <DirectionsButton destination={place.location} />
        </ActionBar>
      }
    >
      {description ? (
        <YStack padding="$xs">
          <Text>{description}</Text>
        </YStack>
      ) : null}
      <Card gap="$lg">
        <GuidanceRow
          icon="near-me"
          title={t('distanceFrom', { distance, name: home.name })}
          text={t('straightLine')}
        />
        <GuidanceRow icon="schedule" title={t('hours')} text={localizeText(place.hours)} />
        <GuidanceRow
          icon="volunteer-activism"
          tone="warning"
          title={t('etiquette')}
          text={localizeText(place.etiquette)}
        />
      </Card>
      <PlaceMapCard place={place} home={home} />
    </HeroScreen>
  );
}
