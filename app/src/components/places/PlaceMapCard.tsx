import { YStack } from '@tamagui/stacks';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BaliMap } from '@/components/map/BaliMap';
import { MapCredit } from '@/components/map/MapCredit';
import type { HomeOrigin } from '@/hooks/places/useExploreOrigin';
import { fitCamera } from '@/services/map/projection';
import type { Place } from '@/services/queries/places';

const MAP_HEIGHT = 200;
// The largest distance between the two markers that leaves room for their labels.
const MARKER_SPAN = { x: 150, y: 100 };

/** A still map of where the place lies from the guest's property. */
export function PlaceMapCard({ place, home }: { place: Place; home: HomeOrigin }) {
  const { t } = useTranslation('explore');
  const camera = useMemo(
    () => fitCamera(home.location, place.location, MARKER_SPAN),
    [home.location, place.location],
  );
  return (
    <YStack height={MAP_HEIGHT} overflow="hidden" borderRadius="$card">
      <YStack flex={1} aria-hidden pointerEvents="none">
        <BaliMap
          camera={camera}
          places={[place]}
          selectedId={place.id}
          origin={{
            location: home.location,
            label: t(`origins.${home.kind}.marker`),
            icon: 'home',
          }}
        />
      </YStack>
      <YStack position="absolute" left="$lg" top="$sm">
        <MapCredit />
      </YStack>
    </YStack>
  );
}
