import { RADIANS_PER_DEGREE } from '@/utils/geography';

import type { Coordinates } from '../device/types';
import type { MapCamera, Point } from './types';

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 17;
/** West, south, east and north: the island with enough sea around it for `MIN_ZOOM`. */
export const MAP_BOUNDS: [number, number, number, number] = [113.2, -10.4, 117, -6.6];
export const CAMERA_ANIMATION_MS = 400;

// MapLibre draws the world this many points wide at zoom 0.
const WORLD_SIZE = 512;

function getPointsPerRadian(zoom: number): number {
  return (WORLD_SIZE * 2 ** zoom) / (2 * Math.PI);
}

/** Web Mercator, measured from latitude 0 and longitude 0. */
export function projectLocation({ lat, lng }: Coordinates, zoom: number): Point {
  const scale = getPointsPerRadian(zoom);
  return {
    x: scale * lng * RADIANS_PER_DEGREE,
    y: -scale * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const scale = getPointsPerRadian(zoom);
  return {
    lat: Math.atan(Math.sinh(-y / scale)) / RADIANS_PER_DEGREE,
    lng: x / scale / RADIANS_PER_DEGREE,
  };
}

/** Centres two locations, as close as keeps them within `span` points of each other. */
export function fitCamera(first: Coordinates, second: Coordinates, span: Point): MapCamera {
  const start = projectLocation(first, 0);
  const end = projectLocation(second, 0);
  const scale = Math.min(span.x / Math.abs(end.x - start.x), span.y / Math.abs(end.y - start.y));
  return {
    center: unprojectPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, 0),
    zoom: Math.max(MIN_ZOOM, Math.min(Math.log2(scale), MAX_ZOOM)),
  };
}

export function toLngLat({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}
