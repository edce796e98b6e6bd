import { XStack, YStack } from '@tamagui/stacks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BaliMap } from '@/components/map/BaliMap';
import { MapCredit } from '@/components/map/MapCredit';
import { IconButton } from '@/components/ui/IconButton';
import type { useExploreOrigin } from '@/hooks/places/useExploreOrigin';
import type { MapCamera } from '@/services/map/types';
import type { Place } from '@/services/queries/places';
import { computeDistanceKm } from '@/utils/geography';

const REGION_ZOOM = 8.3;
const NEIGHBOURHOOD_ZOOM = 11;
const MOVE_THRESHOLD = { zoom: 0.25, distanceKm: 2 };

interface ExploreMapProps {
  originState: ReturnType<typeof useExploreOrigin>;
  /** How much of the map lies under the list sheet. */
  coveredHeight: number;
  places: Place[];
  selectedId: string | null;
  onPlacePress: (place: Place) => void;
  onClearSelection: () => void;
}

function hasMoved(start: MapCamera, end: MapCamera): boolean {
  return (
    Math.abs(end.zoom - start.zoom) > MOVE_THRESHOLD.zoom ||
    computeDistanceKm(start.center, end.center) > MOVE_THRESHOLD.distanceKm
  );
}

export function ExploreMap({
  originState: { home, origin, isLocating, locateMe, returnHome },
  coveredHeight,
  onClearSelection,
  ...mapProps
}: ExploreMapProps) {
  const { t } = useTranslation('explore');
  const isPhone = origin.kind === 'phone';
  const originCamera = useMemo(
    () => ({ center: origin.location, zoom: isPhone ? NEIGHBOURHOOD_ZOOM : REGION_ZOOM }),
    [origin.location, isPhone],
  );
  // A requested move lasts until the origin changes.
  const [move, setMove] = useState<{ from: MapCamera; to: MapCamera } | null>(null);
  const [isAwayFromOrigin, setIsAwayFromOrigin] = useState(false);
  const moveCamera = (camera: MapCamera) => setMove({ from: originCamera, to: camera });

  return (
    <>
      <BaliMap
        {...mapProps}
        camera={move?.from === originCamera ? move.to : originCamera}
        origin={{
          location: origin.location,
          label: t(`origins.${origin.kind}.marker`),
          icon: isPhone ? 'person' : 'home',
        }}
        onZoomTo={moveCamera}
        onCameraChange={(camera) => setIsAwayFromOrigin(hasMoved(originCamera, camera))}
        onPress={onClearSelection}
      />
      <XStack
        position="absolute"
        left="$lg"
        right="$lg"
        bottom={coveredHeight}
        paddingBottom="$md"
        alignItems="flex-end"
        justifyContent="space-between"
        pointerEvents="box-none"
      >
        <MapCredit />
        <YStack gap="$sm">
          {(isPhone || isAwayFromOrigin) && (
            <IconButton
              icon="home"
              variant="floating"
              size="xl"
              label={t(`origins.${home.kind}.back`)}
              onPress={isPhone ? returnHome : () => moveCamera({ ...originCamera })}
            />
          )}
          <IconButton
            icon="my-location"
            variant={isPhone ? 'primary' : 'floating'}
            size="xl"
            label={t('nearMe')}
            disabled={isLocating}
            onPress={locateMe}
          />
        </YStack>
      </XStack>
    </>
  );
}
