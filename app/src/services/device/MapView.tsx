import {
  Camera,
  Map,
  Marker,
  type CameraRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_ANIMATION_MS, MAP_BOUNDS, MAX_ZOOM, MIN_ZOOM, toLngLat } from '../map/projection';
import type { MapCamera, MapViewProps } from '../map/types';

/** A child of the map, because the map mounts its children only after its first layout. */
function FollowingCamera({ camera }: { camera: MapCamera }) {
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(camera);
  const appliedCameraRef = useRef(camera);
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  // The declarative props are compared by value, so they could not recentre after a gesture.
  useEffect(() => {
    if (camera === appliedCameraRef.current) return;
    appliedCameraRef.current = camera;
    cameraRef.current?.easeTo({ center: toLngLat(camera.center), zoom: camera.zoom, duration });
  }, [camera, duration]);

  return (
    <Camera
      ref={cameraRef}
      initialViewState={{ center: toLngLat(initialCamera.center), zoom: initialCamera.zoom }}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      maxBounds={MAP_BOUNDS}
    />
  );
}

export function MapView({ mapStyle, camera, markers, onCameraChange, onPress }: MapViewProps) {
  // Given an object, the map would serialise the coastline on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  function handlePress({ nativeEvent: { lngLat } }: NativeSyntheticEvent<PressEvent>): void {
    onPress({ lat: lngLat[1], lng: lngLat[0] });
  }

  return (
    <Map
      mapStyle={styleJson}
      // Android's default surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={handlePress}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onCameraChange({ center: { lat: center[1], lng: center[0] }, zoom })
      }
    >
      <FollowingCamera camera={camera} />
      {markers.map(({ id, location, offset, content, onPress: onMarkerPress }, index) => (
        <Marker
          key={id}
          id={id}
          lngLat={toLngLat(location)}
          offset={offset && [offset.x, offset.y]}
          // Without it, iOS stacks markers by latitude and Android by the time of mounting.
          style={{ zIndex: index }}
          onPress={(event) => {
            event.stopPropagation();
            if (onMarkerPress) onMarkerPress();
            else handlePress(event);
          }}
        >
          {content}
        </Marker>
      ))}
    </Map>
  );
}
