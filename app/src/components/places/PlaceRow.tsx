import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { PLACE_CATEGORY_ICONS } from '@/constants/place-categories';
import type { NearbyPlace } from '@/hooks/places/useNearbyPlaces';
import { space } from '@/theme';
import { formatArea } from '@/utils/areas';
import { formatDistance } from '@/utils/geography';

export const THUMBNAIL_ASPECT_RATIO = 84 / 64;

interface PlaceRowProps {
  place: NearbyPlace;
  isSelected: boolean;
  onPress: (place: NearbyPlace) => void;
}

export function PlaceRow({ place, isSelected, onPress }: PlaceRowProps) {
  const { t } = useTranslation('explore');
  const subtitle = `${t(`categories.${place.category}`)} · ${formatArea(place.area)}`;
  const distance = formatDistance(place.distanceKm);
  return (
    <PressableScale
      testID="place-row"
      scale="card"
      aria-label={`${place.name}, ${subtitle}, ${distance}`}
      aria-selected={isSelected}
      onPress={() => onPress(place)}
    >
      <XStack
        marginHorizontal={-space.inline}
        padding="$inline"
        gap="$md"
        alignItems="center"
        borderRadius="$tile"
        backgroundColor={isSelected ? '$accentTonal' : '$transparent'}
      >
        <Thumbnail
          url={place.photo?.thumbnailUrl}
          artwork={place.artwork}
          icon={PLACE_CATEGORY_ICONS[place.category]}
          size="md"
          aspectRatio={THUMBNAIL_ASPECT_RATIO}
        />
        <YStack flex={1} gap="$xxs">
          <Text variant="rowTitle" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="label" color="$textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </YStack>
        <Text variant="labelStrong" color="$accent">
          {distance}
        </Text>
      </XStack>
    </PressableScale>
  );
}
