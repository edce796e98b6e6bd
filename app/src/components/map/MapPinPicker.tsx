import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePlaces } from '@/hooks/places/usePlaces';
import type { Coordinates } from '@/services/device/types';
import type { MapCamera } from '@/services/map/types';
import type { Place } from '@/services/queries/places';
import { iconSize } from '@/theme';
import { BALI_CENTER, formatCoordinates, isOnBali } from '@/utils/geography';

import { BaliMap } from './BaliMap';
import { MapCredit } from './MapCredit';

const MAP_HEIGHT_FRACTION = 0.5;
const ISLAND_ZOOM = 8;
const NEIGHBOURHOOD_ZOOM = 12;
// The tip of the icon lies this far above the bottom of its box.
const PIN_TIP_INSET = 4;
const NO_PLACES: Place[] = [];

export interface MapPinPickerProps {
  /** Where the pin starts; by default the middle of Bali. */
  initialLocation?: Coordinates | null;
  /** Gets a point on Bali. */
  onPick: (location: Coordinates) => void;
}

/** Picks a point by moving the map under a fixed pin. */
export function MapPinPicker({ initialLocation, onPick }: MapPinPickerProps) {
  const { t } = useTranslation('map');
  const { height } = useWindowDimensions();
  // The map has no roads, so the places serve as landmarks.
  const landmarks = usePlaces().data ?? NO_PLACES;
  const [camera, setCamera] = useState<MapCamera>(
    initialLocation && isOnBali(initialLocation)
      ? { center: initialLocation, zoom: NEIGHBOURHOOD_ZOOM }
      : { center: BALI_CENTER, zoom: ISLAND_ZOOM },
  );
  const [{ center, zoom }, setVisibleCamera] = useState(camera);

  return (
    <YStack gap="$sm">
      <YStack height={height * MAP_HEIGHT_FRACTION} overflow="hidden" borderRadius="$card">
        <BaliMap
          camera={camera}
          places={landmarks}
          onZoomTo={setCamera}
          onCameraChange={setVisibleCamera}
          onPlacePress={(place) => setCamera({ center: place.location, zoom })}
          onPress={(location) => setCamera({ center: location, zoom })}
        />
        <YStack
          position="absolute"
          inset={0}
          paddingBottom={iconSize.star - 2 * PIN_TIP_INSET}
          alignItems="center"
          justifyContent="center"
          pointerEvents="none"
        >
          <Icon name="location-on" size="star" color="$danger" />
        </YStack>
      </YStack>
      <XStack columnGap="$md" flexWrap="wrap" alignItems="center" justifyContent="space-between">
        <Text variant="label">{formatCoordinates(center)}</Text>
        <MapCredit />
      </XStack>
      {!isOnBali(center) && <Banner tone="danger" message={t('outsideBali')} />}
      <Button
        label={t('usePoint')}
        disabled={!isOnBali(center)}
        onPress={() => onPick({ lat: center.lat, lng: center.lng })}
      />
    </YStack>
  );
}
