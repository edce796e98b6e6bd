import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BaliMap } from '@/components/map/BaliMap';
import type { Origin } from '@/hooks/places/useExploreOrigin';
import type { MapCamera } from '@/services/map/types';
import type { Place } from '@/services/queries/places';

const REGION_ZOOM = 8.3;
const NEIGHBOURHOOD_ZOOM = 11;

interface ExploreMapProps {
  origin: Origin;
  places: Place[];
  selectedId: string | null;
  onPlacePress: (place: Place) => void;
  onClearSelection: () => void;
}

export function ExploreMap({ origin, onClearSelection, ...mapProps }: ExploreMapProps) {
  const { t } = useTranslation('explore');
  const isPhone = origin.kind === 'phone';
  const originCamera = useMemo(
    () => ({ center: origin.location, zoom: isPhone ? NEIGHBOURHOOD_ZOOM : REGION_ZOOM }),
    [origin.location, isPhone],
  );
  // A zoom into a cluster lasts until the origin changes.
  const [zoomed, setZoomed] = useState<{ from: MapCamera; to: MapCamera } | null>(null);

  return (
    <BaliMap
      {...mapProps}
      camera={zoomed?.from === originCamera ? zoomed.to : originCamera}
      origin={{
        location: origin.location,
        label: t(`origins.${origin.kind}.marker`),
        icon: isPhone ? 'person' : 'home',
      }}
      onZoomTo={(camera) => setZoomed({ from: originCamera, to: camera })}
      onPress={onClearSelection}
    />
  );
}
