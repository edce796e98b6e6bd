import 'maplibre-gl/dist/maplibre-gl.css';

import { Map, Marker, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import {
  CAMERA_ANIMATION_MS,
  MAP_BOUNDS,
  MAX_ZOOM,
  MIN_ZOOM,
  toLngLat,
} from '@/services/map/projection';
import type { MapMarker, MapViewProps } from '@/services/map/types';

// scripts/lib/map-worker.ts copies this file to public/.
setWorkerUrl('/maplibre-gl-worker.mjs');

function BrowserMarker({ map, location, offset, content, onPress }: MapMarker & { map: Map }) {
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  const { lat, lng } = location;
  const { x = 0, y = 0 } = offset ?? {};

  useEffect(() => {
    marker.setLngLat([lng, lat]).setOffset([x, y]).addTo(map);
    return () => void marker.remove();
  }, [map, marker, lat, lng, x, y]);

  return createPortal(
    <div onClick={onPress} style={{ cursor: onPress && 'pointer' }}>
      {content}
    </div>,
    marker.getElement(),
  );
}

/** maplibre-gl in place of MapLibre Native, with the same style and markers. */
export function BrowserMapView({ mapStyle, camera, markers, ...handlers }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);
  const onCameraChange = useEffectEvent(handlers.onCameraChange);
  const onPress = useEffectEvent(handlers.onPress);
  const [initialCamera] = useState(camera);

  useEffect(() => {
    const createdMap = new Map({
      container: containerRef.current!,
      center: toLngLat(initialCamera.center),
      zoom: initialCamera.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: MAP_BOUNDS,
      attributionControl: false,
      dragRotate: false,
    });
    createdMap.on('moveend', () =>
      onCameraChange({ center: createdMap.getCenter(), zoom: createdMap.getZoom() }),
    );
    createdMap.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === createdMap.getCanvas()) onPress(lngLat);
    });
    setMap(createdMap);
    return () => createdMap.remove();
  }, [initialCamera]);

  useEffect(() => {
    map?.setStyle(mapStyle as StyleSpecification);
  }, [map, mapStyle]);

  useEffect(() => {
    const { center, zoom } = camera;
    map?.easeTo({ center: toLngLat(center), zoom, duration: CAMERA_ANIMATION_MS });
  }, [map, camera]);

  return (
    <div ref={containerRef} style={{ flex: 1 }}>
      {map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}
