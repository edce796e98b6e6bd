import { YStack } from '@tamagui/stacks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PLACE_CATEGORY_ICONS } from '@/constants/place-categories';
import { useDevice } from '@/hooks/useDevice';
import type { Coordinates } from '@/services/device/types';
import type { PositionedLabel } from '@/services/map/labels';
import { computeMapLayout, COVERED_CLUSTER_OFFSET } from '@/services/map/layout';
import { MAX_ZOOM } from '@/services/map/projection';
import { buildMapStyle } from '@/services/map/style';
import type { MapCamera, MapMarker } from '@/services/map/types';
import type { Place } from '@/services/queries/places';
import { usePalette } from '@/theme';

import { ClusterPin, MapPin } from './MapPin';
import { OriginMarker, type MapOrigin } from './OriginMarker';

const CLUSTER_ZOOM_STEP = 2;
// Markers are laid out this far beyond the edges, so that a short drag finds them in place.
const OVERSCAN = 120;

interface BaliMapProps {
  /** The map moves here whenever this object is replaced. */
  camera: MapCamera;
  places: Place[];
  selectedId?: string | null;
  origin?: MapOrigin;
  /** Asks the parent to replace `camera`. */
  onZoomTo?: (camera: MapCamera) => void;
  onCameraChange?: (camera: MapCamera) => void;
  onPlacePress?: (place: Place) => void;
  onPress?: (location: Coordinates) => void;
}

function buildLabelMarker({ kind, id, text, location, offset }: PositionedLabel): MapMarker {
  const content = (
    <YStack aria-hidden>
      <Text
        variant={kind === 'place' ? 'badge' : 'caption'}
        color={kind === 'ring' ? '$accent' : '$mapLabel'}
        numberOfLines={1}
      >
        {text}
      </Text>
    </YStack>
  );
  return { id: `${kind}-label-${id}`, location, offset, content };
}

/** Fills its parent. Show `MapCredit` with it. */
export function BaliMap({
  camera,
  places,
  selectedId,
  origin,
  onZoomTo,
  onCameraChange,
  onPlacePress,
  onPress,
}: BaliMapProps) {
  const { t } = useTranslation('map');
  const { MapView } = useDevice();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(width);
  const [visibleCamera, setVisibleCamera] = useState(camera);
  const originLocation = origin?.location;
  const mapStyle = useMemo(() => buildMapStyle(palette, originLocation), [palette, originLocation]);
  const { groups, coveredPlaces, labels } = useMemo(
    () =>
      computeMapLayout({
        camera: visibleCamera,
        size: { width: width + OVERSCAN, height: height + OVERSCAN },
        places,
        selectedId,
        origin: originLocation,
      }),
    [visibleCamera, width, height, places, selectedId, originLocation],
  );

  function buildPinMarker(place: Place): MapMarker {
    const { id, location, name, category } = place;
    const content = (
      <MapPin
        label={t('pin', { name })}
        icon={PLACE_CATEGORY_ICONS[category]}
        isSelected={id === selectedId}
      />
    );
    return { id, location, content, onPress: () => onPlacePress?.(place) };
  }

  function openCluster(firstPlace: Place, center: Coordinates) {
    // Neighbours a few metres apart stay clustered at the closest zoom.
    if (Math.round(visibleCamera.zoom) >= MAX_ZOOM) return onPlacePress?.(firstPlace);
    onZoomTo?.({ center, zoom: Math.min(visibleCamera.zoom + CLUSTER_ZOOM_STEP, MAX_ZOOM) });
  }

  function buildClusterMarker(firstPlace: Place, count: number): MapMarker {
    const { id, location, category } = firstPlace;
    const icon = PLACE_CATEGORY_ICONS[category];
    return {
      id: `cluster-${id}`,
      location,
      content: <ClusterPin label={t('cluster', { count })} count={count} icon={icon} />,
      onPress: () => openCluster(firstPlace, location),
    };
  }

  function buildOriginMarkers({ location, label, icon }: MapOrigin): MapMarker[] {
    const marker = { id: 'origin', location, content: <OriginMarker label={label} icon={icon} /> };
    const [firstPlace] = coveredPlaces;
    if (!firstPlace) return [marker];
    const count = coveredPlaces.length;
    return [
      marker,
      {
        id: 'origin-cluster',
        location,
        offset: COVERED_CLUSTER_OFFSET,
        content: <ClusterPin label={t('cluster', { count })} count={count} />,
        onPress: () => openCluster(firstPlace, location),
      },
    ];
  }

  // Later markers are drawn on top, and the selected place is the first group.
  const markers = [
    ...labels.map(buildLabelMarker),
    ...(origin ? buildOriginMarkers(origin) : []),
    ...groups
      .map((group) =>
        group.length === 1 ? buildPinMarker(group[0]) : buildClusterMarker(group[0], group.length),
      )
      .reverse(),
  ];

  return (
    <YStack
      flex={1}
      backgroundColor="$mapWater"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        mapStyle={mapStyle}
        camera={camera}
        markers={markers}
        onPress={(location) => onPress?.(location)}
        onCameraChange={(changedCamera) => {
          setVisibleCamera(changedCamera);
          onCameraChange?.(changedCamera);
        }}
      />
    </YStack>
  );
}
