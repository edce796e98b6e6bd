import baliLand from '@assets/map/bali-land.json';
import type { Feature, FeatureCollection } from 'geojson';

import type { Palette } from '@/theme/colors';
import { moveByKm } from '@/utils/geography';

import type { Coordinates } from '../device/types';
import { toLngLat } from './projection';
import type { MapStyle } from './types';

export const RING_RADII_KM = [1, 3, 10, 25];
const RING_SEGMENT_COUNT = 96;

function buildRing(center: Coordinates, radiusKm: number): Feature {
  const positions = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % RING_SEGMENT_COUNT)) / RING_SEGMENT_COUNT;
    return toLngLat(moveByKm(center, radiusKm * Math.cos(angle), radiusKm * Math.sin(angle)));
  });
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [positions] },
  };
}

/** Everything is inline, and text is drawn as markers, so the map requests no tiles or glyphs. */
export function buildMapStyle(palette: Palette, ringCenter?: Coordinates): MapStyle {
  const rings: FeatureCollection = {
    type: 'FeatureCollection',
    features: ringCenter ? RING_RADII_KM.map((radiusKm) => buildRing(ringCenter, radiusKm)) : [],
  };
  return {
    version: 8,
    sources: {
      land: { type: 'geojson', data: baliLand as Feature },
      rings: { type: 'geojson', data: rings },
    },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': palette.mapWater } },
      {
        id: 'shallows',
        type: 'line',
        source: 'land',
        layout: { 'line-join': 'round', 'line-cap': 'round' },
        paint: { 'line-color': palette.mapShallows, 'line-width': 12 },
      },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': palette.mapLand } },
      { id: 'coast', type: 'line', source: 'land', paint: { 'line-color': palette.mapBorder } },
      {
        id: 'ring-areas',
        type: 'fill',
        source: 'rings',
        paint: { 'fill-color': palette.accent, 'fill-opacity': 0.03 },
      },
      {
        id: 'ring-lines',
        type: 'line',
        source: 'rings',
        paint: { 'line-color': palette.accent, 'line-opacity': 0.35, 'line-dasharray': [3, 3] },
      },
    ],
  };
}
